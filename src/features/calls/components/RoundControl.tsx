import { StyleSheet, View } from "react-native";
import { useServices } from "core/services";
import { COMPACT_FONT_SCALE, radius, spacing, useTheme } from "core/theme";
import { Icon, type IconComponent } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";

const TONES = {
  neutral: { fill: "surfaceStrong", content: "text" },
  highlighted: { fill: "primary", content: "onPrimary" },
  end: { fill: "badge", content: "onBadge" },
  accept: { fill: "online", content: "onBadge" }
} as const;

export type CallControl = {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  /** When defined, the control is a switch. */
  isOn?: boolean;
  tone?: keyof typeof TONES;
  disabled?: boolean;
};

type Props = CallControl & { shape: "bar" | "round" | "large" };

export const RoundControl = ({ label, icon, onPress, isOn, tone, disabled, shape }: Props) => {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { fill, content } = TONES[tone ?? "neutral"];

  const handlePress = () => {
    haptics.play("selection");
    onPress();
  };

  return (
    <Touchable
      role={isOn === undefined ? "button" : "switch"}
      aria-checked={isOn}
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.background, styles[shape], { backgroundColor: colors[fill] }]}>
        <Icon icon={icon} size={shape === "large" ? 30 : 24} color={content} />
      </View>
      {shape !== "bar" && (
        <Text
          variant={shape === "large" ? "label" : "caption"}
          weight="medium"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { flex: 1, alignItems: "center", gap: spacing.md },
  background: { alignItems: "center", justifyContent: "center" },
  bar: { alignSelf: "stretch", height: 50, borderRadius: radius.card },
  round: { width: 60, height: 60, borderRadius: radius.full },
  large: { width: 72, height: 72, borderRadius: radius.full },
  disabled: { opacity: 0.4 }
});
