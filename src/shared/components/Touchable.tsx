import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { useServices } from "core/services";
import { createThemedStyles } from "core/theme";

export type TouchableProps = Omit<PressableProps, "style"> & {
  /** Rows highlight their background while pressed; other controls fade. */
  feedback?: "fade" | "highlight";
  style?: StyleProp<ViewStyle>;
};

export const Touchable = ({ feedback = "fade", style, onLongPress, ...props }: TouchableProps) => {
  const styles = useStyles();
  const { haptics } = useServices();

  const handleLongPress: PressableProps["onLongPress"] = (event) => {
    haptics.play("longPress");
    onLongPress?.(event);
  };

  return (
    <Pressable
      role="button"
      {...props}
      onLongPress={onLongPress && handleLongPress}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
    />
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  fade: { opacity: 0.6 },
  highlight: { backgroundColor: colors.surfaceStrong }
}));
