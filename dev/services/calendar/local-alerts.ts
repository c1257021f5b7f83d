import type { LocalAlert, LocalAlerts } from "core/services/calendar";
import { pushFake } from "../../push-fake";

/** Playwright reads the scheduled alerts from this key. */
const STORAGE_KEY = "preview:local-alerts";
const POLL_INTERVAL_MS = 1_000;

const loadAlerts = (): LocalAlert[] => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "[]");

const replaceAlert = (itemId: string, ...replacement: LocalAlert[]): void => {
  const others = loadAlerts().filter((alert) => alert.itemId !== itemId);
  localStorage.setItem(STORAGE_KEY, JSON.stringify([...others, ...replacement]));
};

const showDueAlerts = (): void => {
  for (const { itemKind, itemId, fireAtMs, title, body } of loadAlerts()) {
    if (fireAtMs > Date.now()) continue;
    replaceAlert(itemId);
    const data = { type: "calendar", item_kind: itemKind, item_id: itemId };
    pushFake.deliver({ id: `alert-${itemId}`, title, body, data });
  }
};

export const createPreviewLocalAlerts = (): LocalAlerts => {
  setInterval(showDueAlerts, POLL_INTERVAL_MS);
  return {
    getScheduled: async () => loadAlerts(),
    schedule: async (alert) => replaceAlert(alert.itemId, alert),
    cancel: async (itemId) => replaceAlert(itemId)
  };
};
