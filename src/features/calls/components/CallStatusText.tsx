import { StyleSheet } from "react-native";
import { Text, type TextProps } from "shared/components/Text";
import { useCallStatusText } from "../hooks/use-call-status-text";

/** A component of its own, so that the timer redraws nothing else. */
export const CallStatusText = (props: TextProps) => {
  const statusText = useCallStatusText();
  return (
    <Text color="textMuted" numberOfLines={1} {...props} style={styles.text}>
      {statusText}
    </Text>
  );
};

const styles = StyleSheet.create({ text: { fontVariant: ["tabular-nums"] } });
