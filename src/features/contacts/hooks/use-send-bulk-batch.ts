import { useQueryClient } from "@tanstack/react-query";
import { useRef } from "react";
import { v4 as createUuid } from "uuid";
import { useApiClient } from "shared/api";
import { sendBulkBatch } from "shared/api/generated";
import { bulkBatchSent } from "store/contacts/activity-slice";
import { useAppDispatch } from "store/hooks";
import type { BulkAudience } from "../utils/bulk-audience";
import { getBulkBatchKey } from "./use-bulk-batch";
import { BULK_HISTORY_KEY } from "./use-bulk-history";

/** Returns a function that resolves to the id of the batch, or rejects with an `ApiError`. */
export const useSendBulkBatch = (): ((audience: BulkAudience, body: string) => Promise<string>) => {
  const client = useApiClient();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  // A request that timed out may have been stored, so its retry must carry the same client_id.
  const clientIdsByContent = useRef(new Map<string, string>());

  return async ({ recipients, invitees }, body) => {
    const content = { recipient_ids: recipients.map(({ account }) => account.userId), body };
    const contentKey = JSON.stringify(content);
    const clientId = clientIdsByContent.current.get(contentKey) ?? createUuid();
    clientIdsByContent.current.set(contentKey, clientId);

    const { data } = await sendBulkBatch({ client, body: { client_id: clientId, ...content } });
    queryClient.setQueryData(getBulkBatchKey(data.id), data);
    void queryClient.invalidateQueries({ queryKey: BULK_HISTORY_KEY });
    dispatch(bulkBatchSent({ batchId: data.id, invitees }));
    return data.id;
  };
};
