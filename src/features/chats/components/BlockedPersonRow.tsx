import { useMutation } from "@tanstack/react-query";
import { Button } from "shared/components/Button";
import { PersonRow } from "shared/components/PersonRow";
import { showErrorToast } from "shared/utils/toast";
import { unblockUser } from "store/conversations/thunks";
import { useAppDispatch } from "store/hooks";
import type { Person } from "../utils/people";

export const BlockedPersonRow = ({ person }: { person: Person }) => {
  const dispatch = useAppDispatch();
  const { mutate, isPending } = useMutation({
    mutationFn: () => dispatch(unblockUser(person.id)),
    onError: (error) => showErrorToast(error)
  });

  return (
    <PersonRow
      {...person}
      actions={
        <Button
          label="Unblock"
          aria-label={`Unblock ${person.name}`}
          variant="secondary"
          size="small"
          isBusy={isPending}
          onPress={mutate}
        />
      }
    />
  );
};
