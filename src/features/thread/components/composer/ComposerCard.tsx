import type { PropsWithChildren, ReactNode, Ref } from "react";
import { TextInput, View } from "react-native";
import {
  createThemedStyles,
  MAX_FONT_SCALE,
  radius,
  spacing,
  typography,
  useTheme
} from "core/theme";
import { Button, type ButtonProps } from "shared/components/Button";
import { validateBody } from "../../utils/message-rules";
import { LengthCounter } from "./LengthCounter";

const MAX_LINE_COUNT = 6;

type Props = PropsWithChildren<{
  /** The input's accessible name. */
  label: string;
  placeholder: string;
  text: string;
  onChangeText: (text: string) => void;
  /** A photo needs no text. */
  isTextOptional: boolean;
  tools?: ReactNode;
  submit: ButtonProps;
  autoFocus?: boolean;
  inputRef?: Ref<TextInput>;
}>;

/** The outlined card with the input and its toolbar. `children` go above the input. */
export const ComposerCard = ({ inputRef, ...props }: Props) => {
  const { label, text, isTextOptional, tools, submit, children } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const validation = validateBody(text);
  const canSubmit = !validation.isTooLong && (isTextOptional || validation.length > 0);

  return (
    <View style={styles.card}>
      {children}
      <TextInput
        ref={inputRef}
        aria-label={label}
        multiline
        autoFocus={props.autoFocus}
        value={text}
        onChangeText={props.onChangeText}
        placeholder={props.placeholder}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      {validation.isNearLimit && <LengthCounter {...validation} />}
      <View style={styles.toolbar}>
        <View style={styles.tools}>{tools}</View>
        <Button size="small" disabled={!canSubmit} {...submit} />
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexShrink: 1,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingBottom: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card
  },
  input: {
    ...typography.body,
    flexShrink: 1,
    minHeight: typography.body.lineHeight + spacing.xl,
    maxHeight: MAX_LINE_COUNT * typography.body.lineHeight + spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    textAlignVertical: "top",
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0
  },
  toolbar: { flexDirection: "row", alignItems: "center", paddingRight: spacing.md },
  tools: { flex: 1, flexDirection: "row" }
}));
