import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { Ref } from "react";
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from "react-native";
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  fontFamily,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  useTheme
} from "core/theme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

type Props = Omit<TextInputProps, "style"> & {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export const SearchField = ({ style, ...props }: Props) => {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.box, style]}>
      <Icon icon={Search} size={18} color="placeholder" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        {...props}
        style={styles.input}
      />
      {props.value !== "" && (
        <IconButton
          icon={X}
          label="Clear search"
          color="textMuted"
          iconSize={18}
          onPress={() => props.onChangeText("")}
          style={styles.clear}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: spacing.gutter,
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control
  },
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    paddingHorizontal: spacing.md,
    fontFamily: fontFamily.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0
  },
  clear: { marginVertical: -1 }
}));
