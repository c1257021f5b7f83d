import BellRing from "lucide-react-native/icons/bell-ring";
import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { Button } from "shared/components/Button";
import { Card } from "shared/components/Card";
import { IconCircle } from "shared/components/IconCircle";
import { Text } from "shared/components/Text";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { selectShouldOfferNotifications } from "store/notifications/selectors";
import { promptDismissed } from "store/notifications/slice";
import { requestNotificationPermission } from "store/notifications/thunks";

/** Explains notifications before the system asks, since iOS asks only once. */
export const NotificationPromptCard = () => {
  const dispatch = useAppDispatch();
  const isVisible = useAppSelector(selectShouldOfferNotifications);
  if (!isVisible) return null;

  const dismissPrompt = () => dispatch(promptDismissed());
  // Android would ask a second time after a refusal; Settings still offers that.
  const requestPermission = () =>
    dispatch(requestNotificationPermission()).then(dismissPrompt, dismissPrompt);

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconCircle icon={BellRing} tone="accent" size={40} />
        <View style={styles.text}>
          <Text weight="semibold">Don’t miss a message</Text>
          <Text variant="label" color="textMuted">
            Get notified of messages, calls and reminders when Kithline is closed.
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          label="Not now"
          variant="secondary"
          size="small"
          onPress={dismissPrompt}
          style={styles.action}
        />
        <Button label="Turn on" size="small" onPress={requestPermission} style={styles.action} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  summary: { flexDirection: "row", gap: spacing.lg },
  text: { flex: 1, gap: spacing.xxs },
  actions: { flexDirection: "row", gap: spacing.md },
  action: { flex: 1 }
});
