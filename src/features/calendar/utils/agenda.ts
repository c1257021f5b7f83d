import { DateTime } from "luxon";
import { isInCalendar, type CalendarItem, type Todo } from "store/calendar/items";
import { addDays, formatDay, getDayOf, parseDay, type Day, type Month } from "./days";

type TimedItem = Exclude<CalendarItem, Todo>;
export type DotKind = "meeting" | "reminder" | "todo";
export type ItemsByDay = Map<Day, CalendarItem[]>;

export type Agenda = {
  /** On today only: to-dos from earlier days that are open, or were completed today. */
  overdueTodos: Todo[];
  dueTodos: Todo[];
  timedItems: TimedItem[];
  /** Open ones appear on today; a completed one stays on the day of its completion. */
  undatedTodos: Todo[];
};

const DOT_KINDS: DotKind[] = ["meeting", "reminder", "todo"];

export const getStartInstant = (item: TimedItem): string => {
  if (item.kind === "meeting") return item.starts_at;
  return item.kind === "reminder" ? item.remind_at : item.due_at;
};

const getDaysOf = (item: CalendarItem, firstDay: Day, lastDay: Day): Day[] => {
  if (item.kind === "todo") return item.due_date ? [item.due_date] : [];
  const startDay = getDayOf(getStartInstant(item));
  if (item.kind !== "meeting") return [startDay];
  // The end is exclusive: a meeting that ends at midnight does not occupy the next day.
  const endDay = formatDay(DateTime.fromMillis(Date.parse(item.ends_at) - 1));
  if (endDay === startDay) return [startDay];
  const days: Day[] = [];
  let day = startDay > firstDay ? startDay : firstDay;
  for (; day <= endDay && day <= lastDay; day = addDays(day, 1)) days.push(day);
  return days;
};

/** Indexes items by day, completely for every day that the grid of `month` can show. */
export const groupItemsByDay = (items: CalendarItem[], month: Month): ItemsByDay => {
  const monthStart = parseDay(`${month}-01`);
  const firstDay = formatDay(monthStart.minus({ days: 6 }));
  const lastDay = formatDay(monthStart.plus({ months: 1, days: 5 }));
  const itemsByDay: ItemsByDay = new Map();
  for (const item of items.filter(isInCalendar)) {
    for (const day of getDaysOf(item, firstDay, lastDay)) {
      const dayItems = itemsByDay.get(day) ?? [];
      dayItems.push(item);
      itemsByDay.set(day, dayItems);
    }
  }
  return itemsByDay;
};

export const getDotKinds = (dayItems: CalendarItem[]): DotKind[] =>
  DOT_KINDS.filter((dotKind) =>
    dayItems.some(({ kind }) => (kind === "follow_up" ? "reminder" : kind) === dotKind)
  );

// The order ignores `done`, so that a row stays under the finger that ticks it.
const compareTodos = (first: Todo, second: Todo): number =>
  Date.parse(first.due_date ?? "1970-01-01") - Date.parse(second.due_date ?? "1970-01-01") ||
  Date.parse(first.created_at) - Date.parse(second.created_at);

const compareTimedItems = (first: TimedItem, second: TimedItem): number =>
  Date.parse(getStartInstant(first)) - Date.parse(getStartInstant(second)) ||
  (first.id < second.id ? -1 : 1);

export const buildAgenda = (
  dayItems: CalendarItem[],
  todos: Todo[],
  { day, today }: { day: Day; today: Day }
): Agenda => {
  const startMs = parseDay(day).toMillis();
  const endMs = parseDay(addDays(day, 1)).toMillis();
  const isListedOnDay = ({ done_at }: Todo): boolean =>
    done_at ? Date.parse(done_at) >= startMs && Date.parse(done_at) < endMs : day === today;
  const isOverdue = ({ due_date }: Todo): boolean =>
    day === today && due_date !== null && due_date < today;
  return {
    overdueTodos: todos.filter((todo) => isOverdue(todo) && isListedOnDay(todo)).sort(compareTodos),
    dueTodos: dayItems.filter((item) => item.kind === "todo").sort(compareTodos),
    timedItems: dayItems.filter((item) => item.kind !== "todo").sort(compareTimedItems),
    undatedTodos: todos.filter((todo) => !todo.due_date && isListedOnDay(todo)).sort(compareTodos)
  };
};
