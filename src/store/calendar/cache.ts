import type { Query, QueryClient, QueryFilters } from "@tanstack/react-query";
import { DateTime } from "luxon";
import { mergeItems, type CalendarItem } from "./items";
import { DETAIL_QUERY_KEY, LIST_QUERY_KEY, getItemQueryKey } from "./queries";

/** The persisted queries share one storage key, which Android limits to about 2 MB. */
export const MAX_CACHED_MONTHS = 6;

const LISTS: QueryFilters = { queryKey: [LIST_QUERY_KEY] };

export const CALENDAR_QUERIES: QueryFilters = {
  predicate: ({ queryKey }) => queryKey[0] === LIST_QUERY_KEY || queryKey[0] === DETAIL_QUERY_KEY
};

/** Returns the most recently fetched copy of each item in the cached lists. */
export const getCachedItems = (queryClient: QueryClient): CalendarItem[] =>
  mergeItems(
    ...queryClient
      .getQueryCache()
      .findAll(LISTS)
      .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
      .map(({ state }) => (state.data ?? []) as CalendarItem[])
  );

/** Stores the server's answer to a write, where null is a deletion. Screens filter lists by day. */
export const cacheItem = (
  queryClient: QueryClient,
  id: string,
  item: CalendarItem | null
): void => {
  queryClient.setQueryData(getItemQueryKey(id), item);
  queryClient.setQueriesData<CalendarItem[]>(
    LISTS,
    (items) =>
      items && (item ? mergeItems(items, [item]) : items.filter((other) => other.id !== id))
  );
};

/** Keeps the months nearest to the current one, and those on screen. */
export const pruneCachedMonths = (queryClient: QueryClient): void => {
  const getDistance = ({ queryKey }: Query): number =>
    Math.abs(DateTime.fromISO(String(queryKey[2])).diffNow().toMillis());
  const queryCache = queryClient.getQueryCache();
  queryCache
    .findAll({ queryKey: [LIST_QUERY_KEY, "month"] })
    .sort((first, second) => getDistance(first) - getDistance(second))
    .slice(MAX_CACHED_MONTHS)
    .filter((query) => query.getObserversCount() === 0)
    .forEach((query) => queryCache.remove(query));
};
