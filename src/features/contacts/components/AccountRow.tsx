import AtSign from "lucide-react-native/icons/at-sign";
import Link from "lucide-react-native/icons/link";
import Unlink from "lucide-react-native/icons/unlink";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { useDrawer } from "core/drawer";
import { ListRow } from "shared/components/ListRow";
import type { Contact } from "store/contacts/types";
import { useRemoveAccount } from "../hooks/use-remove-account";
import { LinkAccountForm } from "./LinkAccountForm";

/** Numbers are unverified, so the row shows whose account a contact leads to. */
export const AccountRow = ({ contact }: { contact: Contact }) => {
  const { key, deviceId, account, record } = contact;
  const removeAccount = useRemoveAccount(contact);
  const { openDrawer, showMenu } = useDrawer();
  const linkedAccount = record?.linkedAccount ?? null;

  const openLinkForm = () =>
    openDrawer({ title: "Link to an account", content: <LinkAccountForm contactKey={key} /> });

  if (!account) {
    return (
      <ListRow
        icon={Link}
        title="Link to an account"
        subtitle="Already on Kithline? Find them by email"
        hasChevron
        onPress={openLinkForm}
      />
    );
  }
  if (deviceId === null) {
    return <ListRow icon={AtSign} title={account.name} subtitle={account.maskedEmail} />;
  }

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
