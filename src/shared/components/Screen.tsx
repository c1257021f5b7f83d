import type { PropsWithChildren } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "core/theme";

type Props = PropsWithChildren<{
  /** Pass false where a tab bar, a footer or the content itself clears the home indicator. */
  hasBottomInset?: boolean;
  style?: StyleProp<ViewStyle>;
}>;

export const Screen = ({ hasBottomInset = true, style, children }: Props) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0
  };
  return <View style={[styles.screen, padding, style]}>{children}</View>;
};

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background }
}));
