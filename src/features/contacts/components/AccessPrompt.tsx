import BookUser from "lucide-react-native/icons/book-user";
import { StyleSheet, View } from "react-native";
import { useServices } from "core/services";
import { spacing } from "core/theme";
import { Button } from "shared/components/Button";
import { Card } from "shared/components/Card";
import { EmptyState } from "shared/components/EmptyState";
import { IconCircle } from "shared/components/IconCircle";
import { Text } from "shared/components/Text";
import { requestAddressBookAccess } from "store/contacts/thunks";
import { useAppDispatch } from "store/hooks";

const TEXTS = {
  undetermined: {
    title: "Find your people",
    message:
      "See who already uses Kithline. Numbers are checked in scrambled form, and names never leave this phone.",
    label: "Find my contacts"
  },
  denied: {
    title: "Contacts access is off",
    message: "Turn it on in Settings to see which of your contacts use Kithline.",
    label: "Open Settings"
  }
};

type Props = {
  access: keyof typeof TEXTS;
  /** A card above the people the user has chatted with, instead of a full screen. */
  isCompact?: boolean;
};

export const AccessPrompt = ({ access, isCompact }: Props) => {
  const dispatch = useAppDispatch();
  const { links } = useServices();
  const { title, message, label } = TEXTS[access];
  const action = {
    label,
    onPress: () =>
      void (access === "denied" ? links.openSystemSettings() : dispatch(requestAddressBookAccess()))
  };

  if (!isCompact)
    return <EmptyState icon={BookUser} title={title} message={message} action={action} />;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconCircle icon={BookUser} tone="accent" size={40} />
        <View style={styles.texts}>
          <Text role="heading" weight="semibold">
            {title}
          </Text>
          <Text variant="label" color="textMuted">
            {message}
          </Text>
        </View>
      </View>
      <Button size="small" {...action} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.gutter, marginVertical: spacing.md, gap: spacing.md },
  row: { flexDirection: "row", gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xxs }
});
