import type { CalendarItemKind } from "store/calendar/items";

/** `day`, as "2027-03-23", is the day that the Calendar tab was showing. */
export type CalendarRoutes = {
  CalendarItem: { kind: CalendarItemKind; id: string };
  MeetingEditor: { meetingId?: string; day?: string; conversationId?: string };
  NewReminder: { day?: string };
  NewTodo: { day?: string };
};
