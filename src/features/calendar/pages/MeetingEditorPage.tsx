import type { PageProps } from "core/navigation/routes";
import { MeetingEditor } from "../components/editor/MeetingEditor";
import { ItemLoader } from "../components/ItemLoader";
import { useNewItem } from "../hooks/use-new-item";
import { createMeetingDraft } from "../utils/drafts";

export const MeetingEditorPage = ({ route }: PageProps<"MeetingEditor">) => {
  const { meetingId, day, conversationId } = route.params;
  const newMeeting = useNewItem(day, (ownerId) => createMeetingDraft(ownerId, day, conversationId));
  if (!meetingId) return <MeetingEditor {...newMeeting} />;
  return (
    <ItemLoader kind="meeting" id={meetingId} isEditor>
      {(meeting) => <MeetingEditor initialItem={meeting} />}
    </ItemLoader>
  );
};
