import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, spacing } from "core/theme";
import { Avatar, type AvatarProps } from "./Avatar";
import { CheckboxMark } from "./Checkbox";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = Omit<AvatarProps, "size"> & {
  subtitle?: string;
  /** Non-interactive content at the end of the row, such as a `Tag`. */
  trailing?: ReactNode;
  /** Buttons beside the row, outside its touch target. */
  actions?: ReactNode;
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
};

export const PersonRow = ({
  subtitle,
  trailing,
  actions,
  isSelected,
  disabled,
  onPress,
  onLongPress,
  ...avatar
}: Props) => {
  const styles = useStyles();
  const isCheckbox = isSelected !== undefined;

  const content = (
    <>
      {isCheckbox && <CheckboxMark isChecked={isSelected} />}
      <Avatar {...avatar} />
      <View style={styles.titles}>
        <Text weight="medium" numberOfLines={1}>
          {avatar.name}
        </Text>
        {!!subtitle && (
          <Text variant="label" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {onPress ? (
        <Touchable
          role={isCheckbox ? "checkbox" : "button"}
          aria-checked={isSelected}
          feedback="highlight"
          disabled={disabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={[styles.main, disabled && styles.disabled]}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center" },
  selected: { backgroundColor: colors.surface },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    minHeight: 64,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md
  },
  titles: { flex: 1 },
  actions: { flexDirection: "row", alignItems: "center", paddingRight: spacing.gutter },
  disabled: { opacity: 0.5 }
}));
