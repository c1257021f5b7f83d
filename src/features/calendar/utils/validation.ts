import { object, string, type AnyObjectSchema, type StringSchema } from "yup";
import { createTextSchema } from "shared/utils/validation";

// The server enforces the same limits in kithline/calendar/schemas.py.
export const MAX_TITLE_LENGTH = 100;
export const MAX_LOCATION_LENGTH = 200;
export const MAX_NOTES_LENGTH = 4000;
const MIN_YEAR = 1971;
const MAX_YEAR = 2199;

const PAST_TIME_MESSAGE = "That time has passed. Choose a later one.";

const title = createTextSchema({ maxLength: MAX_TITLE_LENGTH, requiredMessage: "Enter a title." });

const date: StringSchema<string | null | undefined> = string()
  .nullable()
  .test("year", `Choose a date between ${MIN_YEAR} and ${MAX_YEAR}.`, (value) => {
    const year = Number.parseInt(value ?? String(MIN_YEAR), 10);
    return year >= MIN_YEAR && year <= MAX_YEAR;
  });

export const meetingSchema = object({
  title,
  location: createTextSchema({ maxLength: MAX_LOCATION_LENGTH }),
  notes: createTextSchema({ maxLength: MAX_NOTES_LENGTH }),
  starts_at: date,
  ends_at: date.test(
    "order",
    "The meeting must end after it starts.",
    (endsAt, { parent }) => Date.parse(endsAt ?? "") > Date.parse(parent.starts_at)
  )
});

export const todoSchema = object({ title, due_date: date });

/** `storedTime` stays valid once it has passed, so that an old reminder can be renamed. */
export const createFutureTimeSchema = (storedTime?: string): typeof date =>
  date.test(
    "future",
    PAST_TIME_MESSAGE,
    (time) => time === storedTime || Date.parse(time ?? "") > Date.now()
  );

export const createReminderSchema = (storedTime?: string): AnyObjectSchema =>
  object({ title, remind_at: createFutureTimeSchema(storedTime) });
