import type { StyleProp, ViewStyle } from "react-native";
import { createThemedStyles, radius, spacing } from "core/theme";
import { Icon, type IconComponent } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";

type Props = {
  label: string;
  value: string;
  icon: IconComponent;
  onPress: () => void;
  isPlaceholder?: boolean;
  isActive?: boolean;
  isInvalid?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Looks like a text field, and opens a picker. */
export const FieldButton = (props: Props) => {
  const styles = useStyles();
  const { label, value, icon, onPress, isPlaceholder, isActive, isInvalid, disabled, style } =
    props;
  return (
    <Touchable
      aria-label={`${label}, ${value}`}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.box,
        isActive && styles.active,
        isInvalid && styles.invalid,
        disabled && styles.disabled,
        style
      ]}
    >
      <Icon icon={icon} size={18} color={isActive ? "accent" : "textMuted"} />
      <Text color={isPlaceholder ? "placeholder" : "text"} numberOfLines={2} style={styles.value}>
        {value}
      </Text>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control
  },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  disabled: { borderColor: colors.divider, backgroundColor: colors.surface },
  value: { flexShrink: 1 }
}));
