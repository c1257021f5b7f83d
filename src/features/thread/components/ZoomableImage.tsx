import { Image, type ImageProps } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useZoomGesture } from "../hooks/use-zoom-gesture";
import { getContainedSize, type Size } from "../utils/photo-size";

type Props = Omit<ImageProps, "style"> & { size: Size; onDismiss: () => void };

export const ZoomableImage = ({ size, onDismiss, ...imageProps }: Props) => {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const content = getContainedSize(size, viewport);
  const { gesture, transform } = useZoomGesture({ content, viewport, onDismiss });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View style={[styles.content, content, transform]}>
          <Image {...imageProps} allowDownscaling={false} style={StyleSheet.absoluteFill} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
  content: { position: "absolute", pointerEvents: "none" }
});
