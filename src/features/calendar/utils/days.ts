import { DateTime } from "luxon";

/** A date without a time or a zone, as "2027-03-23". Such strings sort chronologically. */
export type Day = string;

/** A month as "2027-03". */
export type Month = string;

export const formatDay = (time: DateTime): Day => time.toISODate() as Day;

/** Returns the day of an ISO instant in the phone's zone. */
export const getDayOf = (instant: string): Day =>
  formatDay(DateTime.fromMillis(Date.parse(instant)));

/** Returns the first instant of `day` in the phone's zone. `new Date(day)` would parse it as UTC. */
export const parseDay = (day: Day): DateTime => DateTime.fromISO(day);

export const addDays = (day: Day, dayCount: number): Day =>
  formatDay(parseDay(day).plus({ days: dayCount }));

export const getMonthOf = (day: Day): Month => day.slice(0, 7);

export const addMonths = (month: Month, monthCount: number): Month =>
  getMonthOf(formatDay(parseDay(`${month}-01`).plus({ months: monthCount })));

/** Returns `time`'s wall-clock time on `day`. */
export const moveToDay = (time: DateTime, day: Day): DateTime =>
  parseDay(day).set({ hour: time.hour, minute: time.minute });

export const formatInstant = (time: DateTime): string => time.toJSDate().toISOString();
