import { isAnyOf } from "@reduxjs/toolkit";
import { toApiError } from "shared/api";
import { sendCalendarWrite } from "../calendar";
import { selectIsConnected } from "../connection/selectors";
import { socketConnected } from "../connection/slice";
import { signedOut } from "../session/actions";
import type { AppThunk, ListenerApi, RegisterListeners, RootState } from "../types";
import { classifyFailure, getRetryDelayMs } from "./failure-policy";
import { selectOutboxEntries } from "./selectors";
import { sendMessageEntry } from "./send-message-entry";
import { attemptFailed, entryQueued, entryRemoved, entryRetried } from "./slice";
import type { OutboxEntry } from "./types";

const sendEntry = (entry: OutboxEntry): AppThunk =>
  entry.kind === "message" ? sendMessageEntry(entry) : sendCalendarWrite(entry.payload);

const getFileNames = (entries: readonly OutboxEntry[]): string[] =>
  entries.flatMap(({ kind, payload }) =>
    kind === "message" && payload.photo && "fileName" in payload.photo ? payload.photo.fileName : []
  );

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

  // A plain sign-out empties the slice, but its stored entries keep their files.
  startListening({
    predicate: (action, state, previous) =>
      signedOut.match(action)
        ? action.payload.isErased
        : selectOutboxEntries(state).length < selectOutboxEntries(previous).length,
    effect: async (_action, { getOriginalState, getState, extra }) => {
      const keptNames = getFileNames(selectOutboxEntries(getState()));
      const removedNames = getFileNames(selectOutboxEntries(getOriginalState())).filter(
        (name) => !keptNames.includes(name)
      );
      await Promise.all(removedNames.map((name) => extra.files.remove(name)));
    }
  });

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
