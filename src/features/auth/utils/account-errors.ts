import { getErrorMessage, toApiError } from "shared/api";
import type { FormError } from "shared/hooks/use-request-form";
import { formatCount } from "shared/utils/text";
import { INVALID_EMAIL_MESSAGE } from "./validation";

export const INVALID_PHONE_MESSAGE =
  "Enter a full phone number, with + and the country code if it’s from abroad.";

const PHOTO_TOO_LARGE_MESSAGE = "That photo is too large. Try another one.";

const MESSAGES = {
  invalid_code: "That code is wrong or has expired. Check it, or send a new one.",
  email_taken: "This email already has an account.",
  account_not_found: "No account uses this email yet.",
  invalid_image: "That photo couldn’t be used. Try another one.",
  image_too_large: PHOTO_TOO_LARGE_MESSAGE,
  body_too_large: PHOTO_TOO_LARGE_MESSAGE
};

/** Keyed by the error's code or, for `invalid_input`, by the field that the server names. */
const FIELD_ERRORS: Record<string, FormError> = {
  invalid_credentials: { field: "password", message: "Wrong email or password." },
  wrong_password: { field: "currentPassword", message: "That isn’t your current password." },
  phone_taken: { field: "phone", message: "This number belongs to another Kithline account." },
  invalid_phone: { field: "phone", message: INVALID_PHONE_MESSAGE },
  email: { field: "email", message: INVALID_EMAIL_MESSAGE },
  display_name: { field: "name", message: "Use letters, numbers or emoji in your name." }
};

const formatRetryDelay = (seconds: number) =>
  seconds < 60
    ? formatCount(Math.ceil(seconds), "second")
    : formatCount(Math.ceil(seconds / 60), "minute");

export const describeAccountError = (error: unknown): FormError => {
  const { code, field, retryAfterSeconds } = toApiError(error);
  if (code === "rate_limited" && retryAfterSeconds) {
    return { message: `Too many attempts. Try again in ${formatRetryDelay(retryAfterSeconds)}.` };
  }
  const key = code === "invalid_input" && field ? field : code;
  return FIELD_ERRORS[key] ?? { message: getErrorMessage(error, MESSAGES) };
};
