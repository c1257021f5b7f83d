import { View } from "react-native";
import { createThemedStyles, MIN_TOUCH_SIZE, radius, type ColorName } from "core/theme";
import { Icon, type IconComponent } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type Props = Omit<TouchableProps, "children" | "feedback" | "onPress"> & {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: "plain" | "outlined";
  color?: ColorName;
  iconSize?: number;
};

export const IconButton = ({
  icon,
  label,
  onPress,
  variant = "plain",
  color = "text",
  iconSize = variant === "outlined" ? 20 : 24,
  style,
  ...props
}: Props) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...props}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View style={[variant === "outlined" && styles.outline, props.disabled && styles.disabled]}>
        <Icon icon={icon} size={iconSize} color={color} />
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center"
  },
  outline: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control
  },
  disabled: { opacity: 0.4 }
}));
