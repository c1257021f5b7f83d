import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { Avatar } from "shared/components/Avatar";
import { Tag } from "shared/components/Tag";
import { Text } from "shared/components/Text";
import type { Contact } from "store/contacts/types";
import { getAvatarProps } from "../utils/avatar";

const getStatusLabel = ({ account, changedMatch, isSelf }: Contact) => {
  if (account) return "On the app";
  if (changedMatch) return "Check account";
  return isSelf ? "This is you" : "Not on Kithline yet";
};

export const ContactHeader = ({ contact }: { contact: Contact }) => (
  <View style={styles.header}>
    <Avatar {...getAvatarProps(contact)} size={88} />
    <Text role="heading" variant="title" align="center" style={styles.name}>
      {contact.name}
    </Text>
    <Tag label={getStatusLabel(contact)} tone={contact.account ? "accent" : "neutral"} />
  </View>
);

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.gutter },
  name: { marginTop: spacing.sm, maxWidth: "100%" }
});
