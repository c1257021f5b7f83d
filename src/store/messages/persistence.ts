import {
  CACHE_BYTE_BUDGETS,
  CACHE_THROTTLE_MS,
  getByteCount,
  takeWithinBudget
} from "../persistence/byte-budget";
import type { PersistedSlice } from "../types";
import { trimRange, type MessageRange } from "./range";
import type { MessagesState } from "./slice";

const STORED_MESSAGE_COUNT = 50;
const RANGE_OVERHEAD_BYTE_COUNT = 200;

const getLastTime = ({ messages }: MessageRange) =>
  Date.parse(messages.at(-1)?.created_at ?? "") || 0;

const measureRange = ({ messages }: MessageRange) =>
  messages.reduce((total, message) => total + getByteCount(message), RANGE_OVERHEAD_BYTE_COUNT);

/** Keeps the newest messages of the most recently active threads. */
const getStoredState = ({ threads }: MessagesState): Partial<MessagesState> => {
  const candidates = Object.entries(threads)
    .map(([id, { latest }]) => ({
      id,
      time: getLastTime(latest),
      latest: trimRange(latest, STORED_MESSAGE_COUNT)
    }))
    .sort((first, second) => second.time - first.time);
  const stored = takeWithinBudget(candidates, CACHE_BYTE_BUDGETS.messages, ({ latest }) =>
    measureRange(latest)
  );
  return { threads: Object.fromEntries(stored.map(({ id, latest }) => [id, { latest }])) };
};

export const messagesPersistence: PersistedSlice = {
  name: "messages",
  scope: "cache",
  version: 1,
  throttleMs: CACHE_THROTTLE_MS,
  getStoredState
};
