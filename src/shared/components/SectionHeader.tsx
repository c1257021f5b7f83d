import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { spacing } from "core/theme";
import { Text } from "./Text";

type Props = { title: string; trailing?: ReactNode; style?: StyleProp<ViewStyle> };

export const SectionHeader = ({ title, trailing, style }: Props) => (
  <View style={[styles.header, style]}>
    <Text role="heading" variant="caption" weight="semibold" color="textMuted" style={styles.title}>
      {title}
    </Text>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm
  },
  title: { flex: 1, textTransform: "uppercase", letterSpacing: 0.4 }
});
