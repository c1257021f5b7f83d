import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { StyleSheet } from "react-native";
import { spacing } from "core/theme";
import { EmptyState } from "shared/components/EmptyState";
import { Notice } from "shared/components/Notice";
import { useIsCompactHeight } from "shared/hooks/use-is-compact-height";
import { useNewItemMenu } from "../../hooks/use-new-item-menu";

const TITLE = "Nothing planned";

/** On a short screen, the space below the month grid fits only one line. */
export const EmptyDay = () => {
  const action = { label: "Add a plan", onPress: useNewItemMenu() };
  if (useIsCompactHeight()) {
    return <Notice icon={CalendarCheck} message={TITLE} action={action} style={styles.notice} />;
  }
  return (
    <EmptyState
      icon={CalendarCheck}
      title={TITLE}
      message="Add a meeting, a reminder or a to-do."
      action={{ ...action, variant: "secondary" }}
      style={styles.emptyState}
    />
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginTop: spacing.xs },
  emptyState: { gap: spacing.xl, paddingTop: spacing.xl, paddingBottom: 0 }
});
