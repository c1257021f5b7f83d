import type { CalendarItem } from "store/calendar/items";
import { createItem, updateItem } from "store/calendar/thunks";
import { useAppDispatch } from "store/hooks";
import { useAlertPermissionPrompt } from "./use-alert-permission-prompt";

const hasAlert = (item: CalendarItem): boolean =>
  item.kind === "meeting" ? item.remind_minutes !== null : item.kind !== "todo";

/** Returns a function that creates `item`, or updates it when `stored` is given. */
export const useSaveItem = (): (<Item extends CalendarItem>(item: Item, stored?: Item) => void) => {
  const dispatch = useAppDispatch();
  const promptForPermission = useAlertPermissionPrompt();
  return (item, stored) => {
    dispatch(stored ? updateItem(stored, item) : createItem(item));
    if (hasAlert(item)) promptForPermission();
  };
};
