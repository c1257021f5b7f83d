import { View } from "react-native";
import { createThemedStyles, radius, spacing } from "core/theme";

const LINE_WIDTHS = [
  ["42%", "78%"],
  ["56%", "64%"],
  ["34%", "86%"]
] as const;

type Props = { rowCount?: number; avatarSize?: number };

export const SkeletonRows = ({ rowCount = 7, avatarSize = 40 }: Props) => {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.avatar, { width: avatarSize, height: avatarSize }]} />
          <View style={styles.lines}>
            {LINE_WIDTHS[index % LINE_WIDTHS.length]?.map((width) => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flexShrink: 1, overflow: "hidden" },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg
  },
  avatar: { borderRadius: radius.control, backgroundColor: colors.surfaceStrong },
  lines: { flex: 1, gap: spacing.md },
  line: { height: 12, borderRadius: radius.badge, backgroundColor: colors.surfaceStrong }
}));
