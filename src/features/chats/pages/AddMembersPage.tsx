import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import type { PageProps } from "core/navigation/routes";
import { useDiscardGuard } from "shared/hooks/use-discard-guard";
import { formatCount } from "shared/utils/text";
import { showErrorToast } from "shared/utils/toast";
import { addMembers } from "store/conversations/group-thunks";
import { selectMembers } from "store/conversations/selectors";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { CHAT_ERROR_MESSAGES } from "store/messages/error-messages";
import { MemberSelection } from "../components/MemberSelection";
import type { Person } from "../utils/people";

export const AddMembersPage = ({ navigation, route }: PageProps<"AddMembers">) => {
  const { conversationId } = route.params;
  const dispatch = useAppDispatch();
  const members = useAppSelector((state) => selectMembers(state, conversationId)) ?? [];
  const [selected, setSelected] = useState<Person[]>([]);
  const allowLeaving = useDiscardGuard(selected.length > 0);

  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      dispatch(addMembers({ conversationId, userIds: selected.map(({ id }) => id) })),
    onError: (error) => showErrorToast(error, CHAT_ERROR_MESSAGES)
  });

  const closePage = () => {
    allowLeaving();
    navigation.goBack();
  };

  return (
    <MemberSelection
      title="Add members"
      memberIds={members.map(({ userId }) => userId)}
      selected={selected}
      minSelectedCount={1}
      onChange={setSelected}
      submitButton={{
        label: "Add",
        "aria-label": `Add ${formatCount(selected.length, "person", "people")}`,
        isBusy: isPending,
        onPress: () => mutate(undefined, { onSuccess: closePage })
      }}
    />
  );
};
