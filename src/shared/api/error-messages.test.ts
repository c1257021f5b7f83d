import { AxiosError } from "axios";
import { ApiError } from "./api-error";
import { getErrorMessage } from "./error-messages";

it("reports a network error as an unreachable server", () => {
  const error = new AxiosError("Network Error", AxiosError.ERR_NETWORK);

  expect(getErrorMessage(error)).toMatch(/^Can.t reach server/);
});

it("prefers the caller's message for a code", () => {
  const error = new ApiError({ code: "not_found", detail: "conversation does not exist" });

  expect(getErrorMessage(error, { not_found: "No such group." })).toBe("No such group.");
});

it("never shows the detail of an unknown code", () => {
  const error = new ApiError({ code: "new_code", detail: "technical detail" });

  expect(getErrorMessage(error)).toBe("Something went wrong. Please try again.");
});
