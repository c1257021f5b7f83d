import type { DateTime } from "luxon";
import { formatDay, parseDay, type Day } from "./days";

const MORNING_HOUR = 8;
const WORKDAY_START_HOUR = 9;
const EVENING_HOUR = 18;
/** A suggested time is at least this far ahead, which leaves room for the default alert. */
const MIN_LEAD_MINUTES = 15;

type QuickTime = { key: "hour" | "evening" | "tomorrow"; label: string; time: DateTime };

/** Returns the times offered by "Remind me". */
export const getQuickTimes = (now: DateTime): QuickTime[] => {
  const today = now.startOf("day");
  const times: QuickTime[] = [
    { key: "hour", label: "In an hour", time: now.plus({ hours: 1 }).startOf("minute") },
    { key: "evening", label: "This evening", time: today.set({ hour: EVENING_HOUR }) },
    // Calendar arithmetic, not 24 hours: the night may have 23 or 25.
    {
      key: "tomorrow",
      label: "Tomorrow",
      time: today.plus({ days: 1 }).set({ hour: MORNING_HOUR })
    }
  ];
  return times.filter(({ time }) => time > now.plus({ minutes: MIN_LEAD_MINUTES }));
};

/** Returns the time that a new item starts with: the next half hour today, 9:00 on other days. */
export const getDefaultTime = (day: Day | undefined, now: DateTime): DateTime => {
  if (day && day !== formatDay(now)) return parseDay(day).set({ hour: WORKDAY_START_HOUR });
  const earliest = now.plus({ minutes: MIN_LEAD_MINUTES }).startOf("minute");
  return earliest.plus({ minutes: 30 - (earliest.minute % 30) });
};
