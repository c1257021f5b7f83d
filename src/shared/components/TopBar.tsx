import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { COMPACT_FONT_SCALE, spacing } from "core/theme";
import { Text } from "./Text";

type Props = { title?: string; subtitle?: string; leading?: ReactNode; trailing?: ReactNode };

export const TopBar = ({ title, subtitle, leading, trailing }: Props) => (
  <View style={styles.bar}>
    <View style={styles.side}>{leading}</View>
    <View style={styles.titles}>
      {!!title && (
        <Text
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
      )}
      {!!subtitle && (
        <Text
          variant="caption"
          color="textMuted"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {subtitle}
        </Text>
      )}
    </View>
    <View style={[styles.side, styles.trailing]}>{trailing}</View>
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 60,
    // The 40-point controls are centered in 44-point targets, and their edges meet the gutter.
    paddingHorizontal: spacing.gutter - spacing.xxs
  },
  // Equal sides center the title; a wider side takes its room from the title.
  side: { minWidth: "25%", flexDirection: "row", alignItems: "center" },
  trailing: { justifyContent: "flex-end" },
  titles: { flex: 1, paddingHorizontal: spacing.xs }
});
