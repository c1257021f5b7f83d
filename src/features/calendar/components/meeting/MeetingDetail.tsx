import { useNavigation } from "@react-navigation/native";
import UserPlus from "lucide-react-native/icons/user-plus";
import { ScrollView, StyleSheet, View } from "react-native";
import { useDrawer } from "core/drawer";
import { spacing } from "core/theme";
import { DetailHeader } from "shared/components/DetailHeader";
import { ListRow } from "shared/components/ListRow";
import { Notice } from "shared/components/Notice";
import { Screen } from "shared/components/Screen";
import { Text } from "shared/components/Text";
import { TextButton } from "shared/components/TextButton";
import { useNow } from "shared/hooks/use-current-time";
import type { Meeting } from "store/calendar/items";
import { respondToMeeting, updateItem } from "store/calendar/thunks";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { selectAccountId } from "store/session/selectors";
import { useLinkedChat } from "../../hooks/use-linked-chat";
import { useOverlapWarning } from "../../hooks/use-overlap-warning";
import { DeleteRow } from "../DeleteRow";
import { AlertField } from "../editor/AlertField";
import { FailedWriteNotice } from "../FailedWriteNotice";
import { AttendeeList } from "./AttendeeList";
import { ChatButtons } from "./ChatButtons";
import { MeetingSummary } from "./MeetingSummary";
import { ResponseButtons } from "./ResponseButtons";

export const MeetingDetail = ({ meeting }: { meeting: Meeting }) => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { confirm } = useDrawer();
  const chat = useLinkedChat(meeting.conversation_id);
  const overlapWarning = useOverlapWarning(meeting);
  const isOwner = useAppSelector(selectAccountId) === meeting.owner_id;
  const hasEnded = Date.parse(meeting.ends_at) <= useNow().toMillis();

  const inviteChat = async () => {
    const isConfirmed = await confirm({
      title: `Invite ${chat?.title}?`,
      message:
        "A card with the title, time and location is posted to the chat. Your notes stay private.",
      confirmLabel: "Invite"
    });
    if (isConfirmed) dispatch(updateItem(meeting, { ...meeting, shared: true }));
  };

  const changeOwnAlert = (remind_minutes: Meeting["remind_minutes"]) =>
    dispatch(respondToMeeting(meeting, { response: "going", remind_minutes }));

  const openEditor = () => navigation.navigate("MeetingEditor", { meetingId: meeting.id });

  return (
    <Screen>
      <DetailHeader
        title="Meeting"
        trailing={isOwner && <TextButton label="Edit" onPress={openEditor} style={styles.edit} />}
      />
      <ScrollView>
        <View style={styles.summary}>
          <FailedWriteNotice itemId={meeting.id} />
          <Text role="heading" variant="title" selectable>
            {meeting.title}
          </Text>
          <MeetingSummary meeting={meeting} chat={chat} isOwner={isOwner} />
          {!hasEnded && <Notice tone="warning" message={overlapWarning} />}
          {!isOwner && !hasEnded && <ResponseButtons meeting={meeting} />}
          {!isOwner && !hasEnded && meeting.response === "going" && (
            <AlertField meeting={meeting} onChange={changeOwnAlert} />
          )}
          {chat && <ChatButtons chat={chat} />}
        </View>
        {meeting.shared && <AttendeeList meeting={meeting} />}
        {isOwner && !hasEnded && !meeting.shared && chat?.isReachable && (
          <ListRow icon={UserPlus} title="Invite this chat" onPress={inviteChat} />
        )}
        {isOwner && <DeleteRow item={meeting} />}
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  edit: { marginRight: spacing.md },
  summary: { gap: spacing.xl, padding: spacing.gutter }
});
