import { memo, useCallback, useMemo } from "react";
import { View } from "react-native";
import { Calendar } from "react-native-calendars";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { createThemedStyles, useTheme, type ColorName } from "core/theme";
import { useDateFormat } from "shared/hooks/use-date-format";
import { daySelected } from "store/calendar/selected-day-slice";
import { useAppDispatch } from "store/hooks";
import { getDotKinds, type DotKind, type ItemsByDay } from "../../utils/agenda";
import { addMonths, getMonthOf, type Day, type Month } from "../../utils/days";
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

type Props = { today: Day; month: Month; itemsByDay: ItemsByDay };

export const MonthGrid = memo(function MonthGrid({ today, month, itemsByDay }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { firstWeekday } = useDateFormat();

  // The library redraws all of its days when `theme` or `onDayPress` changes.
  const theme = useMemo(
    () => ({ calendarBackground: colors.transparent, weekVerticalMargin: 0 }),
    [colors]
  );
  const selectDate = useCallback(
    ({ dateString }: { dateString: Day }) =>
      void dispatch(daySelected(dateString === today ? null : dateString)),
    [dispatch, today]
  );

  const selectToday = () => selectDate({ dateString: today });
  const moveMonth = (monthCount: number) => {
    const target = addMonths(month, monthCount);
    selectDate({ dateString: target === getMonthOf(today) ? today : `${target}-01` });
  };

  const markedDates = Object.fromEntries(
    [...itemsByDay.keys(), today].map((day) => {
      const dots = getDotKinds(itemsByDay.get(day) ?? []).map((kind) => ({
        key: DOTS[kind].name,
        color: colors[DOTS[kind].color]
      }));
      return [day, { dots, today: day === today }];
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
});

const useStyles = createThemedStyles(({ colors }) => ({
  container: { paddingBottom: 2, borderBottomWidth: 1, borderBottomColor: colors.divider }
}));
