import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "core/theme";
import { DetailHeader } from "shared/components/DetailHeader";
import { FormScreen } from "shared/components/FormScreen";
import type { IconComponent } from "shared/components/Icon";
import { IconCircle } from "shared/components/IconCircle";
import { Text } from "shared/components/Text";
import { useIsCompactHeight } from "shared/hooks/use-is-compact-height";

type Props = PropsWithChildren<{
  /** The default is a back button. */
  header?: ReactNode;
  logo?: ReactNode;
  /** Omitted on a short phone, where the fields must fit above the keyboard. */
  icon?: IconComponent;
  title: string;
  subtitle: ReactNode;
}>;

export const AuthScreen = ({ header, logo, icon, title, subtitle, children }: Props) => {
  const isCompact = useIsCompactHeight();
  const illustration = icon && !isCompact ? <IconCircle icon={icon} size={56} /> : logo;

  return (
    <FormScreen
      header={header ?? <DetailHeader hasDivider={false} />}
      contentStyle={styles.content}
    >
      <View style={styles.heading}>
        {illustration && <View style={styles.illustration}>{illustration}</View>}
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
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xxxl, paddingTop: 0 },
  heading: { gap: spacing.sm, paddingBottom: spacing.md },
  illustration: { alignItems: "center", paddingBottom: spacing.xl }
});
