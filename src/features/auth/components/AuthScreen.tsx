import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { FormScreen } from "shared/components/FormScreen";
import { Text } from "shared/components/Text";

type Props = PropsWithChildren<{
  header: ReactNode;
  emblem?: ReactNode;
  title: string;
  subtitle: ReactNode;
}>;

export const AuthScreen = ({ header, emblem, title, subtitle, children }: Props) => (
  <FormScreen header={header} contentStyle={styles.content}>
    <View style={styles.heading}>
      {emblem && <View style={styles.emblem}>{emblem}</View>}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {subtitle && (
        <Text color="textMuted" align="center">
          {subtitle}
        </Text>
      )}
    </View>
    {children}
  </FormScreen>
);

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xxxl, paddingTop: 0 },
  heading: { gap: spacing.sm, paddingBottom: spacing.md },
  emblem: { alignItems: "center", paddingBottom: spacing.xl }
});
