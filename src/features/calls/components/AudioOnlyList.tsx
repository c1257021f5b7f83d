import Headphones from "lucide-react-native/icons/headphones";
import { shallowEqual } from "react-redux";
import { StyleSheet, View } from "react-native";
import { COMPACT_FONT_SCALE, spacing } from "core/theme";
import { Icon } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { isolateBidirectionalText } from "shared/utils/text";
import { useAppSelector } from "store/hooks";
import { selectShortName } from "store/profiles/selectors";
import type { Tile } from "../utils/tiles";

/** The participants for whom the grid has no room. */
export const AudioOnlyList = ({ tiles }: { tiles: Tile[] }) => {
  const names = useAppSelector(
    (state) => tiles.map((tile) => (tile.isLocal ? "You" : selectShortName(state, tile.userId))),
    shallowEqual
  );
  if (names.length === 0) return null;

  return (
    <View style={styles.row}>
      <Icon icon={Headphones} size={16} color="textMuted" />
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.names}
      >
        Audio only: {names.map(isolateBidirectionalText).join(", ")}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    paddingTop: spacing.lg
  },
  names: { flexShrink: 1 }
});
