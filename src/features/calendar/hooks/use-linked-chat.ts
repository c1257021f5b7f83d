import { useNavigation } from "@react-navigation/native";
import { useStartCall } from "features/calls/hooks/use-start-call";
import { selectConversation, selectConversationTitle } from "store/conversations/selectors";
import { useAppSelector } from "store/hooks";

export type LinkedChat = {
  id: string;
  title: string;
  isGroup: boolean;
  unreadCount: number;
  /** False when the other person is blocked or has deleted their account. */
  isReachable: boolean;
  open: (message?: { messageId: string; sequence: number }) => void;
  startCall: () => void;
};

/** Returns null without a link, and for a chat that the user has left. */
export const useLinkedChat = (conversationId: string | null | undefined): LinkedChat | null => {
  const navigation = useNavigation();
  const startCall = useStartCall();
  const id = conversationId ?? "";
  const conversation = useAppSelector((state) => selectConversation(state, id));
  const title = useAppSelector((state) => selectConversationTitle(state, id));
  if (!conversation) return null;
  return {
    id,
    title,
    isGroup: conversation.kind === "group",
    unreadCount: conversation.unread_count,
    isReachable: !conversation.read_only && !conversation.blocked,
    open: (message) =>
      navigation.navigate("Thread", { conversationId: id, ...message }, { pop: true }),
    startCall: () => startCall({ conversationId: id, media: "video" })
  };
};
