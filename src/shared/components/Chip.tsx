import { View } from "react-native";
import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing } from "core/theme";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

type Props = Omit<TouchableProps, "children" | "feedback" | "onPress"> & {
  label: string;
  onPress: () => void;
  /** When defined, the chip is a radio button, unless `role` says otherwise. */
  isSelected?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
};

export const Chip = ({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  style,
  ...props
}: Props) => {
  const styles = useStyles();
  const color = isSelected ? "accent" : "textSecondary";
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      {...props}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text
          variant="label"
          weight={isSelected ? "semibold" : "medium"}
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: 32,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 240,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control
  },
  selected: { borderColor: colors.accentSurface, backgroundColor: colors.accentSurface },
  label: { flexShrink: 1 }
}));
