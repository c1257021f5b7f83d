import { useState, type PropsWithChildren, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, spacing } from "core/theme";
import { Screen } from "./Screen";

/** Leaves room for the error text under the focused field. */
const FIELD_BOTTOM_MARGIN = 48;

type Props = PropsWithChildren<{
  header?: ReactNode;
  /** Stays visible above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}>;

export const FormScreen = ({ header, footer, contentStyle, children }: Props) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = viewportHeight > 0 && contentHeight - viewportHeight >= 1;

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_BOTTOM_MARGIN}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.content, contentStyle]}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[styles.footer, isOverflowing && styles.divider]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, padding: spacing.gutter, gap: spacing.xl },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
    gap: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.background,
    backgroundColor: colors.background
  },
  divider: { borderTopColor: colors.divider }
}));
