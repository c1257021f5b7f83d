import { StyleSheet } from "react-native";
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, type ColorName } from "core/theme";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

type Props = Omit<TouchableProps, "children" | "feedback" | "onPress"> & {
  label: string;
  onPress: () => void;
  size?: "regular" | "small";
  color?: ColorName;
};

export const TextButton = ({
  label,
  onPress,
  size = "regular",
  color = "accent",
  style,
  ...props
}: Props) => (
  <Touchable {...props} onPress={() => onPress()} style={[styles.target, style]}>
    <Text
      variant={size === "small" ? "label" : "body"}
      weight={size === "small" ? "semibold" : "medium"}
      color={props.disabled ? "placeholder" : color}
      align="center"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: "center" }
});
