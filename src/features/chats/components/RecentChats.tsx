import { useNavigation } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import MessageSquare from "lucide-react-native/icons/message-square";
import { memo } from "react";
import { NotificationPromptCard } from "core/notifications/NotificationPromptCard";
import { UpNextCard } from "features/calendar/components/UpNextCard";
import { EmptyState } from "shared/components/EmptyState";
import { ErrorState } from "shared/components/ErrorState";
import { ListRow } from "shared/components/ListRow";
import { SkeletonRows } from "shared/components/SkeletonRows";
import {
  selectArchivedIds,
  selectArchivedUnreadCount,
  selectChatListIds,
  selectConversationsStatus
} from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import { useSynchronization } from "../hooks/use-synchronization";
import { ChatList } from "./ChatList";

export const RecentChats = memo(function RecentChats() {
  const navigation = useNavigation();
  const status = useAppSelector(selectConversationsStatus);
  const conversationIds = useAppSelector(selectChatListIds);
  const archivedCount = useAppSelector(selectArchivedIds).length;
  const archivedUnreadCount = useAppSelector(selectArchivedUnreadCount);
  const synchronization = useSynchronization();

  if (status === "loading") return <SkeletonRows avatarSize={48} />;
  if (status === "error") {
    return (
      <ErrorState
        title="Couldn’t load your chats"
        onRetry={synchronization.mutate}
        isRetrying={synchronization.isPending}
      />
    );
  }

  return (
    <ChatList
      conversationIds={conversationIds}
      header={
        <>
          <UpNextCard />
          {conversationIds.length > 0 && <NotificationPromptCard />}
          {archivedCount > 0 && (
            <ListRow
              icon={Archive}
              title="Archived"
              value={
                archivedUnreadCount > 0 ? `${archivedUnreadCount} unread` : String(archivedCount)
              }
              hasChevron
              onPress={() => navigation.navigate("ArchivedChats")}
            />
          )}
        </>
      }
      emptyState={
        <EmptyState
          icon={MessageSquare}
          title={archivedCount > 0 ? "All clear" : "No conversations yet"}
          message="Find someone by email or phone number, and say hello."
          action={{ label: "Start a chat", onPress: () => navigation.navigate("NewChat") }}
        />
      }
    />
  );
});
