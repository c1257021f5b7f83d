import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import { StyleSheet } from "react-native";
import { useDrawer } from "core/drawer";
import { spacing } from "core/theme";
import { ListRow } from "shared/components/ListRow";
import { Text } from "shared/components/Text";
import { useToday } from "shared/hooks/use-current-time";
import { useDateFormat } from "shared/hooks/use-date-format";
import { selectLastTalkedTimes } from "store/contacts/selectors";
import { updateContact } from "store/contacts/thunks";
import {
  KEEP_IN_TOUCH_INTERVALS,
  type AppContact,
  type KeepInTouchInterval
} from "store/contacts/types";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { getDueDay, INTERVAL_LABELS } from "../utils/keep-in-touch";

export const KeepInTouchRow = ({ contact }: { contact: AppContact }) => {
  const dispatch = useAppDispatch();
  const { showMenu } = useDrawer();
  const { formatDay } = useDateFormat();
  const today = useToday();
  const lastTalkedAt = useAppSelector(selectLastTalkedTimes)[contact.account.userId];
  const setting = contact.record?.keepInTouch ?? null;

  const chooseInterval = (interval: KeepInTouchInterval | null) => {
    const startedAt = setting?.startedAt ?? new Date().toISOString();
    dispatch(updateContact(contact.key, { keepInTouch: interval && { interval, startedAt } }));
  };

  const openMenu = () =>
    showMenu({
      title: "Keep in touch",
      header: (
        <Text variant="label" color="textMuted" style={styles.explanation}>
          Your Today list reminds you when you haven’t messaged or called for this long. They are
          not told.
        </Text>
      ),
      actions: [...KEEP_IN_TOUCH_INTERVALS, null].map((interval) => ({
        label: interval ? INTERVAL_LABELS[interval] : "Off",
        isSelected: interval === (setting?.interval ?? null),
        onPress: () => chooseInterval(interval)
      }))
    });

  const describeSetting = () => {
    if (!setting) return "Off";
    const dueDay = getDueDay(setting, lastTalkedAt);
    const due = dueDay <= today ? "Due now" : `Next: ${formatDay(dueDay)}`;
    return `${INTERVAL_LABELS[setting.interval]} · ${due}`;
  };

  return (
    <ListRow
      icon={HeartHandshake}
      title="Keep in touch"
      subtitle={describeSetting()}
      hasChevron
      onPress={openMenu}
    />
  );
};

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md }
});
