import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import {
  createThemedStyles,
  fontFamily,
  MAX_FONT_SCALE,
  radius,
  spacing,
  useTheme
} from "core/theme";
import { countCodePoints } from "shared/utils/text";
import { FieldError } from "./FieldError";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const COUNTER_THRESHOLD = 0.8;

export type TextFieldProps = Omit<TextInputProps, "style"> & {
  label: string;
  error?: string;
  hint?: string;
  /** Shows a counter near this many code points. Longer text is kept, for validation to refuse. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
};

export const TextField = ({
  label,
  error,
  hint,
  characterLimit = Infinity,
  secureTextEntry,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const characterCount = countCodePoints(props.value ?? "");

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text aria-hidden variant="label" weight="medium" color="textSecondary">
          {label}
        </Text>
        {characterCount >= characterLimit * COUNTER_THRESHOLD && (
          <Text variant="caption" color={characterCount > characterLimit ? "error" : "textMuted"}>
            {characterCount}/{characterLimit}
          </Text>
        )}
      </View>
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...props}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={`${isRevealed ? "Hide" : "Show"} ${label.toLowerCase()}`}
            color="textMuted"
            iconSize={20}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldError message={error} />
      {!error && !!hint && (
        <Text variant="label" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    fontFamily: fontFamily.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0
  },
  multiline: {
    minHeight: 112,
    maxHeight: 220,
    paddingVertical: spacing.lg,
    textAlignVertical: "top"
  }
}));
