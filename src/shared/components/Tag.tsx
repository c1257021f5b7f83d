import { View } from "react-native";
import { COMPACT_FONT_SCALE, createThemedStyles, radius, spacing } from "core/theme";
import { Text } from "./Text";

type Props = { label: string; tone?: "accent" | "neutral" };

export const Tag = ({ label, tone = "accent" }: Props) => {
  const styles = useStyles();
  return (
    <View style={[styles.tag, styles[tone]]}>
      <Text
        variant="caption"
        weight="medium"
        color={tone === "accent" ? "accent" : "textSecondary"}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  tag: { paddingHorizontal: spacing.md, paddingVertical: spacing.xxs, borderRadius: radius.badge },
  accent: { backgroundColor: colors.accentSurface },
  neutral: { backgroundColor: colors.surfaceStrong }
}));
