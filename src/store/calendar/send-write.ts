import { toApiError, type ApiClient } from "shared/api";
import * as api from "shared/api/generated";
import type { AppThunk } from "../types";
import { CALENDAR_QUERIES, cacheItem } from "./cache";
import { pickFields, type CalendarWrite } from "./calendar-write";
import type { CalendarItem } from "./items";
import { refreshRequested } from "./refresh-listeners";
import { discardFailedWrites } from "./thunks";

const createItem = (client: ApiClient, item: CalendarItem, saved_at: string) => {
  switch (item.kind) {
    case "meeting":
      return api.createMeeting({ client, body: item });
    case "reminder":
      return api.createReminder({ client, body: { ...item, saved_at } });
    case "todo":
      return api.createTodo({ client, body: { ...item, saved_at } });
    case "follow_up":
      return api.createFollowUp({ client, body: { ...item, saved_at } });
  }
};

const updateItem = (client: ApiClient, item: CalendarItem, fields: string[], saved_at: string) => {
  const { id } = item;
  switch (item.kind) {
    case "meeting":
      return api.updateMeeting({
        client,
        path: { meeting_id: id },
        body: pickFields(item, fields)
      });
    case "reminder": {
      const body = { ...pickFields(item, fields), saved_at };
      return api.updateReminder({ client, path: { reminder_id: id }, body });
    }
    case "todo": {
      const body = { ...pickFields(item, fields), saved_at };
      return api.updateTodo({ client, path: { todo_id: id }, body });
    }
    case "follow_up": {
      const body = { due_at: item.due_at, saved_at };
      return api.updateFollowUp({ client, path: { follow_up_id: id }, body });
    }
  }
};

const deleteItem = (client: ApiClient, { kind, id }: CalendarItem) => {
  switch (kind) {
    case "meeting":
      return api.deleteMeeting({ client, path: { meeting_id: id } });
    case "reminder":
      return api.deleteReminder({ client, path: { reminder_id: id } });
    case "todo":
      return api.deleteTodo({ client, path: { todo_id: id } });
    case "follow_up":
      return api.deleteFollowUp({ client, path: { follow_up_id: id } });
  }
};

/** Returns the item as the server now has it, or null if it was deleted. */
const requestWrite = async (
  client: ApiClient,
  write: CalendarWrite
): Promise<CalendarItem | null> => {
  switch (write.operation) {
    case "create":
      return (await createItem(client, write.item, write.savedAt)).data;
    case "update":
    case "markFired":
      return (await updateItem(client, write.item, write.changedFields, write.savedAt)).data;
    case "respond": {
      const { id, response, remind_minutes } = write.item;
      const body = { response, remind_minutes };
      return (await api.respondToMeeting({ client, path: { meeting_id: id }, body })).data;
    }
    case "delete":
      await deleteItem(client, write.item);
      return null;
  }
};

/** The outbox removes the entry when this resolves, and retries or fails it when this rejects. */
export const sendCalendarWrite =
  (write: CalendarWrite): AppThunk =>
  async (dispatch, _getState, { client, queryClient }) => {
    const item = await requestWrite(client, write).catch((error: unknown) => {
      // Only a create or an update holds something that the user typed and could lose.
      const hasUserInput = write.operation === "create" || write.operation === "update";
      if (hasUserInput || toApiError(error).status !== 404) throw error;
      return null;
    });
    // A read that began before the write would replace its result with older data.
    await queryClient.cancelQueries(CALENDAR_QUERIES);
    cacheItem(queryClient, write.item.id, item);
    if (!item) dispatch(discardFailedWrites(write.item.id));
    dispatch(refreshRequested());
  };
