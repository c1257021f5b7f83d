import type { LocalAlert } from "core/services/calendar";
import type { CalendarItem } from "./items";

/** iOS keeps 64 pending notifications and drops the rest. */
export const MAX_SCHEDULED_ALERTS = 60;

const MINUTE_MS = 60_000;

type AlertOptions = { accountId: string; nowMs: number; shouldHideTitles: boolean };

const describeLeadTime = (minutes: number): string =>
  minutes === 60 ? "Starts in 1 hour" : `Starts in ${minutes} minutes`;

const createAlert = (item: CalendarItem, options: AlertOptions): LocalAlert | null => {
  if (item.kind === "reminder") {
    return {
      itemKind: "reminder",
      itemId: item.id,
      fireAtMs: Date.parse(item.remind_at),
      title: "Reminder",
      body: options.shouldHideTitles ? "Open Kithline to see it" : item.title
    };
  }
  // An attendee's alert is a push from the server: a local one would outlive a move or a
  // cancellation that happens while the app is closed.
  if (item.kind !== "meeting" || item.owner_id !== options.accountId) return null;
  if (item.remind_minutes === null) return null;
  const location = options.shouldHideTitles ? null : item.location;
  return {
    itemKind: "meeting",
    itemId: item.id,
    fireAtMs: Date.parse(item.starts_at) - item.remind_minutes * MINUTE_MS,
    title: options.shouldHideTitles ? "Meeting" : item.title,
    body: [describeLeadTime(item.remind_minutes), location].filter(Boolean).join(" · ")
  };
};

/** Returns the earliest alerts that are still to come, in order. */
export const getExpectedAlerts = (items: CalendarItem[], options: AlertOptions): LocalAlert[] =>
  items
    .flatMap((item) => createAlert(item, options) ?? [])
    .filter((alert) => alert.fireAtMs > options.nowMs)
    .sort((first, second) => first.fireAtMs - second.fireAtMs)
    .slice(0, MAX_SCHEDULED_ALERTS);

const isSameAlert = (first: LocalAlert, second: LocalAlert): boolean =>
  first.itemId === second.itemId &&
  first.fireAtMs === second.fireAtMs &&
  first.title === second.title &&
  first.body === second.body;

/** Returns the alerts of `alerts` that have no equal in `others`. */
export const subtractAlerts = (alerts: LocalAlert[], others: LocalAlert[]): LocalAlert[] =>
  alerts.filter((alert) => !others.some((other) => isSameAlert(alert, other)));
