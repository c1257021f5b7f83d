import { useNavigation } from "@react-navigation/native";
import BellOff from "lucide-react-native/icons/bell-off";
import Pin from "lucide-react-native/icons/pin";
import { CountBadge } from "shared/components/CountBadge";
import { Icon } from "shared/components/Icon";
import { useDateFormat } from "shared/hooks/use-date-format";
import { selectConversationPreview } from "store/conversations/preview";
import { selectConversation, selectConversationTitle } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";
import { selectIsUserOnline, selectTypingUserIds } from "store/presence/selectors";
import { getChatRowLabel } from "../utils/chat-row-text";
import { ChatPreview } from "./ChatPreview";
import { ChatRowLayout } from "./ChatRowLayout";

type Props = {
  conversationId: string;
  query?: string;
  disabled?: boolean;
  onLongPress?: () => void;
};

export const ChatRow = ({ conversationId, ...props }: Props) => {
  const navigation = useNavigation();
  const { formatTimestamp } = useDateFormat();
  const conversation = useAppSelector((state) => selectConversation(state, conversationId));
  const title = useAppSelector((state) => selectConversationTitle(state, conversationId));
  const preview = useAppSelector((state) => selectConversationPreview(state, conversationId));
  const isOnline = useAppSelector((state) =>
    selectIsUserOnline(state, conversation?.peer_id ?? null)
  );
  const isTyping = useAppSelector((state) => selectTypingUserIds(state, conversationId).length > 0);
  if (!conversation) return null;

  const { unread_count: unreadCount, muted: isMuted } = conversation;
  const isPinned = conversation.pinned_at !== null;
  const isUnread = unreadCount > 0;
  const time = formatTimestamp(preview.time);

  return (
    <ChatRowLayout
      {...props}
      conversationId={conversationId}
      aria-label={getChatRowLabel({
        title,
        unreadCount,
        preview,
        time,
        isMuted,
        isPinned,
        isOnline
      })}
      time={time}
      isOnline={isOnline}
      isUnread={isUnread}
      onPress={() => navigation.navigate("Thread", { conversationId })}
    >
      <ChatPreview preview={preview} isUnread={isUnread} isTyping={isTyping} />
      {isMuted && <Icon icon={BellOff} size={16} color="textMuted" />}
      {isPinned && <Icon icon={Pin} size={16} color="textMuted" />}
      <CountBadge count={unreadCount} isMuted={isMuted} />
    </ChatRowLayout>
  );
};
