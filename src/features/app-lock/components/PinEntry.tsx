import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { createThemedStyles, radius, spacing } from "core/theme";
import { FieldError } from "shared/components/FieldError";
import { Text } from "shared/components/Text";
import { formatCount } from "shared/utils/text";
import { useIsCompactHeight } from "shared/hooks/use-is-compact-height";
import { Keypad, type ExtraKey } from "./Keypad";

export type PinEntryProps = {
  title: string;
  prompt: string;
  illustration: ReactNode;
  pin: string;
  minLength: number;
  maxLength: number;
  onChange: (pin: string) => void;
  error?: string;
  disabled?: boolean;
  /** Drawn under the error. */
  status?: ReactNode;
  extraKey?: ExtraKey;
  footer?: ReactNode;
};

export const PinEntry = ({ pin, minLength, maxLength, onChange, ...props }: PinEntryProps) => {
  const styles = useStyles();
  const isCompact = useIsCompactHeight();

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <View style={styles.heading}>
        {!isCompact && <View style={styles.illustration}>{props.illustration}</View>}
        <Text role="heading" variant="title" align="center">
          {props.title}
        </Text>
        <Text color="textMuted" align="center">
          {props.prompt}
        </Text>
        <View
          accessible
          role="img"
          aria-label={`${formatCount(pin.length, "digit")} entered`}
          style={styles.dots}
        >
          {Array.from({ length: Math.max(minLength, pin.length) }, (_, index) => (
            <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
          ))}
        </View>
        <View style={styles.messages}>
          <FieldError message={props.error} align="center" />
          {props.status}
        </View>
      </View>
      <Keypad
        disabled={props.disabled ?? false}
        extraKey={props.extraKey}
        onDigit={(digit) => pin.length < maxLength && onChange(pin + digit)}
        onDelete={() => onChange(pin.slice(0, -1))}
      />
      <View style={styles.footer}>{props.footer}</View>
    </ScrollView>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.xxxl, paddingVertical: spacing.lg },
  heading: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.xs },
  illustration: { marginBottom: spacing.xl },
  dots: { flexDirection: "row", gap: spacing.xl, marginTop: spacing.xxl, marginBottom: spacing.md },
  dot: {
    width: 14,
    height: 14,
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.placeholder
  },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  messages: { minHeight: 44 },
  footer: { minHeight: 48, marginTop: spacing.lg, justifyContent: "center" }
}));
