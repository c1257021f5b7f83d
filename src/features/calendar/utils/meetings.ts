import { DateTime } from "luxon";
import { filterByKind, isInCalendar, type CalendarItem, type Meeting } from "store/calendar/items";

export type TimeRange = Pick<Meeting, "starts_at" | "ends_at">;

const getAttendedMeetings = (items: CalendarItem[]): Meeting[] =>
  filterByKind(items, "meeting")
    .filter(isInCalendar)
    .sort((first, second) => Date.parse(first.starts_at) - Date.parse(second.starts_at));

/** Meetings that only touch, one ending as the other starts, do not overlap. */
export const findOverlaps = (
  items: CalendarItem[],
  range: TimeRange & { id?: string }
): Meeting[] =>
  getAttendedMeetings(items).filter(
    (meeting) =>
      meeting.id !== range.id &&
      Date.parse(meeting.starts_at) < Date.parse(range.ends_at) &&
      Date.parse(meeting.ends_at) > Date.parse(range.starts_at)
  );

/**
 * Returns the meeting whose start is nearest to now among those that have not ended, so that a
 * three-day conference does not hide the call that starts in ten minutes.
 */
export const findNextMeeting = (items: CalendarItem[], nowMs: number): Meeting | undefined => {
  const getDistance = (meeting: Meeting): number => Math.abs(Date.parse(meeting.starts_at) - nowMs);
  return getAttendedMeetings(items)
    .filter((meeting) => Date.parse(meeting.ends_at) > nowMs)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
};

/** Returns the end that keeps the duration. A range that is not valid keeps its end. */
export const shiftEnd = (start: DateTime, end: DateTime, newStart: DateTime): DateTime => {
  const durationMs = end.toMillis() - start.toMillis();
  return durationMs > 0 ? DateTime.fromMillis(newStart.toMillis() + durationMs) : end;
};
