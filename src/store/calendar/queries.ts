import { queryOptions } from "@tanstack/react-query";
import { DateTime } from "luxon";
import { toApiError, type ApiClient } from "shared/api";
import {
  getFollowUp,
  getMeeting,
  getReminder,
  getTodo,
  listCalendarItems,
  listMeetingAttendees,
  listPendingCalendarItems
} from "shared/api/generated";
import type { CalendarItem, CalendarItemKind } from "./items";

/** Lists are persisted. */
export const LIST_QUERY_KEY = "calendar";
/** Details are not: offline, they start from the lists. */
export const DETAIL_QUERY_KEY = "calendar-detail";

// Socket events and reconnects invalidate these queries, so this only bounds a missed event.
const STALE_TIME_MS = 5 * 60_000;

/** The grid shows up to 6 days of each adjacent month, and zones differ from UTC by under a day. */
const MONTH_MARGIN = { days: 7 };

/** `month` is "2027-03". The range is the same in every zone, so travel keeps the cache. */
export const createMonthQuery = (client: ApiClient, month: string) =>
  queryOptions({
    queryKey: [LIST_QUERY_KEY, "month", month],
    staleTime: STALE_TIME_MS,
    queryFn: async (): Promise<CalendarItem[]> => {
      const monthStart = DateTime.fromISO(month, { zone: "utc" });
      const start = monthStart.minus(MONTH_MARGIN).toJSDate().toISOString();
      const end = monthStart.plus({ months: 1 }).plus(MONTH_MARGIN).toJSDate().toISOString();
      return (await listCalendarItems({ client, query: { start, end } })).data.items;
    }
  });

/** The next meetings, reminders and follow-ups, and the open to-dos that Today can show. */
export const createPendingQuery = (client: ApiClient) =>
  queryOptions({
    queryKey: [LIST_QUERY_KEY, "pending"],
    staleTime: STALE_TIME_MS,
    queryFn: async (): Promise<CalendarItem[]> =>
      (await listPendingCalendarItems({ client })).data.items
  });

const fetchItem = (client: ApiClient, kind: CalendarItemKind, id: string) => {
  switch (kind) {
    case "meeting":
      return getMeeting({ client, path: { meeting_id: id } });
    case "reminder":
      return getReminder({ client, path: { reminder_id: id } });
    case "todo":
      return getTodo({ client, path: { todo_id: id } });
    case "follow_up":
      return getFollowUp({ client, path: { follow_up_id: id } });
  }
};

export const getItemQueryKey = (id: string): string[] => [DETAIL_QUERY_KEY, "item", id];

/** Resolves to null when the item was deleted or the user has no access to it. */
export const createItemQuery = (client: ApiClient, kind: CalendarItemKind, id: string) =>
  queryOptions({
    queryKey: getItemQueryKey(id),
    staleTime: STALE_TIME_MS,
    queryFn: async (): Promise<CalendarItem | null> => {
      try {
        return (await fetchItem(client, kind, id)).data;
      } catch (error) {
        if (toApiError(error).status === 404) return null;
        throw error;
      }
    }
  });

export const createAttendeesQuery = (client: ApiClient, meetingId: string) =>
  queryOptions({
    queryKey: [DETAIL_QUERY_KEY, "attendees", meetingId],
    staleTime: STALE_TIME_MS,
    queryFn: async () =>
      (await listMeetingAttendees({ client, path: { meeting_id: meetingId } })).data.items
  });
