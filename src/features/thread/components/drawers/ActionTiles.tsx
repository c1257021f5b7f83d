import { View } from "react-native";
import { useDrawer, type MenuAction } from "core/drawer";
import { COMPACT_FONT_SCALE, createThemedStyles, radius, spacing } from "core/theme";
import { Icon } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";

type Props = { actions: (Required<Pick<MenuAction, "label" | "icon" | "onPress">> | false)[] };

/** The most used actions of a drawer, side by side so that the whole menu fits on the screen. */
export const ActionTiles = ({ actions }: Props) => {
  const styles = useStyles();
  const { closeDrawer } = useDrawer();
  return (
    <View style={styles.row}>
      {actions
        .filter((action) => action !== false)
        .map(({ label, icon, onPress }) => (
          <Touchable
            key={label}
            onPress={() => {
              closeDrawer();
              onPress();
            }}
            style={styles.tile}
          >
            <Icon icon={icon} />
            <Text variant="caption" weight="medium" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {label}
            </Text>
          </Touchable>
        ))}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md
  },
  tile: {
    flex: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card
  }
}));
