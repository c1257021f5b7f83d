import { StyleSheet, View } from "react-native";
import { COMPACT_FONT_SCALE, spacing } from "core/theme";
import { Text } from "shared/components/Text";
import { useAppSelector } from "store/hooks";
import { selectTypingUserIds } from "store/presence/selectors";
import { selectShortName } from "store/profiles/selectors";
import { getTypingText } from "../utils/status-text";
import { TEXT_INDENT } from "./message/metrics";

/** Keeps its height while empty, so the messages do not move when someone starts to type. */
export const TypingIndicator = ({ conversationId }: { conversationId: string }) => {
  const text = useAppSelector((state) =>
    getTypingText(
      selectTypingUserIds(state, conversationId).map((userId) => selectShortName(state, userId))
    )
  );
  return (
    <View style={styles.line}>
      <Text
        variant="caption"
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {text}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    height: spacing.xxxl,
    justifyContent: "center",
    paddingLeft: TEXT_INDENT,
    paddingRight: spacing.gutter
  }
});
