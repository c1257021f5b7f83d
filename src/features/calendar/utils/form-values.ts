import type { Meeting, Reminder, Todo } from "store/calendar/items";

type EditableItem = Meeting | Reminder | Todo;

/** A text field holds "" where the item has null. */
export const toFormValues = <Item extends EditableItem>(item: Item): Item =>
  item.kind === "meeting"
    ? { ...item, location: item.location ?? "", notes: item.notes ?? "" }
    : item;

/** Also derives the fields that the server would, so that the item is right while offline. */
export const toItem = <Item extends EditableItem>(values: Item, initial: EditableItem): Item => {
  const item = { ...values, title: values.title.trim() };
  if (item.kind === "meeting") {
    return { ...item, location: item.location?.trim() || null, notes: item.notes?.trim() || null };
  }
  if (item.kind === "todo") {
    return { ...item, done_at: item.done ? (item.done_at ?? new Date().toISOString()) : null };
  }
  const isMoved = initial.kind === "reminder" && initial.remind_at !== item.remind_at;
  return isMoved ? { ...item, fired: false } : item;
};
