import { getCalendars, getLocales, Weekday } from "expo-localization";
import type { Locale } from "core/services/device";

/** expo-localization numbers the week from Sunday (1), and ISO 8601 from Monday (1). */
const convertToIsoWeekday = (weekday: Weekday): number =>
  weekday === Weekday.SUNDAY ? 7 : weekday - 1;

export const locale: Locale = {
  getSettings: () => {
    const [calendar] = getCalendars();
    return {
      region: getLocales()[0].regionCode,
      uses24HourClock: calendar.uses24hourClock ?? false,
      firstWeekday: convertToIsoWeekday(calendar.firstWeekday ?? Weekday.MONDAY)
    };
  }
};
