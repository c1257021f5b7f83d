import { string } from "yup";
import { countCodePoints } from "shared/utils/text";
import { createTextSchema } from "shared/utils/validation";

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
export const MAX_NAME_LENGTH = 40;

export const INVALID_EMAIL_MESSAGE = "Enter a valid email address.";
export const PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters.`;

// yup's `email()` refuses internationalized addresses, which the server accepts.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export const emailSchema = string()
  .trim()
  .required("Enter your email.")
  .matches(EMAIL_PATTERN, { message: INVALID_EMAIL_MESSAGE, excludeEmptyString: true });

export const newPasswordSchema = string()
  .test(
    "min-length",
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    (password = "") => countCodePoints(password) >= MIN_PASSWORD_LENGTH
  )
  .test(
    "max-length",
    `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`,
    (password = "") => countCodePoints(password) <= MAX_PASSWORD_LENGTH
  );

export const nameSchema = createTextSchema({
  maxLength: MAX_NAME_LENGTH,
  requiredMessage: "Enter your name."
});
