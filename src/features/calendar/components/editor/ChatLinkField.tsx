import { useFormikContext } from "formik";
import MessageSquare from "lucide-react-native/icons/message-square";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { useDrawer } from "core/drawer";
import { spacing } from "core/theme";
import { IconButton } from "shared/components/IconButton";
import { SwitchRow } from "shared/components/SwitchRow";
import type { Meeting } from "store/calendar/items";
import { useLinkedChat } from "../../hooks/use-linked-chat";
import { ChatPicker } from "./ChatPicker";
import { Field } from "./Field";
import { FieldButton } from "./FieldButton";

export const ChatLinkField = () => {
  const { values, initialValues, setValues, setFieldValue } = useFormikContext<Meeting>();
  const { openDrawer } = useDrawer();
  const chat = useLinkedChat(values.conversation_id);
  const isLinked = values.conversation_id !== null;
  const isAlreadyShared = initialValues.shared && chat !== null;

  // Choosing another chat must not carry the invitation over to people it was not meant for.
  const linkChat = (conversation_id: string | null) =>
    void setValues((current) => ({ ...current, conversation_id, shared: false }));

  return (
    <Field
      label="Linked chat"
      hint={
        isAlreadyShared ? "This chat is invited, and will be told about your changes." : undefined
      }
    >
      <View style={styles.row}>
        <FieldButton
          label="Linked chat"
          icon={MessageSquare}
          value={chat?.title ?? (isLinked ? "A chat you left" : "None")}
          isPlaceholder={!chat}
          disabled={isAlreadyShared}
          onPress={() =>
            openDrawer({ title: "Link a chat", content: <ChatPicker onChoose={linkChat} /> })
          }
          style={styles.button}
        />
        {isLinked && !isAlreadyShared && (
          <IconButton
            icon={X}
            iconSize={20}
            color="textMuted"
            label="Unlink chat"
            onPress={() => linkChat(null)}
          />
        )}
      </View>
      {chat?.isReachable && !isAlreadyShared && (
        <SwitchRow
          title="Invite this chat"
          subtitle={
            values.shared
              ? "Posts a card that everyone can answer"
              : "Only you can see this meeting"
          }
          isOn={values.shared}
          onChange={(isOn) => void setFieldValue("shared", isOn)}
          style={styles.switch}
        />
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  button: { flex: 1 },
  switch: { marginHorizontal: -spacing.gutter }
});
