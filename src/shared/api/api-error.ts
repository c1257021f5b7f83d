import { isAxiosError } from "axios";

export type ErrorBody = {
  code: string;
  detail: string;
  /** The HTTP status, which socket errors carry too. Absent when no response arrived. */
  status?: number;
  field?: string | null;
  retry_after_seconds?: number | null;
};

/**
 * Every failed request rejects with this. Beside the server's codes, the app raises
 * `network_error`, `timeout`, `disconnected`, `session_ended`, `server_error` and `unknown_error`.
 */
export class ApiError extends Error {
  readonly code: string;
  readonly status: number | null;
  readonly field: string | null;
  readonly retryAfterSeconds: number | null;

  constructor(body: ErrorBody) {
    super(body.detail);
    this.name = "ApiError";
    this.code = body.code;
    this.status = body.status ?? null;
    this.field = body.field ?? null;
    this.retryAfterSeconds = body.retry_after_seconds ?? null;
  }
}

export const toApiError = (error: unknown): ApiError => {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error)) {
    return new ApiError({ code: "unknown_error", detail: String(error) });
  }
  if (!error.response) {
    const isTimeout = error.code === "ECONNABORTED" || error.code === "ETIMEDOUT";
    return new ApiError({ code: isTimeout ? "timeout" : "network_error", detail: error.message });
  }
  // A proxy's error page has no `code`.
  const { status, data, headers } = error.response;
  return new ApiError({
    code: data?.code ?? (status >= 500 ? "server_error" : "unknown_error"),
    detail: data?.detail ?? error.message,
    status,
    field: data?.field,
    retry_after_seconds: data?.retry_after_seconds ?? (Number(headers["retry-after"]) || null)
  });
};

export const getErrorCode = (error: unknown): string => toApiError(error).code;
