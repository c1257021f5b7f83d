import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { useApiClient } from "shared/api";
import { listCallHistory, type CallHistoryEntry } from "shared/api/generated";
import { CALL_HISTORY_QUERY_KEY } from "store/calls/server-listeners";

export const useCallHistory = (
  isMissedOnly: boolean
): UseInfiniteQueryResult<CallHistoryEntry[]> => {
  const client = useApiClient();
  return useInfiniteQuery({
    queryKey: [CALL_HISTORY_QUERY_KEY, { isMissedOnly }],
    initialPageParam: null as string | null,
    queryFn: async ({ pageParam: cursor }) =>
      (await listCallHistory({ client, query: { missed: isMissedOnly, cursor } })).data,
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) => pages.flatMap((page) => page.items)
  });
};
