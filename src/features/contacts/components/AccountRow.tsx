import AtSign from "lucide-react-native/icons/at-sign";
import Link from "lucide-react-native/icons/link";
import Unlink from "lucide-react-native/icons/unlink";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { useDrawer } from "core/drawer";
import { ListRow } from "shared/components/ListRow";
import { showToast } from "shared/utils/toast";
import { updateContact } from "store/contacts/thunks";
import type { Contact, ContactPreferences } from "store/contacts/types";
import { useAppDispatch } from "store/hooks";
import { LinkAccountForm } from "./LinkAccountForm";

/** Numbers are unverified, so the row shows whose account a contact leads to. */
export const AccountRow = ({
  contact: { key, deviceId, account, record }
}: {
  contact: Contact;
}) => {
  const dispatch = useAppDispatch();
  const { openDrawer, showMenu } = useDrawer();
  const linkedAccount = record?.linkedAccount ?? null;

  const openLinkForm = () =>
    openDrawer({ title: "Link to an account", content: <LinkAccountForm contactKey={key} /> });

  if (!account) {
    return (
      <ListRow
        icon={Link}
        title="Link to an account"
        subtitle="If they joined without this number"
        hasChevron
        onPress={openLinkForm}
      />
    );
  }
  if (deviceId === null) {
    return <ListRow icon={AtSign} title={account.name} subtitle={account.maskedEmail} />;
  }

  const removeAccount = (changes: Partial<ContactPreferences>) => {
    const previous = { linkedAccount, rejectedUserId: record?.rejectedUserId ?? null };
    dispatch(updateContact(key, changes));
    showToast("Account removed from this contact", {
      action: { label: "Undo", onPress: () => dispatch(updateContact(key, previous)) }
    });
  };

  const removeAction = linkedAccount
    ? { label: "Unlink", icon: Unlink, onPress: () => removeAccount({ linkedAccount: null }) }
    : {
        label: "This is someone else",
        description: "Kithline doesn’t verify phone numbers.",
        icon: UserRoundX,
        onPress: () => removeAccount({ rejectedUserId: account.userId })
      };

  return (
    <ListRow
      icon={AtSign}
      title={account.name}
      subtitle={`${account.maskedEmail} · ${linkedAccount ? "Linked by you" : "Found by number"}`}
      hasChevron
      onPress={() =>
        showMenu({
          title: `${account.name}’s account`,
          actions: [
            { label: "Link to another account", icon: Link, onPress: openLinkForm },
            { ...removeAction, isDestructive: true }
          ]
        })
      }
    />
  );
};
