import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { useServices } from "core/services";
import { createThemedStyles, radius } from "core/theme";
import { ListRow, type ListRowProps } from "./ListRow";

const TRACK_WIDTH = 46;
const THUMB_SIZE = 22;
const THUMB_MARGIN = 3;
const TRANSITION_DURATION_MS = 120;
const THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_MARGIN;

type Props = Pick<ListRowProps, "title" | "subtitle" | "icon" | "disabled" | "style"> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the switch. */
export const SwitchRow = ({ isOn, onChange, ...props }: Props) => {
  const styles = useStyles();
  const { haptics } = useServices();
  const isMotionReduced = useReducedMotion();

  const toggleValue = () => {
    haptics.play("selection");
    onChange(!isOn);
  };

  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={toggleValue}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View
            style={[
              styles.thumb,
              isOn && styles.thumbOn,
              {
                transform: [{ translateX: isOn ? THUMB_OFFSET : 0 }],
                transitionProperty: "transform",
                transitionDuration: isMotionReduced ? 0 : TRANSITION_DURATION_MS
              }
            ]}
          />
        </View>
      }
    />
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_MARGIN,
    borderRadius: radius.full,
    backgroundColor: colors.border
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.onMedia
  },
  thumbOn: { backgroundColor: colors.onPrimary }
}));
