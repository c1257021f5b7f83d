import { View } from "react-native";
import { CodeField as ConfirmationCodeField } from "react-native-confirmation-code-field";
import { COMPACT_FONT_SCALE, createThemedStyles, radius, spacing } from "core/theme";
import { extractDigits } from "shared/utils/phone-number";
import { FieldError } from "./FieldError";
import { Text } from "./Text";

export const CODE_LENGTH = 6;

// The library's default of one character per cell would truncate a pasted "123 456".
const MAX_PASTE_LENGTH = 200;

type Props = {
  value: string;
  onChange: (code: string) => void;
  onComplete: (code: string) => void;
  error?: string;
};

export const CodeField = ({ value, onChange, onComplete, error }: Props) => {
  const styles = useStyles();

  const handleChangeText = (text: string) => {
    const code = extractDigits(text).slice(0, CODE_LENGTH);
    onChange(code);
    if (code.length === CODE_LENGTH && code !== value) onComplete(code);
  };

  return (
    <View style={styles.field}>
      <ConfirmationCodeField
        aria-label="6-digit code"
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden={value !== ""}
        cellCount={CODE_LENGTH}
        maxLength={MAX_PASTE_LENGTH}
        value={value}
        onChangeText={handleChangeText}
        rootStyle={styles.cells}
        textInputStyle={styles.input}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[styles.cell, !!error && styles.invalid, isFocused && styles.focused]}
          >
            <Text variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {symbol}
            </Text>
          </View>
        )}
      />
      <FieldError message={error} align="center" />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.lg },
  input: { color: colors.transparent },
  cells: { gap: spacing.md },
  cell: {
    flex: 1,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.cell
  },
  invalid: { borderColor: colors.error },
  focused: { borderWidth: 2, borderColor: colors.accent }
}));
