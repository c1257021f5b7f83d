import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { useApiClient } from "shared/api";
import { listBulkBatches, type BulkBatchPublic } from "shared/api/generated";

export const BULK_HISTORY_KEY = ["bulk-history"];

export const useBulkHistory = (): UseInfiniteQueryResult<BulkBatchPublic[]> => {
  const client = useApiClient();
  return useInfiniteQuery({
    queryKey: BULK_HISTORY_KEY,
    queryFn: async ({ pageParam: cursor }) =>
      (await listBulkBatches({ client, query: { cursor } })).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) => pages.flatMap((page) => page.items)
  });
};
