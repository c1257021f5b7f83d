import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { spacing } from "core/theme";
import { Button, type ButtonProps } from "./Button";
import type { IconComponent } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Text } from "./Text";

type Props = {
  icon: IconComponent;
  title: string;
  message: string;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
};

export const EmptyState = ({ icon, title, message, action, style }: Props) => (
  <View style={[styles.container, style]}>
    <IconCircle icon={icon} />
    <View style={styles.texts}>
      <Text role="heading" variant="heading" weight="bold" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </View>
    {action && <Button {...action} style={styles.action} />}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxl,
    padding: spacing.xxxl
  },
  texts: { gap: spacing.sm, width: "100%", maxWidth: 300 },
  action: { minWidth: 180 }
});
