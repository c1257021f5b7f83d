import { useState } from "react";
import type { PageProps } from "core/navigation/routes";
import { useDiscardGuard } from "shared/hooks/use-discard-guard";
import { useRequestForm } from "shared/hooks/use-request-form";
import { renameGroup, setGroupPhoto } from "store/conversations/group-thunks";
import { selectConversationAvatar } from "store/conversations/selectors";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { GroupDetailsForm } from "../components/GroupDetailsForm";
import { describeGroupError, groupDetailsSchema, type GroupDetails } from "../utils/group-rules";

export const EditGroupPage = ({ navigation, route }: PageProps<"EditGroup">) => {
  const { conversationId } = route.params;
  const dispatch = useAppDispatch();
  const { name, photoPath } = useAppSelector((state) =>
    selectConversationAvatar(state, conversationId)
  );
  // Only what the user edited is sent, so that another admin's change meanwhile is kept.
  const [initialValues] = useState({ title: name, photo: photoPath });

  const form = useRequestForm<GroupDetails>({
    initialValues,
    validationSchema: groupDetailsSchema,
    describeError: describeGroupError,
    onSubmit: async ({ title, photo }) => {
      if (title.trim() !== initialValues.title) {
        await dispatch(renameGroup({ conversationId, title }));
      }
      if (photo !== initialValues.photo) {
        await dispatch(setGroupPhoto({ conversationId, uri: photo }));
      }
      allowLeaving();
      navigation.goBack();
    }
  });
  const allowLeaving = useDiscardGuard(form.formik.dirty);

  return (
    <GroupDetailsForm form={form} avatarId={conversationId} title="Edit group" submitLabel="Save" />
  );
};
