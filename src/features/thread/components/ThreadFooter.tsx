import { StyleSheet, View } from "react-native";
import type { Message } from "shared/api/models";
import { Composer } from "./composer/Composer";
import { MessageEditor } from "./composer/MessageEditor";
import { ReadOnlyNotice } from "./ReadOnlyNotice";
import { TypingIndicator } from "./TypingIndicator";

type Props = {
  conversationId: string;
  isWritable: boolean;
  isHidden: boolean;
  editedMessage: Message | null;
  onCloseEditor: () => void;
  onSend: () => void;
};

/** Hides its parts instead of unmounting them, which keeps picked photos and an unsaved edit. */
export const ThreadFooter = (props: Props) => {
  const { conversationId, isWritable, isHidden, editedMessage, onCloseEditor, onSend } = props;
  return (
    <View style={isHidden ? styles.hidden : styles.visible}>
      <TypingIndicator conversationId={conversationId} />
      {editedMessage && <MessageEditor message={editedMessage} onClose={onCloseEditor} />}
      <View style={editedMessage ? styles.hidden : styles.visible}>
        {isWritable ? (
          <Composer conversationId={conversationId} onSend={onSend} />
        ) : (
          <ReadOnlyNotice conversationId={conversationId} />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({ visible: { flexShrink: 1 }, hidden: { display: "none" } });
