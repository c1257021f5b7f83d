import { View, type StyleProp, type ViewStyle } from "react-native";
import { useServices } from "core/services";
import { COMPACT_FONT_SCALE, createThemedStyles, MIN_TOUCH_SIZE, radius } from "core/theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export const SegmentedControl = <Value,>({
  label,
  options,
  value,
  onChange,
  style
}: Props<Value>) => {
  const styles = useStyles();
  const { haptics } = useServices();

  const selectValue = (selected: Value) => {
    haptics.play("selection");
    onChange(selected);
  };

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                weight={isSelected ? "semibold" : "medium"}
                color={isSelected ? "text" : "textMuted"}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  track: { flexDirection: "row", borderRadius: radius.cell, backgroundColor: colors.surfaceStrong },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control
  },
  selected: {
    borderWidth: 1,
    borderColor: scheme === "dark" ? colors.border : colors.divider,
    backgroundColor: scheme === "dark" ? colors.border : colors.background
  }
}));
