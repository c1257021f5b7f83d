import { DateTime, Duration } from "luxon";
import type { LocaleSettings } from "core/services/device";

/** An ISO 8601 string, epoch milliseconds or a luxon value. */
type DateInput = string | number | DateTime;

export type DateFormat = LocaleSettings & {
  /** "9:41" or "9:41 AM". */
  formatTime(date: DateInput): string;
  /** "10:30 – 11:00". */
  formatTimeRange(start: DateInput, end: DateInput): string;
  /** "Today", "Tomorrow", "Yesterday", "Mon, Jan 4" or "Jan 4, 2026". */
  formatDay(date: DateInput): string;
  /** "Today, 10:30". */
  formatDayAndTime(date: DateInput): string;
  /** For list rows: "9:41", "Yesterday", "Sun", "Jan 4" or "Jan 4, 2026". */
  formatTimestamp(date: DateInput): string;
  getStartOfWeek(date: DateInput): DateTime;
};

const DAY_MS = 24 * 60 * 60_000;
const DAYS_PER_WEEK = 7;
const NEARBY_DAY_NAMES: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

// The interface is in English, so month and weekday names are too.
const LUXON_OPTIONS = { locale: "en-US" };

export const parseDate = (date: DateInput): DateTime => {
  if (typeof date === "string") return DateTime.fromISO(date, LUXON_OPTIONS);
  if (typeof date === "number") return DateTime.fromMillis(date, LUXON_OPTIONS);
  return date.reconfigure(LUXON_OPTIONS);
};

export const createDateFormat = (settings: LocaleSettings, today: DateTime): DateFormat => {
  // Rounding absorbs the hour that a change of daylight saving time adds or removes.
  const getDayOffset = (date: DateTime) =>
    Math.round((date.startOf("day").toMillis() - today.startOf("day").toMillis()) / DAY_MS);

  const formatDate = (date: DateTime, sameYearFormat: string) =>
    date.toFormat(date.year === today.year ? sameYearFormat : "MMM d, yyyy");

  const formatTime = (date: DateInput) =>
    parseDate(date).toFormat(settings.uses24HourClock ? "H:mm" : "h:mm a");

  const formatDay = (input: DateInput) => {
    const date = parseDate(input);
    return NEARBY_DAY_NAMES[getDayOffset(date)] ?? formatDate(date, "ccc, MMM d");
  };

  return {
    ...settings,
    formatTime,
    formatDay,
    formatTimeRange: (start, end) => `${formatTime(start)} – ${formatTime(end)}`,
    formatDayAndTime: (date) => `${formatDay(date)}, ${formatTime(date)}`,
    formatTimestamp: (input) => {
      const date = parseDate(input);
      const daysAgo = -getDayOffset(date);
      if (daysAgo === 0) return formatTime(date);
      if (daysAgo === 1) return "Yesterday";
      if (daysAgo > 1 && daysAgo < DAYS_PER_WEEK) return date.toFormat("ccc");
      return formatDate(date, "MMM d");
    },
    getStartOfWeek: (input) => {
      const date = parseDate(input).startOf("day");
      const days = (date.weekday - settings.firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
      return date.minus({ days });
    }
  };
};

/** "0:07", "12:08" or "1:02:03". */
export const formatDuration = (totalSeconds: number): string => {
  const duration = Duration.fromObject({ seconds: Math.max(0, Math.floor(totalSeconds)) });
  return duration.toFormat(duration.as("hours") >= 1 ? "h:mm:ss" : "m:ss");
};
