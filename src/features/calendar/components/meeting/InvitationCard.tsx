import { useNavigation } from "@react-navigation/native";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import MapPin from "lucide-react-native/icons/map-pin";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { getShortName } from "features/contacts/utils/short-name";
import { Button } from "shared/components/Button";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { useNow } from "shared/hooks/use-current-time";
import { useDateFormat } from "shared/hooks/use-date-format";
import { isolateBidirectionalText } from "shared/utils/text";
import type { Meeting } from "store/calendar/items";
import { useAppSelector } from "store/hooks";
import { selectAccountId } from "store/session/selectors";
import { useAttendees, type Attendee } from "../../hooks/use-attendees";
import { useOverlapWarning } from "../../hooks/use-overlap-warning";
import { formatMeetingTime } from "../../utils/labels";
import { Caption } from "../Caption";
import { SyncCaption } from "../SyncCaption";
import { CardHeading } from "./CardHeading";
import { ResponseButtons } from "./ResponseButtons";

const MAX_NAME_COUNT = 3;

const formatNames = (attendees: Attendee[]): string => {
  const names = attendees
    .slice(0, MAX_NAME_COUNT)
    .map(({ name, isViewer }) => (isViewer ? "You" : isolateBidirectionalText(getShortName(name))));
  const otherCount = attendees.length - names.length;
  return names.join(", ") + (otherCount > 0 ? ` and ${otherCount} more` : "");
};

type Props = { meeting: Meeting; onLongPress: () => void };

export const InvitationCard = ({ meeting, onLongPress }: Props) => {
  const navigation = useNavigation();
  const format = useDateFormat();
  const { groups = [] } = useAttendees(meeting);
  const overlapWarning = useOverlapWarning(meeting);
  const isOwner = useAppSelector(selectAccountId) === meeting.owner_id;
  const hasEnded = Date.parse(meeting.ends_at) <= useNow().toMillis();
  const openDetail = () => navigation.navigate("CalendarItem", { kind: "meeting", id: meeting.id });

  return (
    <>
      <Touchable onPress={openDetail} onLongPress={onLongPress} style={styles.summary}>
        <CardHeading
          title={meeting.title}
          subtitle={formatMeetingTime(meeting, format)}
          isMuted={hasEnded}
        />
        <View>
          {hasEnded && <Caption icon={CalendarCheck} text="Ended" />}
          {!!meeting.location && <Caption icon={MapPin} text={meeting.location} />}
          {groups.map(({ label, attendees }) => (
            <Text
              key={label}
              variant="caption"
              color="textMuted"
              numberOfLines={2}
              style={styles.group}
            >
              <Text variant="caption" weight="semibold" color="textSecondary">
                {label}
              </Text>
              {`: ${formatNames(attendees)}`}
            </Text>
          ))}
          {!hasEnded && !!overlapWarning && meeting.response !== "declined" && (
            <Caption icon={TriangleAlert} color="warning" text={overlapWarning} lineCount={2} />
          )}
          <SyncCaption itemId={meeting.id} />
        </View>
      </Touchable>
      {!hasEnded && !isOwner && <ResponseButtons meeting={meeting} size="small" />}
      {!hasEnded && isOwner && (
        <Button
          size="small"
          variant="secondary"
          label="Edit meeting"
          onPress={() => navigation.navigate("MeetingEditor", { meetingId: meeting.id })}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingBottom: spacing.xs },
  group: { paddingTop: spacing.xxs }
});
