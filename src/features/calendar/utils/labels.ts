import type { DateTime } from "luxon";
import { parseDate, type DateFormat } from "shared/utils/date-format";
import { isolateBidirectionalText } from "shared/utils/text";
import type { CalendarItemKind, FollowUp, Meeting } from "store/calendar/items";
import { addDays, formatDay, getDayOf, type Day } from "./days";
import type { TimeRange } from "./meetings";

export const KIND_NAMES: Record<CalendarItemKind, string> = {
  meeting: "Meeting",
  reminder: "Reminder",
  todo: "To-do",
  follow_up: "Follow-up"
};

export const joinDetails = (...parts: (string | null | undefined | false)[]): string =>
  parts.filter(Boolean).join(" · ");

/** "Today · Tuesday 12" or "Thursday, January 14". */
export const formatAgendaHeading = (day: Day, today: Day): string => {
  const relativeName = {
    [addDays(today, -1)]: "Yesterday",
    [today]: "Today",
    [addDays(today, 1)]: "Tomorrow"
  }[day];
  const date = parseDate(day);
  return relativeName
    ? `${relativeName} · ${date.toFormat("cccc d")}`
    : date.toFormat("cccc, MMMM d");
};

/** "Open since yesterday", "Open since Friday" or "Open since Jan 4". */
export const formatOverdueLabel = (dueDay: Day, today: Day): string => {
  if (dueDay === addDays(today, -1)) return "Open since yesterday";
  const date = parseDate(dueDay);
  if (dueDay > addDays(today, -7)) return `Open since ${date.toFormat("cccc")}`;
  return `Open since ${date.toFormat(date.hasSame(parseDate(today), "year") ? "MMM d" : "MMM d, yyyy")}`;
};

/** "Today, 10:30 – 11:00", with both days when they differ. */
export const formatMeetingTime = (
  { starts_at, ends_at }: TimeRange,
  format: DateFormat
): string => {
  const isOneDay = getDayOf(starts_at) === getDayOf(ends_at);
  const end = isOneDay ? format.formatTime(ends_at) : format.formatDayAndTime(ends_at);
  return `${format.formatDayAndTime(starts_at)} – ${end}`;
};

/** "now", "in 25 min", "at 15:00" or "Tomorrow, 9:00". */
export const formatStart = (meeting: Meeting, now: DateTime, format: DateFormat): string => {
  const minutes = Math.ceil((Date.parse(meeting.starts_at) - now.toMillis()) / 60_000);
  if (minutes <= 0) return "now";
  if (minutes < 60) return `in ${minutes} min`;
  return getDayOf(meeting.starts_at) === formatDay(now)
    ? `at ${format.formatTime(meeting.starts_at)}`
    : format.formatDayAndTime(meeting.starts_at);
};

/** A line can break after a dash too, which U+2060 WORD JOINER prevents. */
const preventLineBreaks = (text: string): string =>
  text.replaceAll(" ", "\u00a0").replaceAll("–", "–\u2060");

export const formatOverlaps = (overlaps: Meeting[], format: DateFormat): string | null => {
  const [first, ...others] = overlaps;
  if (!first) return null;
  const suffix =
    others.length > 0
      ? ` and ${others.length} more`
      : `, ${preventLineBreaks(format.formatTimeRange(first.starts_at, first.ends_at))}`;
  return `Overlaps with “${first.title}”${suffix}`;
};

type FollowUpStatus = "waiting" | "replied" | "unanswered";

export const getFollowUpStatus = ({ threads, due_at }: FollowUp, nowMs: number): FollowUpStatus => {
  if (threads.length > 0 && threads.every(({ replied }) => replied)) return "replied";
  return Date.parse(due_at) <= nowMs ? "unanswered" : "waiting";
};

export const formatFollowUpStatus = (followUp: FollowUp, nowMs: number): string => {
  const { bulk_batch_id, threads } = followUp;
  if (bulk_batch_id && threads.length > 0) {
    return `${threads.filter(({ replied }) => replied).length} of ${threads.length} replied`;
  }
  const labels = { waiting: "Waiting for a reply", replied: "Replied", unanswered: "No reply yet" };
  return labels[getFollowUpStatus(followUp, nowMs)];
};

/** "Launch team · 3 unread". */
export const formatChatSummary = (chat: { title: string; unreadCount: number }): string =>
  joinDetails(
    isolateBidirectionalText(chat.title),
    chat.unreadCount > 0 && `${chat.unreadCount} unread`
  );
