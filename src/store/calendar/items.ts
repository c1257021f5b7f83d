import type {
  FollowUpPublic,
  MeetingPublic,
  ReminderPublic,
  TodoPublic
} from "shared/api/generated";

export type Meeting = MeetingPublic;
export type Reminder = ReminderPublic;
export type Todo = TodoPublic;
export type FollowUp = FollowUpPublic;

export type CalendarItem = Meeting | Reminder | Todo | FollowUp;
export type CalendarItemKind = CalendarItem["kind"];
export type ItemOfKind<Kind extends CalendarItemKind> = Extract<CalendarItem, { kind: Kind }>;

export const filterByKind = <Kind extends CalendarItemKind>(
  items: CalendarItem[],
  kind: Kind
): ItemOfKind<Kind>[] => items.filter((item): item is ItemOfKind<Kind> => item.kind === kind);

/** Reminders and to-dos can have a source message. */
export const isSourcedItem = (item: CalendarItem): item is Reminder | Todo =>
  item.kind === "reminder" || item.kind === "todo";

/** An invitation enters a calendar only with the response "going", which its owner always has. */
export const isInCalendar = (item: CalendarItem): boolean =>
  item.kind !== "meeting" || item.response === "going";

/** Joins lists by id. The copy in the later list wins. */
export const mergeItems = (...lists: CalendarItem[][]): CalendarItem[] => [
  ...new Map(lists.flat().map((item) => [item.id, item])).values()
];
