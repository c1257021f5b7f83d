import type { ViewStyle } from "react-native";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { clampPanOffset, type Size } from "../utils/photo-size";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_OFFSET = 120;
const TIMING = { duration: 180 };

type Options = { content: Size; viewport: Size; onDismiss: () => void };

/** Pinch, double tap and pan for `content` centered in `viewport`. A vertical drag dismisses. */
export const useZoomGesture = ({
  content,
  viewport,
  onDismiss
}: Options): { gesture: ComposedGesture; transform: AnimatedStyle<ViewStyle> } => {
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  const constrain = (scale: number, x: number, y: number) => {
    "worklet";
    return {
      scale,
      x: clampPanOffset(x, content.width * scale, viewport.width),
      y: clampPanOffset(y, content.height * scale, viewport.height)
    };
  };

  /** Keeps the point under the fingers in place. */
  const zoomAround = (nextScale: number, focalX: number, focalY: number) => {
    "worklet";
    const { scale, x, y } = view.get();
    const originX = focalX - viewport.width / 2;
    const originY = focalY - viewport.height / 2;
    const ratio = nextScale / scale;
    return constrain(nextScale, originX + (x - originX) * ratio, originY + (y - originY) * ratio);
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    view.set(zoomAround(clamp(view.get().scale * scaleChange, 1, MAX_SCALE), focalX, focalY));
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      view.set(withTiming(zoomAround(view.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y), TIMING));
    });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      const { scale, x, y } = view.get();
      if (scale > 1) view.set(constrain(scale, x + changeX, y + changeY));
      else if (numberOfPointers === 1) view.set({ scale, x, y: y + changeY });
    })
    .onEnd(() => {
      const { scale, y } = view.get();
      if (scale > 1) return;
      if (Math.abs(y) > DISMISS_OFFSET) scheduleOnRN(onDismiss);
      else view.set(withTiming({ scale: 1, x: 0, y: 0 }, TIMING));
    });

  const transform = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)), transform };
};
