import type { AxiosAdapter } from "axios";
import type { SecureStorage } from "core/services/platform";
import { getErrorCode } from "shared/api";
import { createApi, type Credentials } from "shared/api/api";
import { logOut } from "shared/api/generated";

type RevocationOptions = { baseUrl: string; adapter?: AxiosAdapter; secureStorage: SecureStorage };

/**
 * A sign-out works offline, but the server pushes to the phone until it is notified. The ended
 * session's tokens are therefore kept, for this purpose only, until the server has revoked them.
 */
export type Revocations = {
  add(credentials: Credentials): Promise<void>;
  has(credentials: Credentials): Promise<boolean>;
  /** Never rejects: what could not be revoked stays for the next call. */
  flush(): Promise<void>;
};

export const createRevocations = (options: RevocationOptions): Revocations => {
  const { baseUrl, adapter, secureStorage } = options;
  let activeFlush: Promise<void> | undefined;

  const loadPending = async (): Promise<Credentials[]> =>
    JSON.parse((await secureStorage.getItem("pending-revocations").catch(() => null)) ?? "[]");
  const updatePending = async (change: (pending: Credentials[]) => Credentials[]) =>
    secureStorage.setItem("pending-revocations", JSON.stringify(change(await loadPending())));

  const revokeSession = async (credentials: Credentials): Promise<void> => {
    let { refreshToken } = credentials;
    const replaceCredentials = (replacements: Credentials[]) =>
      updatePending((pending) =>
        pending.flatMap((item) => (item.refreshToken === refreshToken ? replacements : item))
      );
    const api = createApi({
      baseUrl,
      adapter,
      onRevoke: () => {},
      onRefresh: async (rotated) => {
        await replaceCredentials([rotated]);
        refreshToken = rotated.refreshToken;
      }
    });
    api.setCredentials(credentials);
    try {
      await logOut({ client: api.client });
    } catch (error) {
      if (getErrorCode(error) !== "session_ended") throw error;
    }
    await replaceCredentials([]);
  };

  const revokeAll = async (): Promise<void> => {
    let credentials: Credentials | undefined;
    while ((credentials = (await loadPending())[0])) await revokeSession(credentials);
  };

  return {
    add: (credentials) =>
      updatePending((pending) => [
        ...pending.filter((item) => item.refreshToken !== credentials.refreshToken),
        credentials
      ]),
    has: async ({ refreshToken }) =>
      (await loadPending()).some((pending) => pending.refreshToken === refreshToken),
    flush: () =>
      (activeFlush ??= revokeAll()
        .catch(() => {})
        .finally(() => (activeFlush = undefined)))
  };
};
