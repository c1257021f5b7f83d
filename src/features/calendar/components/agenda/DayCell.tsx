import { View } from "react-native";
import type { DateData } from "react-native-calendars";
import type { MarkingProps } from "react-native-calendars/src/calendar/day/marking";
import { COMPACT_FONT_SCALE, createThemedStyles, MIN_TOUCH_SIZE, radius } from "core/theme";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { parseDate } from "shared/utils/date-format";
import { selectSelectedDay } from "store/calendar/selectors";
import { useAppSelector } from "store/hooks";

type Props = {
  date?: DateData;
  /** "disabled" marks a day of an adjacent month. */
  state?: string;
  /** A dot's key is its name for screen readers. */
  marking?: MarkingProps;
  onPress?: (date?: DateData) => void;
};

export const DayCell = ({ date, state, marking = {}, onPress }: Props) => {
  const styles = useStyles();
  const { today: isToday, dots = [] } = marking;
  // Each cell subscribes for itself, so that a change of day renders two cells and not the grid.
  const isSelected = useAppSelector((root) => {
    const selectedDay = selectSelectedDay(root);
    return selectedDay ? selectedDay === date?.dateString : isToday;
  });
  if (!date) return null;
  const label = [
    isToday && "Today",
    parseDate(date.dateString).toFormat("cccc, MMMM d"),
    ...dots.map(({ key }) => key),
    isSelected && "selected"
  ];
  const monthColor = state === "disabled" ? "placeholder" : "text";
  const unselectedColor = isToday ? "accent" : monthColor;

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(", ")}
      onPress={() => onPress?.(date)}
      style={styles.cell}
    >
      <View style={[styles.tile, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          weight={isSelected || isToday ? "semibold" : "medium"}
          color={isSelected ? "onPrimary" : unselectedColor}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.number}
        >
          {date.day}
        </Text>
      </View>
      <View style={styles.dots}>
        {dots.map(({ key, color }) => (
          <View key={key} style={[styles.dot, { backgroundColor: color }]} />
        ))}
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { alignSelf: "stretch", alignItems: "center", height: MIN_TOUCH_SIZE, gap: 3 },
  tile: {
    width: 34,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control
  },
  today: { backgroundColor: colors.accentSurface },
  selected: { backgroundColor: colors.primary },
  number: { fontSize: 15 },
  dots: { flexDirection: "row", gap: 3 },
  dot: { width: 5, height: 5, borderRadius: radius.full }
}));
