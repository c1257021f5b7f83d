import Reply from "lucide-react-native/icons/reply";
import { useMemo, useState, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useServices } from "core/services";
import { spacing } from "core/theme";
import { Icon } from "shared/components/Icon";

const ACTIVATION_OFFSET = 16;
const REPLY_OFFSET = 56;
const MAX_OFFSET = 72;

type Props = PropsWithChildren<{ isEnabled: boolean; onReply: () => void }>;

/** The swipe goes left, because a swipe to the right is the system's back gesture. */
export const SwipeToReply = ({ isEnabled, onReply, children }: Props) => {
  const { haptics } = useServices();
  const offset = useSharedValue(0);
  // The icon is mounted on the first swipe; most rows are never swiped.
  const [hasIcon, setHasIcon] = useState(false);

  const pan = useMemo(() => {
    const playHaptic = () => haptics.play("selection");
    return Gesture.Pan()
      .enabled(isEnabled)
      .activeOffsetX(-ACTIVATION_OFFSET)
      .failOffsetX(ACTIVATION_OFFSET)
      .failOffsetY([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
      .onStart(() => scheduleOnRN(setHasIcon, true))
      .onUpdate(({ translationX }) => {
        const nextOffset = Math.min(Math.max(-translationX, 0), MAX_OFFSET);
        if (offset.get() < REPLY_OFFSET && nextOffset >= REPLY_OFFSET) scheduleOnRN(playHaptic);
        offset.set(nextOffset);
      })
      .onEnd((_event, isCompleted) => {
        if (isCompleted && offset.get() >= REPLY_OFFSET) scheduleOnRN(onReply);
        offset.set(withTiming(0, { duration: 160 }));
      });
  }, [haptics, isEnabled, offset, onReply]);

  const translation = useAnimatedStyle(() => ({ transform: [{ translateX: -offset.get() }] }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={translation}>
        {children}
        {hasIcon && (
          <View style={styles.icon}>
            <Icon icon={Reply} color="accent" />
          </View>
        )}
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  icon: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: "100%",
    justifyContent: "center",
    paddingLeft: spacing.xl
  }
});
