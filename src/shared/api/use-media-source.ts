import type { ImageSource } from "expo-image";
import { useMemo, useSyncExternalStore } from "react";
import { useApi } from "./api-context";

const URI_SCHEME = /^[a-z][a-z0-9+.-]*:/i;

/**
 * Returns an expo-image source for a stored image's path, which only signed-in users may fetch.
 * A local URI, such as a photo that was just picked, passes through without the token.
 */
export const useMediaSource = (path: string | null | undefined): ImageSource | undefined => {
  const api = useApi();
  const accessToken = useSyncExternalStore(
    api.subscribeToCredentials,
    () => api.getCredentials()?.accessToken
  );

  return useMemo(() => {
    if (!path) return undefined;
    if (URI_SCHEME.test(path)) return { uri: path };
    if (!accessToken) return undefined;
    return {
      uri: `${api.baseUrl}/media/${path}`,
      headers: { Authorization: `Bearer ${accessToken}` },
      cacheKey: path
    };
  }, [api, path, accessToken]);
};
