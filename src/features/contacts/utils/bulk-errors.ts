import { DateTime } from "luxon";
import { getErrorMessage, toApiError } from "shared/api";
import { MAX_BULK_RECIPIENTS } from "./bulk-audience";

export const getRecipientCountError = (recipientCount: number): string | null => {
  if (recipientCount === 0) return "No one you chose can get a message on Kithline yet.";
  const excessCount = recipientCount - MAX_BULK_RECIPIENTS;
  return excessCount > 0
    ? `A bulk message can go to ${MAX_BULK_RECIPIENTS} people at most. Remove ${excessCount} to send it.`
    : null;
};

export const getSendErrorMessage = (
  error: unknown,
  formatTime: (time: DateTime) => string
): string => {
  const { code, retryAfterSeconds } = toApiError(error);
  if (code === "rate_limited" && retryAfterSeconds !== null) {
    // Rounded up, so that the limit has passed by the minute that is shown.
    const retryAt = DateTime.now().plus({ seconds: retryAfterSeconds + 59 });
    return `You can send 5 bulk messages an hour. Try again at ${formatTime(retryAt)}.`;
  }
  return getErrorMessage(error, { no_recipients: "These accounts no longer exist." });
};
