import { toApiError } from "./api-error";

export type ErrorMessages = Readonly<Record<string, string>>;

const UNREACHABLE = "Can't reach server. Check your connection and try again.";
const FALLBACK = "Something went wrong. Please try again.";

const COMMON_MESSAGES: ErrorMessages = {
  network_error: UNREACHABLE,
  timeout: UNREACHABLE,
  disconnected: UNREACHABLE,
  session_ended: "You’ve been signed out. Sign in again to continue.",
  rate_limited: "Too many attempts. Wait a moment and try again.",
  not_found: "This is no longer available."
};

export const getMessageForCode = (code: string, messages: ErrorMessages = {}): string =>
  messages[code] ?? COMMON_MESSAGES[code] ?? FALLBACK;

/** Returns the user's words for a failure. `messages` adds or overrides a feature's own codes. */
export const getErrorMessage = (error: unknown, messages?: ErrorMessages): string =>
  getMessageForCode(toApiError(error).code, messages);
