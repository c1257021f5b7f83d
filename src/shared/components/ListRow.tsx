import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, radius, spacing } from "core/theme";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export type ListRowProps = Omit<TouchableProps, "children" | "feedback" | "onPress"> & {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** Draws `icon` on a tile of an avatar's size, which aligns the row with a list of people. */
  hasIconTile?: boolean;
  /** The current setting, shown at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
};

export const ListRow = ({
  title,
  subtitle,
  icon,
  hasIconTile,
  value,
  trailing,
  hasChevron,
  isDestructive,
  onPress,
  style,
  ...props
}: ListRowProps) => {
  const styles = useStyles();
  const content = (
    <>
      {icon && (
        <View style={hasIconTile && styles.iconTile}>
          <Icon icon={icon} color={isDestructive ? "error" : "textSecondary"} />
        </View>
      )}
      <View style={styles.titles}>
        <Text align="left" color={isDestructive ? "error" : "text"}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="label" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <Text color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </>
  );

  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      feedback="highlight"
      {...props}
      onPress={() => onPress()}
      style={[styles.row, props.disabled && styles.disabled, style]}
    >
      {content}
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    minHeight: 52,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md
  },
  iconTile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: colors.surfaceStrong
  },
  titles: { flex: 1 },
  value: { maxWidth: "50%" },
  disabled: { opacity: 0.5 }
}));
