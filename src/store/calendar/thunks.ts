import { v4 as createUuid } from "uuid";
import type { ResponseStatus } from "shared/api/generated";
import { entryQueued, entryRemoved, entryRetried } from "../outbox/slice";
import type { CalendarEntry } from "../outbox/types";
import type { AppThunk, RootState } from "../types";
import { getChangedFields, type CalendarWrite } from "./calendar-write";
import { isSourcedItem, type CalendarItem, type Meeting, type Todo } from "./items";
import { selectFailedEntries, selectUndoableDeletions } from "./selectors";
import { deletionEnded } from "./slice";

const getCurrentInstant = (): string => new Date().toISOString();

const findFailedEntries = (state: RootState, itemId: string): CalendarEntry[] =>
  selectFailedEntries(state).filter(({ payload }) => payload.item.id === itemId);

export const queueWrite =
  (payload: CalendarWrite): AppThunk<void> =>
  (dispatch) => {
    const queueKey = `calendar:${payload.item.id}`;
    dispatch(entryQueued({ id: createUuid(), queueKey, kind: "calendar", payload }));
  };

export const retryFailedWrites =
  (itemId: string): AppThunk<void> =>
  (dispatch, getState) =>
    findFailedEntries(getState(), itemId).forEach(({ id }) => dispatch(entryRetried(id)));

export const discardFailedWrites =
  (itemId: string): AppThunk<void> =>
  (dispatch, getState) =>
    findFailedEntries(getState(), itemId).forEach(({ id }) => dispatch(entryRemoved(id)));

export const createItem =
  (item: CalendarItem): AppThunk<void> =>
  (dispatch) =>
    dispatch(queueWrite({ operation: "create", item, savedAt: getCurrentInstant() }));

/** Replaces writes that failed with a 404: the item, or its source message, no longer exists. */
export const recreateItem =
  (itemId: string): AppThunk<void> =>
  (dispatch, getState) => {
    const item = findFailedEntries(getState(), itemId).at(-1)?.payload.item;
    if (!item || !isSourcedItem(item)) return;
    const source = { source_message_id: null, source_conversation_id: null, source_sequence: null };
    dispatch(discardFailedWrites(itemId));
    dispatch(createItem({ ...item, ...source }));
  };

/**
 * Sends only the fields that changed, so that edits from two phones merge. It also takes over the
 * item's failed writes, whose later retry would overwrite this edit.
 */
export const updateItem =
  <Item extends CalendarItem>(before: Item, item: Item): AppThunk<void> =>
  (dispatch, getState) => {
    const failedWrites = findFailedEntries(getState(), item.id).map(({ payload }) => payload);
    const failedFields = failedWrites.flatMap((write) =>
      write.operation === "update" ? write.changedFields : []
    );
    const changedFields = [...new Set([...failedFields, ...getChangedFields(before, item)])];
    dispatch(discardFailedWrites(item.id));
    // The failed create may have been stored after all, in which case its repeat changes nothing.
    const { savedAt } = failedWrites.find(({ operation }) => operation === "create") ?? {};
    if (savedAt) dispatch(queueWrite({ operation: "create", item, savedAt }));
    if (changedFields.length > 0) {
      dispatch(
        queueWrite({ operation: "update", item, changedFields, savedAt: getCurrentInstant() })
      );
    }
  };

export const setTodoDone = (todo: Todo, done: boolean): AppThunk<void> =>
  updateItem(todo, { ...todo, done, done_at: done ? getCurrentInstant() : null });

export const createDeletion = (item: CalendarItem): CalendarWrite => ({
  operation: "delete",
  item,
  savedAt: getCurrentInstant()
});

/** Entering the background commits a deletion while its Undo is on screen; this then recreates it. */
export const undoDeletion =
  (item: CalendarItem): AppThunk<void> =>
  (dispatch, getState) => {
    const deletions = selectUndoableDeletions(getState());
    const isUndoable = deletions.some((deletion) => deletion.item.id === item.id);
    if (isUndoable) dispatch(deletionEnded(item.id));
    else dispatch(createItem(item));
  };

export const respondToMeeting =
  (
    meeting: Meeting,
    answer: { response: ResponseStatus; remind_minutes: Meeting["remind_minutes"] }
  ): AppThunk<void> =>
  (dispatch) => {
    dispatch(discardFailedWrites(meeting.id));
    dispatch(
      queueWrite({
        operation: "respond",
        item: { ...meeting, ...answer },
        changedFields: Object.keys(answer),
        savedAt: getCurrentInstant()
      })
    );
  };
