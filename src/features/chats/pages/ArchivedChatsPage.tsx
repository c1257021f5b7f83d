import Archive from "lucide-react-native/icons/archive";
import { DetailHeader } from "shared/components/DetailHeader";
import { EmptyState } from "shared/components/EmptyState";
import { Screen } from "shared/components/Screen";
import { selectArchivedIds } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import { ChatList } from "../components/ChatList";

export const ArchivedChatsPage = () => {
  const conversationIds = useAppSelector(selectArchivedIds);

  return (
    <Screen>
      <DetailHeader title="Archived" />
      <ChatList
        conversationIds={conversationIds}
        emptyState={
          <EmptyState
            icon={Archive}
            title="No archived chats"
            message="Swipe a chat to the left and tap Archive to move it here."
          />
        }
      />
    </Screen>
  );
};
