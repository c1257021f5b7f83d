import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApiClient } from "shared/api";
import { listMessageReceipts } from "shared/api/generated";
import { useAppDispatch } from "store/hooks";
import { profilesReceived } from "store/profiles/slice";

// The server reports only when every member has read, so one member's receipt has no event.
const REFRESH_INTERVAL_MS = 5_000;

export type MemberReceipt = {
  userId: string;
  status: "read" | "delivered" | "sent";
  /** When the status was reached; null for "sent". */
  time: string | null;
};

export const useMessageReceipts = (messageId: string): UseQueryResult<MemberReceipt[]> => {
  const client = useApiClient();
  const dispatch = useAppDispatch();
  return useQuery({
    queryKey: ["message-receipts", messageId],
    refetchInterval: REFRESH_INTERVAL_MS,
    queryFn: async () => {
      const { data } = await listMessageReceipts({ client, path: { message_id: messageId } });
      dispatch(profilesReceived(data.items.map(({ profile }) => profile)));
      return data.items.map(({ profile, delivered_at, read_at }): MemberReceipt => ({
        userId: profile.id,
        status: read_at ? "read" : delivered_at ? "delivered" : "sent",
        time: read_at ?? delivered_at
      }));
    }
  });
};
