import { View, type StyleProp, type ViewStyle } from "react-native";
import { COMPACT_FONT_SCALE, createThemedStyles, radius, spacing } from "core/theme";
import { Text } from "./Text";

const MAX_DISPLAYED_COUNT = 99;

type Props = { count: number; isMuted?: boolean; style?: StyleProp<ViewStyle> };

export const CountBadge = ({ count, isMuted, style }: Props) => {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, isMuted && styles.muted, style]}>
      <Text
        variant="caption"
        weight="semibold"
        color={isMuted ? "text" : "onBadge"}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.badge
  },
  muted: { backgroundColor: colors.border }
}));
