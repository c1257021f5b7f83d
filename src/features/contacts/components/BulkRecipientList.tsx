import { useNavigation } from "@react-navigation/native";
import { PersonRow } from "shared/components/PersonRow";
import { SectionHeader } from "shared/components/SectionHeader";
import { Tag } from "shared/components/Tag";
import { formatCount } from "shared/utils/text";
import { getAvatarProps } from "../utils/avatar";
import { MAX_BULK_RECIPIENTS, type BulkAudience } from "../utils/bulk-audience";
import { ContactRow } from "./ContactRow";
import { InviteeList } from "./InviteeList";
import { RemoveButton } from "./RemoveButton";

/** A selection far over the limit is shortened in the picker, not row by row. */
const MAX_ROW_COUNT = 2 * MAX_BULK_RECIPIENTS;

type Props = { audience: BulkAudience; onRemove: (userId: string) => void };

export const BulkRecipientList = ({ audience, onRemove }: Props) => {
  const navigation = useNavigation();
  const { recipients, blocked, unconfirmed, invitees } = audience;
  return (
    <>
      {recipients.length > 0 && (
        <SectionHeader title={formatCount(recipients.length, "recipient")} />
      )}
      {recipients.slice(0, MAX_ROW_COUNT).map((contact) => (
        <PersonRow
          key={contact.key}
          {...getAvatarProps(contact)}
          actions={
            recipients.length > 1 && (
              <RemoveButton name={contact.name} onPress={() => onRemove(contact.account.userId)} />
            )
          }
        />
      ))}
      {blocked.length + unconfirmed.length > 0 && <SectionHeader title="Left out" />}
      {blocked.map((contact) => (
        <PersonRow
          key={contact.key}
          {...getAvatarProps(contact)}
          trailing={<Tag label="Blocked" tone="neutral" />}
        />
      ))}
      {unconfirmed.map((contact) => (
        <ContactRow
          key={contact.key}
          contact={contact}
          onPress={(contactKey) => navigation.navigate("ContactDetail", { contactKey })}
        />
      ))}
      <InviteeList invitees={invitees} />
    </>
  );
};
