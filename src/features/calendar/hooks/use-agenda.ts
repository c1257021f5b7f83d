import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useApiClient } from "shared/api";
import { useToday } from "shared/hooks/use-current-time";
import { filterByKind } from "store/calendar/items";
import { createMonthQuery } from "store/calendar/queries";
import { selectSelectedDay } from "store/calendar/selectors";
import { useAppSelector } from "store/hooks";
import { buildAgenda, groupItemsByDay, type ItemsByDay } from "../utils/agenda";
import { createAgendaRows, type AgendaRow } from "../utils/agenda-rows";
import { addMonths, formatDay, getMonthOf, type Day } from "../utils/days";
import { useMonthItems, type MonthItems } from "./use-calendar-items";

type DayAgenda = Omit<MonthItems, "items"> & {
  today: Day;
  day: Day;
  itemsByDay: ItemsByDay;
  rows: AgendaRow[];
};

export const useAgenda = (): DayAgenda => {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const today = formatDay(useToday());
  const day = useAppSelector(selectSelectedDay) ?? today;
  const month = getMonthOf(day);
  const { items, status, refetch } = useMonthItems(month);

  useEffect(() => {
    for (const offset of [-1, 1]) {
      void queryClient.prefetchQuery(createMonthQuery(client, addMonths(month, offset)));
    }
  }, [client, queryClient, month]);

  const itemsByDay = useMemo(() => groupItemsByDay(items, month), [items, month]);
  const rows = useMemo(() => {
    const todos = filterByKind(items, "todo");
    return createAgendaRows(buildAgenda(itemsByDay.get(day) ?? [], todos, { day, today }));
  }, [items, itemsByDay, day, today]);

  return { today, day, itemsByDay, rows, status, refetch };
};
