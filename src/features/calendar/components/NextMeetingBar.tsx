import { useNavigation } from "@react-navigation/native";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from "core/theme";
import { Icon } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { useNow } from "shared/hooks/use-current-time";
import { useDateFormat } from "shared/hooks/use-date-format";
import { usePendingItems } from "../hooks/use-calendar-items";
import { formatStart } from "../utils/labels";
import { findNextMeeting } from "../utils/meetings";

export const NextMeetingBar = ({ conversationId }: { conversationId: string }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const format = useDateFormat();
  const now = useNow();
  const items = usePendingItems().filter(
    (item) => item.kind === "meeting" && item.conversation_id === conversationId
  );
  const meeting = findNextMeeting(items, now.toMillis());
  if (!meeting) return null;
  const start = formatStart(meeting, now, format);

  return (
    <Touchable
      aria-label={`Next meeting: ${meeting.title}, ${start}`}
      feedback="highlight"
      onPress={() => navigation.navigate("CalendarItem", { kind: "meeting", id: meeting.id })}
      style={styles.bar}
    >
      <Icon icon={CalendarClock} size={18} color="accent" />
      <Text variant="label" weight="semibold" numberOfLines={1} style={styles.title}>
        {meeting.title}
      </Text>
      <Text variant="label" color="textMuted" numberOfLines={1} style={styles.start}>
        {start}
      </Text>
      <Icon icon={ChevronRight} size={16} color="textMuted" />
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface
  },
  title: { flex: 1 },
  start: { maxWidth: "55%" }
}));
