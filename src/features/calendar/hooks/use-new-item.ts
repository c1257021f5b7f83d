import { useState } from "react";
import type { Meeting, Reminder, Todo } from "store/calendar/items";
import { daySelected } from "store/calendar/selected-day-slice";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { selectAccountId } from "store/session/selectors";
import type { EditorProps } from "../components/editor/ItemForm";
import { getStartInstant } from "../utils/agenda";
import { getDayOf, type Day } from "../utils/days";

const getItemDay = (item: Meeting | Reminder | Todo): Day | null =>
  item.kind === "todo" ? item.due_date : getDayOf(getStartInstant(item));

/** Returns an editor's props. If it was opened on `calendarDay`, the tab follows the saved item. */
export const useNewItem = <Item extends Meeting | Reminder | Todo>(
  calendarDay: Day | undefined,
  createDraft: (ownerId: string) => Item
): EditorProps<Item> => {
  const dispatch = useAppDispatch();
  const accountId = useAppSelector(selectAccountId);
  const [initialItem] = useState(() => createDraft(accountId ?? ""));
  const onSaved = (item: Item) => {
    const itemDay = getItemDay(item);
    if (calendarDay && itemDay !== calendarDay) dispatch(daySelected(itemDay));
  };
  return { initialItem, isNew: true, onSaved };
};
