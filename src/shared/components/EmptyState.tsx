import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { spacing } from "core/theme";
import { useIsCompactHeight } from "shared/hooks/use-is-compact-height";
import { Button, type ButtonProps } from "./Button";
import type { IconComponent } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Text } from "./Text";

const COMPACT_ICON_SIZE = 56;

type Props = {
  icon: IconComponent;
  title: string;
  message: string;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
};

/** Scrolls when large text or the keyboard leaves too little room. */
export const EmptyState = ({ icon, title, message, action, style }: Props) => {
  const isCompact = useIsCompactHeight();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, isCompact && styles.compact, style]}
    >
      <IconCircle icon={icon} size={isCompact ? COMPACT_ICON_SIZE : undefined} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" weight="bold" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxl,
    padding: spacing.xxxl
  },
  compact: { gap: spacing.lg, padding: spacing.xl },
  texts: { gap: spacing.sm, width: "100%", maxWidth: 300 },
  action: { width: "100%", maxWidth: 240 }
});
