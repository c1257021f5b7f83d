import { selectAppStatus } from "../connection/selectors";
import { attemptFailed } from "../outbox/slice";
import { signedIn } from "../session/actions";
import { toastRequested } from "../toast";
import type { AppThunk, RegisterListeners } from "../types";
import type { CalendarWrite } from "./calendar-write";
import { selectFailedEntries, selectUndoableDeletions } from "./selectors";
import { deletionEnded, deletionStarted } from "./slice";
import { queueWrite } from "./thunks";

/** Outlasts the toast that offers the undo. */
export const UNDO_TIMEOUT_MS = 8_000;

const commitDeletion =
  (deletion: CalendarWrite): AppThunk<void> =>
  (dispatch, getState) => {
    if (!selectUndoableDeletions(getState()).includes(deletion)) return;
    dispatch(queueWrite(deletion));
    dispatch(deletionEnded(deletion.item.id));
  };

export const registerWriteListeners: RegisterListeners = (startListening) => {
  startListening({
    actionCreator: deletionStarted,
    effect: async ({ payload }, { condition, dispatch }) => {
      // Timers pause in the background, where nobody can undo either.
      await condition((_action, state) => selectAppStatus(state) === "background", UNDO_TIMEOUT_MS);
      dispatch(commitDeletion(payload));
    }
  });

  // The process may have ended while a deletion could still be undone.
  startListening({
    actionCreator: signedIn,
    effect: (_action, { dispatch, getState }) =>
      selectUndoableDeletions(getState()).forEach((deletion) => dispatch(commitDeletion(deletion)))
  });

  startListening({
    actionCreator: attemptFailed,
    effect: ({ payload }, { dispatch, getState }) => {
      const entry = selectFailedEntries(getState()).find(({ id }) => id === payload.id);
      if (!entry) return;
      const message = `Your change to “${entry.payload.item.title}” wasn’t saved.`;
      dispatch(toastRequested({ message, tone: "error" }));
    }
  });
};
