import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useApiClient } from "shared/api";
import { applyWrites } from "store/calendar/calendar-write";
import { mergeItems, type CalendarItem } from "store/calendar/items";
import { createMonthQuery, createPendingQuery } from "store/calendar/queries";
import { selectUnsentWrites } from "store/calendar/selectors";
import { useAppSelector } from "store/hooks";
import type { Month } from "../utils/days";

export type MonthItems = {
  items: CalendarItem[];
  /** "error" means that the month was never fetched, so `items` may lack some of it. */
  status: "loading" | "error" | "ready";
  refetch: () => unknown;
};

/** Returns what is still to come, including the changes that have not been sent. */
export const usePendingItems = (): CalendarItem[] => {
  const { data } = useQuery(createPendingQuery(useApiClient()));
  const writes = useAppSelector(selectUnsentWrites);
  return useMemo(() => applyWrites(data ?? [], writes), [data, writes]);
};

/** Returns the items of `month` and the pending ones, including the changes not yet sent. */
export const useMonthItems = (month: Month): MonthItems => {
  const client = useApiClient();
  const { data: pendingItems } = useQuery(createPendingQuery(client));
  const { data: monthItems, isError, refetch } = useQuery(createMonthQuery(client, month));
  const writes = useAppSelector(selectUnsentWrites);
  const items = useMemo(
    // Every refresh fetches the pending items, so their copy is never the older one.
    () => applyWrites(mergeItems(monthItems ?? [], pendingItems ?? []), writes),
    [monthItems, pendingItems, writes]
  );
  const missingStatus = isError ? "error" : "loading";
  return { items, status: monthItems ? "ready" : missingStatus, refetch };
};
