import type { ResponseStatus } from "shared/api/generated";
import type { CalendarItem, Meeting } from "./items";

/**
 * One change that waits in the outbox. `item` is the item as the user last saw it, with the change
 * applied. `savedAt` lets the server judge a reminder's time as of the save, not of the delivery.
 */
export type CalendarWrite = { savedAt: string } & (
  | { operation: "create" | "delete"; item: CalendarItem }
  | { operation: "update" | "markFired"; item: CalendarItem; changedFields: string[] }
  | { operation: "respond"; item: Meeting & { response: ResponseStatus }; changedFields: string[] }
);

export const getChangedFields = <Item extends CalendarItem>(before: Item, after: Item): string[] =>
  (Object.keys(after) as (keyof Item & string)[]).filter((field) => before[field] !== after[field]);

export const pickFields = <Item extends CalendarItem>(
  item: Item,
  fields: string[]
): Partial<Item> =>
  Object.fromEntries(
    Object.entries(item).filter(([field]) => fields.includes(field))
  ) as Partial<Item>;

/** Returns the items as they will be once the server has accepted `writes`. */
export const applyWrites = (items: CalendarItem[], writes: CalendarWrite[]): CalendarItem[] => {
  if (writes.length === 0) return items;
  const itemsById = new Map(items.map((item) => [item.id, item]));
  for (const write of writes) {
    const { id } = write.item;
    const stored = itemsById.get(id);
    if (write.operation === "delete") {
      itemsById.delete(id);
    } else if (stored && "changedFields" in write) {
      const changes = pickFields(write.item, write.changedFields);
      itemsById.set(id, { ...stored, ...changes } as CalendarItem);
    } else {
      itemsById.set(id, write.item);
    }
  }
  return [...itemsById.values()];
};
