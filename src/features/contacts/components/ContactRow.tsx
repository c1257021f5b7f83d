import Star from "lucide-react-native/icons/star";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "core/theme";
import { PersonRow } from "shared/components/PersonRow";
import { Tag } from "shared/components/Tag";
import { formatPhoneText } from "shared/utils/phone-number";
import { selectPhoneRegions } from "store/contacts/selectors";
import type { Contact } from "store/contacts/types";
import { useAppSelector } from "store/hooks";
import { getAvatarProps } from "../utils/avatar";

type Props = {
  contact: Contact;
  groupNames?: string;
  isSelected?: boolean;
  actions?: ReactNode;
  onPress: (contactKey: string) => void;
  onLongPress?: (contactKey: string) => void;
};

const StatusTag = ({ contact }: { contact: Contact }) => {
  if (contact.account) return <Tag label="On the app" />;
  if (contact.changedMatch) return <Tag label="Check account" tone="neutral" />;
  return contact.isSelf && <Tag label="You" tone="neutral" />;
};

const FavoriteMark = () => {
  const { colors } = useTheme();
  return (
    <View role="img" aria-label="Favorite">
      <Star size={14} color={colors.warning} fill={colors.warning} />
    </View>
  );
};

export const ContactRow = memo(function ContactRow({
  contact,
  groupNames,
  onPress,
  onLongPress,
  ...props
}: Props) {
  const [region] = useAppSelector(selectPhoneRegions);
  const phone = contact.phones.find(({ text }) => text !== contact.name);
  const address = phone ? formatPhoneText(phone.text, region) : contact.account?.maskedEmail;

  return (
    <PersonRow
      {...getAvatarProps(contact)}
      {...props}
      subtitle={[address, groupNames].filter(Boolean).join(" · ")}
      trailing={
        <>
          {contact.record?.isFavorite && <FavoriteMark />}
          <StatusTag contact={contact} />
        </>
      }
      onPress={() => onPress(contact.key)}
      onLongPress={onLongPress && (() => onLongPress(contact.key))}
    />
  );
});
