import { useNavigation } from "@react-navigation/native";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Video from "lucide-react-native/icons/video";
import { useWindowDimensions, View } from "react-native";
import { createThemedStyles, radius, spacing } from "core/theme";
import { Button } from "shared/components/Button";
import { Card } from "shared/components/Card";
import { Icon } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { useNow } from "shared/hooks/use-current-time";
import { useDateFormat } from "shared/hooks/use-date-format";
import { usePendingItems } from "../hooks/use-calendar-items";
import { useLinkedChat } from "../hooks/use-linked-chat";
import { formatStart } from "../utils/labels";
import { findNextMeeting } from "../utils/meetings";

const LOOKAHEAD_WINDOW = { hours: 24 };
const CALL_WINDOW = { hours: 1 };
const MIN_WIDTH_FOR_TILE = 360;

export const UpNextCard = () => {
  const styles = useStyles();
  const navigation = useNavigation();
  const format = useDateFormat();
  const now = useNow();
  const { width, fontScale } = useWindowDimensions();
  const items = usePendingItems().filter(
    (item) =>
      item.kind === "meeting" && Date.parse(item.starts_at) <= now.plus(LOOKAHEAD_WINDOW).toMillis()
  );
  const meeting = findNextMeeting(items, now.toMillis());
  const chat = useLinkedChat(meeting?.conversation_id);
  if (!meeting) return null;
  const isWithinCallWindow = Date.parse(meeting.starts_at) <= now.plus(CALL_WINDOW).toMillis();

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate("CalendarItem", { kind: "meeting", id: meeting.id })}
        style={styles.summary}
      >
        {width / fontScale >= MIN_WIDTH_FOR_TILE && (
          <View style={styles.tile}>
            <Icon icon={CalendarClock} color="accent" />
          </View>
        )}
        <View style={styles.texts}>
          <Text variant="caption" weight="medium" color="accent" numberOfLines={1}>
            Up next · {formatStart(meeting, now, format)}
          </Text>
          <Text variant="label" weight="semibold" numberOfLines={1}>
            {meeting.title}
          </Text>
        </View>
      </Touchable>
      {isWithinCallWindow && chat?.isReachable && (
        <Button size="small" icon={Video} label="Start call" onPress={chat.startCall} />
      )}
    </Card>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    marginTop: spacing.lg,
    marginBottom: spacing.xs,
    paddingVertical: 0
  },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingVertical: spacing.lg
  },
  tile: {
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.accentSurface
  },
  texts: { flex: 1, gap: spacing.xxs }
}));
