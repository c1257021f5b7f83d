import { useCallback, useMemo } from "react";
import { View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { createThemedStyles, useTheme, type ColorName } from "core/theme";
import { useDateFormat } from "shared/hooks/use-date-format";
import { getDotKinds, type DotKind, type ItemsByDay } from "../../utils/agenda";
import { addMonths, getMonthOf, type Day } from "../../utils/days";
import { DayCell } from "./DayCell";
import { MonthHeader } from "./MonthHeader";

const SWIPE_START_DISTANCE = 16;
const SWIPE_DISTANCE = 48;

const DOTS: Record<DotKind, { name: string; color: ColorName }> = {
  meeting: { name: "has meetings", color: "accent" },
  reminder: { name: "has reminders", color: "warning" },
  todo: { name: "has to-dos", color: "success" }
};

const NoHeader = () => null;

type Props = { today: Day; day: Day; itemsByDay: ItemsByDay; onSelect: (day: Day) => void };

export const MonthGrid = ({ today, day, itemsByDay, onSelect }: Props) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { firstWeekday } = useDateFormat();
  const month = getMonthOf(day);

  // The library redraws a day only when its marking or one of these values changes.
  const theme = useMemo(
    () => ({ calendarBackground: colors.transparent, weekVerticalMargin: 0 }),
    [colors]
  );
  const selectDate = useCallback(({ dateString }: DateData) => onSelect(dateString), [onSelect]);
  const selectToday = useCallback(() => onSelect(today), [onSelect, today]);
  const moveMonth = useCallback(
    (monthCount: number) => {
      const target = addMonths(month, monthCount);
      onSelect(target === getMonthOf(today) ? today : `${target}-01`);
    },
    [month, today, onSelect]
  );

  const markedDates = Object.fromEntries(
    [...itemsByDay.keys(), today, day].map((markedDay) => {
      const dots = getDotKinds(itemsByDay.get(markedDay) ?? []).map((kind) => ({
        key: DOTS[kind].name,
        color: colors[DOTS[kind].color]
      }));
      return [markedDay, { dots, today: markedDay === today, selected: markedDay === day }];
    })
  );

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .failOffsetY([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) moveMonth(-Math.sign(translationX));
    });

  return (
    <View style={styles.container}>
      <MonthHeader month={month} onPressToday={selectToday} onMove={moveMonth} />
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false}>
          <Calendar
            key={month}
            current={`${month}-01`}
            firstDay={firstWeekday % 7}
            disableMonthChange
            customHeader={NoHeader}
            dayComponent={DayCell}
            markedDates={markedDates}
            onDayPress={selectDate}
            theme={theme}
          />
        </View>
      </GestureDetector>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  container: { paddingBottom: 2, borderBottomWidth: 1, borderBottomColor: colors.divider }
}));
