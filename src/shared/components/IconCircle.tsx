import { StyleSheet, View } from "react-native";
import { useTheme, type ColorName } from "core/theme";
import { Icon, type IconComponent } from "./Icon";

const PALETTES = {
  neutral: { fill: "surfaceStrong", content: "textSecondary" },
  accent: { fill: "accentSurface", content: "accent" },
  success: { fill: "successSurface", content: "success" },
  error: { fill: "surfaceStrong", content: "error" }
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

type Props = { icon: IconComponent; tone?: keyof typeof PALETTES; size?: number };

export const IconCircle = ({ icon, tone = "neutral", size = 80 }: Props) => {
  const { colors } = useTheme();
  const { fill, content } = PALETTES[tone];
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[styles.circle, shape, { backgroundColor: colors[fill] }]}>
      <Icon icon={icon} size={size / 2} color={content} strokeWidth={1.75} />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { alignSelf: "center", alignItems: "center", justifyContent: "center" }
});
