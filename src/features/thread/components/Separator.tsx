import { memo } from "react";
import { View } from "react-native";
import { createThemedStyles, spacing } from "core/theme";
import { Text } from "shared/components/Text";
import { useDateFormat } from "shared/hooks/use-date-format";
import { formatCount } from "shared/utils/text";

const Separator = ({ label, isAccented = false }: { label: string; isAccented?: boolean }) => {
  const styles = useStyles();
  const rule = <View style={[styles.rule, isAccented && styles.accentedRule]} />;
  return (
    <View style={styles.separator}>
      {rule}
      <Text
        role="heading"
        variant="caption"
        weight="semibold"
        color={isAccented ? "accent" : "textMuted"}
      >
        {label}
      </Text>
      {rule}
    </View>
  );
};

export const DaySeparator = memo(function DaySeparator({ epochMs }: { epochMs: number }) {
  return <Separator label={useDateFormat().formatDay(epochMs)} />;
});

export const UnreadSeparator = memo(function UnreadSeparator({ count }: { count: number }) {
  return <Separator label={formatCount(count, "new message")} isAccented />;
});

const useStyles = createThemedStyles(({ colors }) => ({
  separator: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxs
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.divider },
  accentedRule: { backgroundColor: colors.accent }
}));
