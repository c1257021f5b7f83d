import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { QueryClient } from "@tanstack/react-query";
import { persistQueryClient } from "@tanstack/react-query-persist-client";
import type { KeyValueStorage } from "core/services/platform";

/** Increase this when the data of a persisted query changes shape. */
const QUERY_CACHE_VERSION = "1";
const WRITE_THROTTLE_MS = 500;

/** Restores the queries whose key starts with one of `rootKeys`, and then saves their changes. */
export const persistQueries = (
  queryClient: QueryClient,
  storage: KeyValueStorage,
  key: string,
  rootKeys: readonly string[]
): { restored: Promise<void>; stop: () => void } => {
  for (const rootKey of rootKeys) queryClient.setQueryDefaults([rootKey], { gcTime: Infinity });
  const [stop, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key, throttleTime: WRITE_THROTTLE_MS }),
    buster: QUERY_CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default drops a query whose latest refetch failed, as every refetch does offline.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.data !== undefined && rootKeys.some((rootKey) => rootKey === queryKey[0]),
      shouldDehydrateMutation: () => false
    }
  });
  return { restored, stop };
};
