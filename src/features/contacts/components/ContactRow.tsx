import Star from "lucide-react-native/icons/star";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "core/theme";
import type { AvatarProps } from "shared/components/Avatar";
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

const TAGS = {
  user: { label: "On the app", tone: "accent" },
  changed: { label: "Check account", tone: "neutral" },
  self: { label: "You", tone: "neutral" }
} as const;

const getStatus = ({ account, changedMatch, isSelf }: Contact): keyof typeof TAGS | null => {
  if (account) return "user";
  if (changedMatch) return "changed";
  return isSelf ? "self" : null;
};

const FavoriteMark = () => {
  const { colors } = useTheme();
  return (
    <View role="img" aria-label="Favorite">
      <Star size={14} color={colors.warning} fill={colors.warning} />
    </View>
  );
};

type ContentProps = AvatarProps &
  Omit<Props, "contact" | "groupNames"> & {
    contactKey: string;
    subtitle: string;
    status: keyof typeof TAGS | null;
    isFavorite: boolean;
  };

// Reading or normalizing the address book replaces every `Contact`, but changes few of these values.
const RowContent = memo(function RowContent({
  contactKey,
  status,
  isFavorite,
  onPress,
  onLongPress,
  ...props
}: ContentProps) {
  return (
    <PersonRow
      {...props}
      trailing={
        <>
          {isFavorite && <FavoriteMark />}
          {status && <Tag {...TAGS[status]} />}
        </>
      }
      onPress={() => onPress(contactKey)}
      onLongPress={onLongPress && (() => onLongPress(contactKey))}
    />
  );
});

export const ContactRow = ({ contact, groupNames, ...props }: Props) => {
  const [region] = useAppSelector(selectPhoneRegions);
  const phone = contact.phones.find(({ text }) => text !== contact.name);
  const address = phone ? formatPhoneText(phone.text, region) : contact.account?.maskedEmail;

  return (
    <RowContent
      {...getAvatarProps(contact)}
      {...props}
      contactKey={contact.key}
      subtitle={[address, groupNames].filter(Boolean).join(" · ")}
      status={getStatus(contact)}
      isFavorite={contact.record?.isFavorite ?? false}
    />
  );
};
