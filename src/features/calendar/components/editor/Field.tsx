import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { FieldError } from "shared/components/FieldError";
import { Text } from "shared/components/Text";

type Props = PropsWithChildren<{ label: string; error?: string; hint?: string }>;

/** Its controls carry `label` as their accessible name. */
export const Field = ({ label, error, hint, children }: Props) => (
  <View style={styles.field}>
    <Text aria-hidden variant="label" weight="medium" color="textSecondary">
      {label}
    </Text>
    {children}
    <FieldError message={error} />
    {!error && !!hint && (
      <Text variant="label" color="textMuted">
        {hint}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
