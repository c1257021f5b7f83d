import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { Text } from "shared/components/Text";
import { TextButton } from "shared/components/TextButton";
import { useAppDispatch } from "store/hooks";
import { CHAT_ERROR_MESSAGES } from "store/messages/error-messages";
import { entryRetried } from "store/outbox/slice";
import type { MessageEntry } from "store/outbox/types";
import { useMessageCommands } from "../../hooks/use-message-commands";

export const SendFailure = ({ entry }: { entry: MessageEntry }) => {
  const dispatch = useAppDispatch();
  const { discardEntry } = useMessageCommands();
  const reason = entry.errorCode && CHAT_ERROR_MESSAGES[entry.errorCode];

  return (
    <>
      {!!reason && (
        <Text variant="label" color="textMuted">
          {reason}
        </Text>
      )}
      <View style={styles.buttons}>
        <TextButton
          label="Not sent – tap to retry"
          size="small"
          color="error"
          onPress={() => dispatch(entryRetried(entry.id))}
        />
        <TextButton
          label="Delete"
          size="small"
          color="textMuted"
          onPress={() => void discardEntry(entry)}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xl }
});
