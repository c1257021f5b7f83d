import { useInfiniteQuery } from "@tanstack/react-query";
import { useDebounce } from "ahooks";
import { useMemo } from "react";
import { useApiClient } from "shared/api";
import { searchMessages, type SearchResult } from "shared/api/generated";
import { useAppDispatch } from "store/hooks";
import { profilesReceived } from "store/profiles/slice";

const DEBOUNCE_MS = 250;

export type MessageSearch = {
  /** Newest first. Empty while a new query is loading. */
  results: SearchResult[];
  isLoading: boolean;
  error: unknown;
  hasMore: boolean;
  loadMore: () => void;
  retry: () => void;
};

/** Searches the messages of one conversation, or of all of them. */
export const useMessageSearch = (options: {
  query: string;
  conversationId?: string;
}): MessageSearch => {
  const client = useApiClient();
  const dispatch = useAppDispatch();
  const query = options.query.trim();
  const debouncedQuery = useDebounce(query, { wait: DEBOUNCE_MS });

  const search = useInfiniteQuery({
    queryKey: ["message-search", options.conversationId, query],
    enabled: query !== "" && query === debouncedQuery,
    // A cached result could show a message that has since been deleted.
    gcTime: 0,
    initialPageParam: undefined as string | undefined,
    queryFn: async ({ pageParam: cursor, signal }) => {
      const { data } = await searchMessages({
        client,
        signal,
        query: { q: query, conversation_id: options.conversationId, cursor }
      });
      dispatch(profilesReceived(data.profiles));
      return data;
    },
    getNextPageParam: (page) => page.next_cursor
  });

  const pages = search.data?.pages;
  return {
    results: useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]),
    isLoading: query !== "" && search.isPending,
    error: search.error,
    hasMore: search.hasNextPage,
    loadMore: () => {
      if (search.hasNextPage) void search.fetchNextPage({ cancelRefetch: false });
    },
    retry: () => void search.refetch()
  };
};
