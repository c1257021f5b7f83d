import { DateTime } from "luxon";
import { useMemo, useSyncExternalStore } from "react";
import { AppState } from "react-native";

const MINUTE_MS = 60_000;

const listeners = new Set<() => void>();
let stopTimer: (() => void) | undefined;

const startTimer = () => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const notifyAndReschedule = () => {
    clearTimeout(timer);
    timer = setTimeout(notifyAndReschedule, MINUTE_MS - (Date.now() % MINUTE_MS));
    listeners.forEach((listener) => listener());
  };
  notifyAndReschedule();
  // Timers pause in the background.
  const subscription = AppState.addEventListener("change", notifyAndReschedule);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
};

/** Every row of a list shows a time, so all subscribers share one timer. */
const subscribeToMinutes = (listener: () => void) => {
  if (listeners.size === 0) stopTimer = startTimer();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTimer?.();
  };
};

const getStartOfMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
const getStartOfDay = () => new Date().setHours(0, 0, 0, 0);

/** The start of the current minute. */
export const useNow = (): DateTime => {
  const epochMs = useSyncExternalStore(subscribeToMinutes, getStartOfMinute);
  return useMemo(() => DateTime.fromMillis(epochMs), [epochMs]);
};

/** The start of the current day in the phone's time zone. It advances at midnight. */
export const useToday = (): DateTime => {
  const epochMs = useSyncExternalStore(subscribeToMinutes, getStartOfDay);
  return useMemo(() => DateTime.fromMillis(epochMs), [epochMs]);
};
