import Archive from "lucide-react-native/icons/archive";
import { DetailHeader } from "shared/components/DetailHeader";
import { EmptyState } from "shared/components/EmptyState";
import { Screen } from "shared/components/Screen";
import { selectArchivedIds } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import { ChatList } from "../components/ChatList";

export const ArchivedChatsPage = () => (
  <Screen>
    <DetailHeader title="Archived" />
    <ChatList
      conversationIds={useAppSelector(selectArchivedIds)}
      emptyState={
        <EmptyState
          icon={Archive}
          title="No archived chats"
          message="Swipe a chat to the left to put it away here."
        />
      }
    />
  </Screen>
);
