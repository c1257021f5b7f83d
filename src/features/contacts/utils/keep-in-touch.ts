import { DateTime, type DurationLike } from "luxon";
import type { KeepInTouch, KeepInTouchInterval } from "store/contacts/types";
import { getShortName } from "./short-name";

const DURATIONS: Record<KeepInTouchInterval, DurationLike> = {
  week: { weeks: 1 },
  month: { months: 1 },
  quarter: { months: 3 }
};

export const INTERVAL_LABELS: Record<KeepInTouchInterval, string> = {
  week: "Every week",
  month: "Every month",
  quarter: "Every three months"
};

/** Counts from the last conversation, or from the day of the setting if there was none. */
export const getDueDay = (setting: KeepInTouch, lastTalkedAt: string | undefined): DateTime =>
  DateTime.fromISO(lastTalkedAt ?? setting.startedAt)
    .startOf("day")
    .plus(DURATIONS[setting.interval]);

const formatElapsedTime = (since: DateTime, today: DateTime): string => {
  const countUnits = (unit: "weeks" | "months" | "years") =>
    Math.floor(today.diff(since.startOf("day"), unit).get(unit));
  if (countUnits("years") >= 2) return `${countUnits("years")} years`;
  if (countUnits("months") >= 2) return `${countUnits("months")} months`;
  return countUnits("weeks") >= 2 ? `${countUnits("weeks")} weeks` : "a week";
};

export const formatOverdueText = (
  name: string,
  lastTalkedAt: string | undefined,
  today: DateTime
): string => {
  const duration = lastTalkedAt
    ? `for ${formatElapsedTime(DateTime.fromISO(lastTalkedAt), today)}`
    : "yet";
  return `You haven’t talked to ${getShortName(name)} ${duration}`;
};
