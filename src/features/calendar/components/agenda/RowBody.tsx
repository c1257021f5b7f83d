import { memo, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, spacing, type ColorName } from "core/theme";
import { Icon, type IconComponent } from "shared/components/Icon";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import type { CalendarItem } from "store/calendar/items";
import { useItemPress } from "../../hooks/use-item-press";
import { SyncCaption } from "../SyncCaption";

type RowIconProps = { glyph: IconComponent; color: ColorName };

// A recycled row usually keeps its icon, which is the slowest part of it to render.
const RowIcon = memo(function RowIcon({ glyph, color }: RowIconProps) {
  return (
    <View style={styles.icon}>
      <Icon icon={glyph} size={18} color={color} />
    </View>
  );
});

type Props = PropsWithChildren<{
  item: CalendarItem;
  icon?: RowIconProps;
  isMuted?: boolean;
}>;

/** A row's title, with its captions as children. */
export const RowBody = ({ item, icon, isMuted, children }: Props) => {
  const isDone = item.kind === "todo" && item.done;
  return (
    <Touchable {...useItemPress(item)} style={styles.body}>
      {icon && <RowIcon {...icon} />}
      <View style={styles.texts}>
        <Text
          weight="medium"
          color={isMuted ? "textMuted" : "text"}
          numberOfLines={2}
          style={isDone && styles.done}
        >
          {item.title}
        </Text>
        {children}
        <SyncCaption itemId={item.id} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: "row",
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: 10,
    paddingBottom: spacing.xxs
  },
  icon: { paddingTop: 3 },
  texts: { flex: 1 },
  done: { textDecorationLine: "line-through" }
});
