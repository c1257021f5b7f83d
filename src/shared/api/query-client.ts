import { QueryClient } from "@tanstack/react-query";
import { toApiError } from "./api-error";

const MAX_RETRY_COUNT = 2;

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        // Offline, a request fails and shows its error instead of loading until the network returns.
        networkMode: "always",
        refetchOnReconnect: true,
        retry: (retryCount, error) =>
          retryCount < MAX_RETRY_COUNT && (toApiError(error).status ?? 0) >= 500
      },
      mutations: { networkMode: "always" }
    }
  });
