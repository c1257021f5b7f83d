import { getCalendars, getLocales, Weekday } from "expo-localization";
import { AppState } from "react-native";
import type { Locale, LocaleSettings } from "core/services/device";

/** expo-localization numbers the week from Sunday (1), and ISO 8601 from Monday (1). */
const convertToIsoWeekday = (weekday: Weekday): number =>
  weekday === Weekday.SUNDAY ? 7 : weekday - 1;

const readSettings = (): LocaleSettings => {
  const [calendar] = getCalendars();
  return {
    region: getLocales()[0].regionCode,
    uses24HourClock: calendar.uses24hourClock ?? false,
    firstWeekday: convertToIsoWeekday(calendar.firstWeekday ?? Weekday.MONDAY)
  };
};

/**
 * Every list row asks for the settings, and reading them takes two blocking native calls.
 * They are cached until the user has been to another app, where they can be changed.
 */
export const createLocale = (): Locale => {
  let settings: LocaleSettings | undefined;
  AppState.addEventListener("change", () => (settings = undefined));
  return { getSettings: () => (settings ??= readSettings()) };
};
