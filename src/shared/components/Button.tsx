import { ActivityIndicator, StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, radius, spacing, useTheme, type ColorName } from "core/theme";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

type Palette = { fill: ColorName; border: ColorName; content: ColorName };

const PALETTES = {
  primary: { fill: "primary", border: "primary", content: "onPrimary" },
  secondary: { fill: "transparent", border: "border", content: "text" },
  accent: { fill: "accentSurface", border: "accentSurface", content: "accent" },
  destructive: { fill: "badge", border: "badge", content: "onBadge" }
} satisfies Record<string, Palette>;

const DISABLED_PALETTE: Palette = {
  fill: "surfaceStrong",
  border: "surfaceStrong",
  content: "placeholder"
};

export type ButtonProps = Omit<TouchableProps, "children" | "feedback" | "onPress"> & {
  label: string;
  onPress: () => void;
  variant?: keyof typeof PALETTES;
  size?: "regular" | "small";
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
};

export const Button = ({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  isBusy = false,
  disabled,
  style,
  ...props
}: ButtonProps) => {
  const { colors } = useTheme();
  const { fill, border, content } = disabled ? DISABLED_PALETTE : PALETTES[variant];
  const isSmall = size === "small";

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...props}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.shape,
          styles[size],
          { backgroundColor: colors[fill], borderColor: colors[border] }
        ]}
      >
        <View style={[styles.content, isBusy && styles.hidden]}>
          {icon && <Icon icon={icon} size={isSmall ? 16 : 20} color={content} />}
          <Text
            variant={isSmall ? "label" : "body"}
            weight="semibold"
            color={content}
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        </View>
        {isBusy && (
          <ActivityIndicator aria-hidden color={colors[content]} style={StyleSheet.absoluteFill} />
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  shape: { borderRadius: radius.control, borderWidth: 1, justifyContent: "center" },
  regular: { minHeight: 48, padding: spacing.md },
  small: { minHeight: 36, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 }
});
