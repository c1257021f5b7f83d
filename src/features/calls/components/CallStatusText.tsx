import { StyleSheet } from "react-native";
import { Text, type TextProps } from "shared/components/Text";
import { useCallStatusText } from "../hooks/use-call-status-text";

/** A component of its own, so that the timer redraws nothing else. */
export const CallStatusText = (props: TextProps) => (
  <Text color="textMuted" numberOfLines={1} {...props} style={styles.text}>
    {useCallStatusText()}
  </Text>
);

const styles = StyleSheet.create({ text: { fontVariant: ["tabular-nums"] } });
