import type { ApiError } from "shared/api";

const BASE_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * - `interrupted`: the attempt does not count, because the phone was offline or throttled.
 * - `transient`: the attempt counts as one of the entry's three.
 * - `permanent`: the server refused the entry, and would refuse it again.
 */
export type FailureKind = "interrupted" | "transient" | "permanent";

export const classifyFailure = (error: ApiError, isConnected: boolean): FailureKind => {
  const { code, status } = error;
  if (code === "disconnected" || code === "session_ended" || status === 429) return "interrupted";
  if (status === null) {
    return code === "network_error" && !isConnected ? "interrupted" : "transient";
  }
  return status >= 500 || status === 401 ? "transient" : "permanent";
};

export const getRetryDelayMs = (error: ApiError, failureCount: number): number =>
  Math.min(
    error.retryAfterSeconds
      ? error.retryAfterSeconds * 1_000
      : BASE_RETRY_DELAY_MS * 3 ** failureCount,
    MAX_RETRY_DELAY_MS
  );
