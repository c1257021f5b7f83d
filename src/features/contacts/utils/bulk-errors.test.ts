import type { DateTime } from "luxon";
import { ApiError } from "shared/api/api-error";
import { getSendErrorMessage } from "./bulk-errors";

const formatTime = (time: DateTime) => time.toFormat("H:mm");

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-03-23T09:00:00") }));
afterEach(() => jest.useRealTimers());

it.each([
  [900, "9:15"],
  [901, "9:16"]
])("a rate limit that ends in %i seconds says to try again at %s", (seconds, expectedTime) => {
  const error = new ApiError({ code: "rate_limited", detail: "", retry_after_seconds: seconds });

  expect(getSendErrorMessage(error, formatTime)).toContain(`Try again at ${expectedTime}.`);
});
