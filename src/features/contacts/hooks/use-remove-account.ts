import { showToast } from "shared/utils/toast";
import { updateContact } from "store/contacts/thunks";
import type { Contact, ContactPreferences } from "store/contacts/types";
import { useAppDispatch } from "store/hooks";

type AccountChanges = Partial<Pick<ContactPreferences, "linkedAccount" | "rejectedUserId">>;

/** Returns a function that unlinks or rejects the contact's account, and offers Undo. */
export const useRemoveAccount = ({ key, record }: Contact): ((changes: AccountChanges) => void) => {
  const dispatch = useAppDispatch();

  return (changes) => {
    const previous = {
      linkedAccount: record?.linkedAccount ?? null,
      rejectedUserId: record?.rejectedUserId ?? null
    };
    dispatch(updateContact(key, changes));
    showToast("Account removed from this contact", {
      action: { label: "Undo", onPress: () => dispatch(updateContact(key, previous)) }
    });
  };
};
