import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { spacing, type ColorName } from "core/theme";
import { Icon, type IconComponent } from "shared/components/Icon";
import { Text } from "shared/components/Text";

type Props = { text: string; icon?: IconComponent; color?: ColorName; lineCount?: number };

export const Caption = memo(function Caption({
  text,
  icon,
  color = "textMuted",
  lineCount = 1
}: Props) {
  return (
    <View style={styles.caption}>
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} size={12} color={color} />
        </View>
      )}
      <Text variant="caption" color={color} numberOfLines={lineCount} style={styles.text}>
        {text}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  caption: { flexDirection: "row", gap: spacing.xs, paddingTop: spacing.xxs },
  icon: { paddingTop: spacing.xxs },
  text: { flex: 1 }
});
