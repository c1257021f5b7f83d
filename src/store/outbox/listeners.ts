import { isAnyOf } from "@reduxjs/toolkit";
import { toApiError } from "shared/api";
import { sendCalendarWrite } from "../calendar";
import { selectIsConnected } from "../connection/selectors";
import { socketConnected } from "../connection/slice";
import type { AppThunk, ListenerApi, RegisterListeners, RootState } from "../types";
import { classifyFailure, getRetryDelayMs } from "./failure-policy";
import { selectOutboxEntries } from "./selectors";
import { attemptFailed, entryQueued, entryRemoved, entryRetried } from "./slice";
import type { OutboxEntry } from "./types";

const sendEntry = (entry: OutboxEntry): AppThunk => sendCalendarWrite(entry.payload);

const selectNextEntry = (state: RootState, queueKey: string) =>
  selectIsConnected(state)
    ? selectOutboxEntries(state).find(
        (entry) => entry.queueKey === queueKey && entry.status === "pending"
      )
    : undefined;

const attemptEntry = async (entry: OutboxEntry, listener: ListenerApi): Promise<void> => {
  const { dispatch, getState } = listener;
  try {
    await dispatch(sendEntry(entry));
    dispatch(entryRemoved(entry.id));
  } catch (cause) {
    const error = toApiError(cause);
    const kind = classifyFailure(error, selectIsConnected(getState()));
    if (kind !== "interrupted") {
      const isPermanent = kind === "permanent";
      dispatch(attemptFailed({ id: entry.id, errorCode: error.code, isPermanent }));
    }
    if (selectNextEntry(getState(), entry.queueKey)?.id === entry.id) {
      await listener.delay(getRetryDelayMs(error, entry.failureCount));
    }
  }
};

export const registerOutboxListeners: RegisterListeners = (startListening) => {
  const activeQueueKeys = new Set<string>();

  const flushQueue = async (queueKey: string, listener: ListenerApi): Promise<void> => {
    activeQueueKeys.add(queueKey);
    try {
      let entry: OutboxEntry | undefined;
      while ((entry = selectNextEntry(listener.getState(), queueKey))) {
        // If the process ends during the attempt, the next launch resends the same id.
        await listener.pause(listener.extra.persistence.flush("outbox"));
        if (selectNextEntry(listener.getState(), queueKey) === entry) {
          await attemptEntry(entry, listener);
        }
      }
    } finally {
      activeQueueKeys.delete(queueKey);
    }
  };

  startListening({
    matcher: isAnyOf(entryQueued, entryRetried, socketConnected),
    effect: async (_action, listener) => {
      const queueKeys = new Set(
        selectOutboxEntries(listener.getState()).map((entry) => entry.queueKey)
      );
      const idleQueueKeys = [...queueKeys].filter((queueKey) => !activeQueueKeys.has(queueKey));
      await Promise.all(idleQueueKeys.map((queueKey) => flushQueue(queueKey, listener)));
    }
  });
};
