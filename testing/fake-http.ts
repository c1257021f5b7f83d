import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios";

export type FakeRequest = {
  /** For example `GET /conversations`. */
  route: string;
  query: Record<string, string>;
  body: unknown;
  authorization: string | undefined;
};

/** Throw this from a handler to answer with an error status. */
export class HttpFailure extends Error {
  constructor(
    readonly status: number,
    readonly code: string
  ) {
    super(`${status} ${code}`);
  }
}

type Handler = (request: FakeRequest) => unknown;

export const failWith = (status: number, code: string) => (): never => {
  throw new HttpFailure(status, code);
};

export const failWithNetworkError = (): never => {
  throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
};

const parseRequest = (config: InternalAxiosRequestConfig): FakeRequest => {
  const url = new URL(config.url ?? "");
  return {
    route: `${config.method?.toUpperCase()} ${url.pathname}`,
    query: Object.fromEntries(url.searchParams),
    body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
    authorization: config.headers.get("Authorization")?.toString()
  };
};

/** An axios transport that answers from handlers. A route without one is a network error. */
export const createFakeHttp = () => {
  const handlers = new Map<string, Handler>();
  const requests: FakeRequest[] = [];

  const adapter: AxiosAdapter = async (config) => {
    const request = parseRequest(config);
    requests.push(request);
    const response = { status: 200, statusText: "", headers: {}, config };
    try {
      const handler = handlers.get(request.route) ?? failWithNetworkError;
      return { ...response, data: await handler(request) };
    } catch (error) {
      if (error instanceof AxiosError) throw new AxiosError(error.message, error.code, config);
      if (!(error instanceof HttpFailure)) throw error;
      const data = { code: error.code, detail: error.message };
      const failure = { ...response, status: error.status, data };
      throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, null, failure);
    }
  };

  return {
    adapter,
    on: (route: string, handler: Handler) => void handlers.set(route, handler),
    getRequests: (route: string) => requests.filter((request) => request.route === route)
  };
};

export type FakeHttp = ReturnType<typeof createFakeHttp>;
