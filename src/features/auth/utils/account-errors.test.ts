import { ApiError } from "shared/api";
import { describeAccountError } from "./account-errors";

it.each([
  [12, "12 seconds"],
  [60, "1 minute"],
  [541, "10 minutes"]
])("formats a rate limit of %i s as %s", (seconds, expected) => {
  const error = new ApiError({ code: "rate_limited", detail: "", retry_after_seconds: seconds });
  expect(describeAccountError(error).message).toBe(`Too many attempts. Try again in ${expected}.`);
});

it("assigns invalid input to the form field that the server names", () => {
  const error = new ApiError({ code: "invalid_input", detail: "", field: "display_name" });
  expect(describeAccountError(error).field).toBe("name");
});
