import { useNavigation } from "@react-navigation/native";
import Copy from "lucide-react-native/icons/copy";
import Forward from "lucide-react-native/icons/forward";
import Info from "lucide-react-native/icons/info";
import Pencil from "lucide-react-native/icons/pencil";
import Reply from "lucide-react-native/icons/reply";
import Smile from "lucide-react-native/icons/smile";
import Trash from "lucide-react-native/icons/trash-2";
import { useDrawer } from "core/drawer";
import { ActionMenu } from "core/drawer/ActionMenu";
import { MessagePlanActions } from "features/calendar/components/MessagePlanActions";
import type { Message } from "shared/api/models";
import { useNow } from "shared/hooks/use-current-time";
import { useAppSelector } from "store/hooks";
import { selectAccountId } from "store/session/selectors";
import { useMessageCommands } from "../../hooks/use-message-commands";
import { getMessagePermissions } from "../../utils/message-rules";
import { selectIsWritable } from "../../utils/thread-selectors";
import { ActionTiles } from "./ActionTiles";
import { MessageInfo } from "./MessageInfo";
import { MessagePreview } from "./MessagePreview";
import { ReactionPicker } from "./ReactionPicker";

type Props = {
  message: Message;
  onReply: () => void;
  onEdit: () => void;
  onShowReactions: () => void;
};

export const MessageMenu = ({ message, onReply, onEdit, onShowReactions }: Props) => {
  const { conversation_id: conversationId, id: messageId } = message;
  const navigation = useNavigation();
  const { openDrawer } = useDrawer();
  const { copyText, deleteForEveryone } = useMessageCommands();
  const accountId = useAppSelector(selectAccountId);
  const isWritable = useAppSelector((state) => selectIsWritable(state, conversationId));
  const nowMs = useNow().toMillis();
  const { canReply, canCopy, canForward, canEdit, canDelete, canViewInfo } = getMessagePermissions(
    message,
    { accountId, isWritable, nowMs }
  );

  const forwardMessage = () => navigation.navigate("Forward", { conversationId, messageId });
  const showInfo = () =>
    openDrawer({ title: "Message info", content: <MessageInfo message={message} /> });

  return (
    <>
      <MessagePreview message={message} />
      {isWritable && <ReactionPicker message={message} />}
      <ActionTiles
        actions={[
          canReply && { label: "Reply", icon: Reply, onPress: onReply },
          canCopy && { label: "Copy", icon: Copy, onPress: () => copyText(message.body) },
          canEdit && { label: "Edit", icon: Pencil, onPress: onEdit },
          canForward && { label: "Forward", icon: Forward, onPress: forwardMessage }
        ]}
      />
      <MessagePlanActions message={message} />
      <ActionMenu
        actions={[
          message.reactions.length > 0 && {
            label: "See who reacted",
            icon: Smile,
            onPress: onShowReactions
          },
          canViewInfo && { label: "Message info", icon: Info, onPress: showInfo },
          canDelete && {
            label: "Delete for everyone",
            icon: Trash,
            isDestructive: true,
            onPress: () => deleteForEveryone(message)
          }
        ]}
      />
    </>
  );
};
