import axios, { isAxiosError, type AxiosInstance } from "axios";
import { createEmitter } from "shared/utils/emitter";
import { ApiError, toApiError } from "./api-error";
import { refreshTokens, type SignInResponse } from "./generated";
import { createClient, type Client } from "./generated/client";
import { REQUEST_TIMEOUT_MS } from "./timeouts";

/** The fraction of an access token's lifetime after which it is replaced. */
const RENEWAL_RATIO = 0.8;

export type Credentials = {
  accountId: string;
  accessToken: string;
  refreshToken: string;
  /** On the phone's clock, which may differ from the server's. */
  renewAtMs: number;
};

export const toCredentials = (response: SignInResponse): Credentials => ({
  accountId: response.profile.id,
  accessToken: response.access_token,
  refreshToken: response.refresh_token,
  renewAtMs: Date.now() + response.expires_in_seconds * 1_000 * RENEWAL_RATIO
});

type ApiOptions = {
  baseUrl: string;
  /** Awaited before a rotated token is used: once it is, the server refuses its predecessor. */
  onRefresh(credentials: Credentials): Promise<void>;
  /** The server answered the refresh with 401. */
  onRevoke(error: ApiError): void;
  /** Replaces axios's transport. */
  adapter?: AxiosInstance["defaults"]["adapter"];
};

export type Api = {
  baseUrl: string;
  /** Pass this as `client` to the generated functions. */
  client: Client;
  getCredentials(): Credentials | null;
  /** Starts or ends a session. Requests of the previous one reject with `session_ended`. */
  setCredentials(credentials: Credentials | null): void;
  subscribeToCredentials(listener: () => void): () => void;
  /** Concurrent calls share one request. */
  refreshCredentials(): Promise<Credentials>;
};

type Session = { credentials: Credentials; refresh?: Promise<Credentials> };

declare module "axios" {
  interface AxiosRequestConfig {
    /** Identifies the session that sent the request. A symbol survives axios's config copies. */
    sessionKey?: symbol;
    isRetry?: boolean;
  }
}

const createSessionEndedError = () =>
  new ApiError({ code: "session_ended", detail: "the session that sent the request has ended" });

export const createApi = ({ baseUrl, onRefresh, onRevoke, adapter }: ApiOptions): Api => {
  const credentialChanges = createEmitter();
  let session: Session | null = null;
  let sessionKey = Symbol("session");

  const instance = axios.create({ timeout: REQUEST_TIMEOUT_MS, adapter });
  const client = createClient({
    axios: instance,
    baseURL: baseUrl,
    throwOnError: true,
    auth: () => session?.credentials.accessToken
  });

  const rotateTokens = async (current: Session): Promise<Credentials> => {
    try {
      const { data } = await refreshTokens({
        client,
        body: { refresh_token: current.credentials.refreshToken }
      });
      const credentials = toCredentials(data);
      if (session !== current) throw createSessionEndedError();
      await onRefresh(credentials);
      current.credentials = credentials;
      credentialChanges.emit();
      return credentials;
    } catch (error) {
      if (session !== current) throw createSessionEndedError();
      if (!(error instanceof ApiError) || error.status !== 401) throw error;
      onRevoke(error);
      throw createSessionEndedError();
    } finally {
      current.refresh = undefined;
    }
  };

  const refreshCredentials = async (): Promise<Credentials> => {
    if (!session) throw createSessionEndedError();
    session.refresh ??= rotateTokens(session);
    return session.refresh;
  };

  instance.interceptors.request.use((config) => ({ ...config, sessionKey }), null, {
    synchronous: true
  });
  instance.interceptors.response.use(
    (response) => {
      // A late response must not reach the store of the next account.
      if (response.config.sessionKey !== sessionKey) throw createSessionEndedError();
      return response;
    },
    async (error: unknown) => {
      if (!isAxiosError(error) || !error.config) throw toApiError(error);
      const { config } = error;
      if (config.sessionKey !== sessionKey) throw createSessionEndedError();
      const authorization = config.headers.get("Authorization");
      if (error.response?.status !== 401 || !authorization || config.isRetry || !session) {
        throw toApiError(error);
      }
      const isCurrentToken = authorization === `Bearer ${session.credentials.accessToken}`;
      const { accessToken } = isCurrentToken ? await refreshCredentials() : session.credentials;
      config.headers.set("Authorization", `Bearer ${accessToken}`);
      return instance.request({ ...config, isRetry: true });
    }
  );

  return {
    baseUrl,
    client,
    getCredentials: () => session?.credentials ?? null,
    setCredentials: (credentials) => {
      session = credentials && { credentials };
      sessionKey = Symbol("session");
      credentialChanges.emit();
    },
    subscribeToCredentials: credentialChanges.subscribe,
    refreshCredentials
  };
};
