import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from "core/theme";
import { Text } from "shared/components/Text";
import { useTimeColumnWidth } from "../../hooks/use-time-column-width";

export const RowLayout = ({ leading, children }: PropsWithChildren<{ leading: ReactNode }>) => (
  <View style={styles.row}>
    <View style={[styles.leading, { width: useTimeColumnWidth() }]}>{leading}</View>
    {children}
  </View>
);

export const RowTime = ({ start, end }: { start: string; end?: string }) => (
  <>
    <Text
      variant="caption"
      weight="semibold"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={styles.start}
    >
      {start}
    </Text>
    {!!end && (
      <Text
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.end}
      >
        {end}
      </Text>
    )}
  </>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.gutter,
    paddingVertical: spacing.xxs
  },
  leading: { alignItems: "center", minHeight: MIN_TOUCH_SIZE },
  start: { marginTop: 14, textAlign: "center" },
  end: { marginTop: spacing.xxs, textAlign: "center" }
});
