import type { CalendarItem } from "store/calendar/items";
import type { Agenda } from "./agenda";

export type AgendaRow = CalendarItem | { kind: "heading"; id: string; title: string };

export const createAgendaRows = (agenda: Agenda): AgendaRow[] => {
  const { overdueTodos, dueTodos, timedItems, undatedTodos } = agenda;
  const undatedHeading: AgendaRow[] =
    undatedTodos.length > 0 ? [{ kind: "heading", id: "undated", title: "No date" }] : [];
  return [...overdueTodos, ...dueTodos, ...timedItems, ...undatedHeading, ...undatedTodos];
};
