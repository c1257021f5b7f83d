import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps
} from "@gorhom/bottom-sheet";
import { useEffect, useRef, type PropsWithChildren } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, radius, spacing } from "core/theme";
import { Text } from "shared/components/Text";
import { useBackHandler } from "shared/hooks/use-back-handler";
import { useDrawer } from "./drawer-context";

const ANIMATION = { duration: 220 };

// The library's default backdrop, background and handle each announce themselves as "Bottom Sheet".
const Backdrop = ({ animatedIndex }: BottomSheetBackdropProps) => {
  const styles = useStyles();
  const { closeDrawer } = useDrawer();
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.value, [-1, 0], [0, 1], "clamp")
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, opacityStyle]}>
      <Pressable
        role="button"
        aria-label="Close drawer"
        onPress={closeDrawer}
        style={styles.backdrop}
      />
    </Animated.View>
  );
};

const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View style={[style, useStyles().background]} />
);

const Handle = () => <View style={useStyles().handle} />;

type Props = PropsWithChildren<{
  title?: string;
  isOpen: boolean;
  /** The user dragged the sheet away or pressed Android's back button. */
  onDismiss: () => void;
  onClosed: () => void;
}>;

export const DrawerSheet = ({ title, isOpen, onDismiss, onClosed, children }: Props) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The sheet follows its content's height, so a spacer lifts any text field above the keyboard.
  const keyboardHeight = useKeyboardState(({ height, isVisible }) => (isVisible ? height : 0));
  const sheetRef = useRef<BottomSheet>(null);

  useBackHandler(isOpen, onDismiss);

  useEffect(() => {
    if (!isOpen) sheetRef.current?.forceClose();
  }, [isOpen]);

  const handleClose = () => {
    if (isOpen) onDismiss();
    onClosed();
  };

  // The library ignores a request to close that precedes its first layout, and opens anyway.
  const handleChange = () => {
    if (!isOpen) onClosed();
  };

  return (
    <View
      collapsable={false}
      role="dialog"
      aria-label={title ?? "Options"}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        topInset={insets.top + spacing.xxxl}
        animationConfigs={ANIMATION}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={handleClose}
        onChange={handleChange}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          {!!title && (
            <Text role="heading" variant="subheading" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
          )}
          {children}
          <View style={{ height: Math.max(insets.bottom, keyboardHeight) + spacing.xl }} />
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  closing: { pointerEvents: "none" },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radius.drawer,
    borderTopRightRadius: radius.drawer,
    backgroundColor: colors.surfaceRaised,
    pointerEvents: "none"
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginVertical: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.border
  },
  title: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md }
}));
