import { useWindowDimensions } from "react-native";
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE } from "core/theme";
import { useDateFormat } from "shared/hooks/use-date-format";

const TWELVE_HOUR_WIDTH = 60;

/** Every agenda row starts with a column of this width: a time, or a checkbox. */
export const useTimeColumnWidth = (): number => {
  const { uses24HourClock } = useDateFormat();
  const fontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), COMPACT_FONT_SCALE);
  return (uses24HourClock ? MIN_TOUCH_SIZE : TWELVE_HOUR_WIDTH) * fontScale;
};
