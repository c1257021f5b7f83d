import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { createThemedStyles } from "core/theme";

const ACTIVATION_OFFSET = 16;
// A flick opens or closes the row by where it would be this much later.
const PROJECTION_SECONDS = 0.05;
const TIMING = { duration: 160 };

type Props = PropsWithChildren<{
  actions: ReactNode;
  actionsWidth: number;
  /** True from the start of a swipe until the row is closed again. */
  isRevealed: boolean;
  onChangeRevealed: (isRevealed: boolean) => void;
}>;

/**
 * Slides `children` to the left to reveal `actions`, which are mounted only then.
 * The library's Swipeable would double the number of components in each closed row.
 */
export const SwipeActions = (props: Props) => {
  const { actions, actionsWidth, isRevealed, onChangeRevealed, children } = props;
  const styles = useStyles();
  const offset = useSharedValue(0);

  useEffect(() => {
    if (!isRevealed) return;
    return () => offset.set(withTiming(0, TIMING));
  }, [isRevealed, offset]);

  const pan = useMemo(
    () =>
      Gesture.Pan()
        // A closed row leaves a swipe to the right to the system's back gesture.
        .activeOffsetX(isRevealed ? [-ACTIVATION_OFFSET, ACTIVATION_OFFSET] : -ACTIVATION_OFFSET)
        .failOffsetY([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
        .onStart(() => scheduleOnRN(onChangeRevealed, true))
        .onChange(({ changeX }) => {
          offset.set(Math.min(Math.max(offset.get() - changeX, 0), actionsWidth));
        })
        .onEnd(({ velocityX }) => {
          const isOpen = offset.get() - velocityX * PROJECTION_SECONDS > actionsWidth / 2;
          offset.set(withTiming(isOpen ? actionsWidth : 0, TIMING));
          if (!isOpen) scheduleOnRN(onChangeRevealed, false);
        }),
    [actionsWidth, isRevealed, offset, onChangeRevealed]
  );

  const translation = useAnimatedStyle(() => ({ transform: [{ translateX: -offset.get() }] }));

  return (
    <>
      {isRevealed && <View style={[styles.actions, { width: actionsWidth }]}>{actions}</View>}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.row, translation]}>
          {children}
          {isRevealed && (
            <Pressable
              role="button"
              aria-label="Hide actions"
              onPress={() => onChangeRevealed(false)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.background },
  actions: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: "row",
    backgroundColor: colors.accentSurface
  }
}));
