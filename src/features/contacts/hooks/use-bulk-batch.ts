import { isAnyOf } from "@reduxjs/toolkit";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { useApiClient } from "shared/api";
import { getBulkBatch, type BulkBatchDetail } from "shared/api/generated";
import { isCatchUpAction } from "store/connection/slice";
import { receiptUpdated } from "store/conversations/actions";
import { useAppStore } from "store/hooks";
import { messageCreated } from "store/messages/actions";

/** Fifty recipients acknowledge within moments of each other; one request covers them all. */
const REFETCH_DELAY_MS = 200;

export const getBulkBatchKey = (batchId: string): string[] => ["bulk-batch", batchId];

const isStatusEvent = isAnyOf(receiptUpdated, messageCreated);

/** Fetches a batch, and again whenever one of its recipients receives, reads or replies. */
export const useBulkBatch = (batchId: string): UseQueryResult<BulkBatchDetail> => {
  const client = useApiClient();
  const store = useAppStore();
  const queryClient = useQueryClient();

  useEffect(() => {
    const queryKey = getBulkBatchKey(batchId);
    const isRecipientChat = (conversationId: string) =>
      queryClient
        .getQueryData<BulkBatchDetail>(queryKey)
        ?.recipients.some((recipient) => recipient.conversation_id === conversationId) ?? true;

    return store.startListening({
      predicate: (action) =>
        isCatchUpAction(action) ||
        (isStatusEvent(action) && isRecipientChat(action.payload.conversation_id)),
      effect: async (_action, { cancelActiveListeners, delay }) => {
        cancelActiveListeners();
        await delay(REFETCH_DELAY_MS);
        await queryClient.invalidateQueries({ queryKey });
      }
    });
  }, [store, queryClient, batchId]);

  return useQuery({
    queryKey: getBulkBatchKey(batchId),
    queryFn: async () => (await getBulkBatch({ client, path: { batch_id: batchId } })).data
  });
};
