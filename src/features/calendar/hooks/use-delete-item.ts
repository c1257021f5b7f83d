import { useDrawer } from "core/drawer";
import { showToast } from "shared/utils/toast";
import type { CalendarItem } from "store/calendar/items";
import { deletionStarted } from "store/calendar/slice";
import { createDeletion, queueWrite, undoDeletion } from "store/calendar/thunks";
import { useAppDispatch } from "store/hooks";
import { KIND_NAMES } from "../utils/labels";

const isSharedMeeting = (item: CalendarItem): boolean => item.kind === "meeting" && item.shared;

export const getDeleteLabel = (item: CalendarItem): string =>
  isSharedMeeting(item) ? "Cancel meeting" : `Delete ${KIND_NAMES[item.kind].toLowerCase()}`;

/** Returns a function that resolves to whether the item was deleted. */
export const useDeleteItem = (): ((item: CalendarItem) => Promise<boolean>) => {
  const dispatch = useAppDispatch();
  const { confirm } = useDrawer();

  return async (item) => {
    if (!isSharedMeeting(item)) {
      dispatch(deletionStarted(createDeletion(item)));
      showToast(`${KIND_NAMES[item.kind]} deleted`, {
        action: { label: "Undo", onPress: () => dispatch(undoDeletion(item)) }
      });
      return true;
    }
    // Other people are told at once, so this asks first instead of offering an undo.
    const isConfirmed = await confirm({
      title: `Cancel “${item.title}”?`,
      message: "Everyone you invited will be told, and it will leave their calendars.",
      confirmLabel: "Cancel meeting",
      cancelLabel: "Keep meeting",
      isDestructive: true
    });
    if (isConfirmed) dispatch(queueWrite(createDeletion(item)));
    return isConfirmed;
  };
};
