import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { useApiClient } from "shared/api";
import { getCachedItems } from "store/calendar/cache";
import { applyWrites } from "store/calendar/calendar-write";
import { filterByKind, type CalendarItemKind, type ItemOfKind } from "store/calendar/items";
import { createItemQuery } from "store/calendar/queries";
import { selectUnsentWrites } from "store/calendar/selectors";
import { useAppSelector } from "store/hooks";

type ItemResult<Item> = {
  item: Item | undefined;
  /** Says why `item` is undefined. */
  status: "loading" | "error" | "not_found";
  refetch: () => unknown;
};

export const useCalendarItem = <Kind extends CalendarItemKind>(
  kind: Kind,
  id: string
): ItemResult<ItemOfKind<Kind>> => {
  const queryClient = useQueryClient();
  const { data, isError, refetch } = useQuery({
    ...createItemQuery(useApiClient(), kind, id),
    initialData: () => getCachedItems(queryClient).find((item) => item.id === id),
    initialDataUpdatedAt: 0
  });
  const writes = useAppSelector(selectUnsentWrites);
  const item = useMemo(
    () =>
      filterByKind(applyWrites(data ? [data] : [], writes), kind).find((item) => item.id === id),
    [data, writes, kind, id]
  );
  const missingStatus = isError ? "error" : "loading";
  return { item, status: data === undefined ? missingStatus : "not_found", refetch };
};
