import { act, screen } from "@testing-library/react-native";
import type { CodeRequest } from "core/navigation/routes/auth";
import { selectSessionStatus } from "store/session/selectors";
import { failWith } from "testing/fake-http";
import { fillField, pressButton } from "testing/interactions";
import { createPageProps } from "testing/page-props";
import { renderWithProviders } from "testing/render";
import { createSignInResponse, createTestStore } from "testing/store";
import { CodeEntryPage } from "./CodeEntryPage";

const email = "ana@example.com";
const password = "correct horse";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const renderPage = async (request: CodeRequest = { purpose: "signIn", email }) =>
  renderWithProviders(<CodeEntryPage {...createPageProps("CodeEntry", request)} />, {
    context: await createTestStore({ isSignedIn: false })
  });

const enterCode = async (code: string) => {
  await fillField("6-digit code", code);
  await advanceTime(0);
};

it.each(["123456", "123 456", "Your code is 123-456.", "١٢٣٤٥٦"])(
  "submits %j as 123456",
  async (text) => {
    const { http } = await renderPage();
    await enterCode(text);
    expect(http.getRequests("POST /auth/code/verify")[0]?.body).toEqual({ email, code: "123456" });
  }
);

it("clears a wrong code", async () => {
  const { http } = await renderPage();
  http.on("POST /auth/code/verify", failWith(400, "invalid_code"));
  await enterCode("000000");
  expect(screen.getByRole("alert")).toHaveTextContent(/wrong or has expired/);
  expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
});

it("keeps the code when the server is unreachable", async () => {
  await renderPage();
  await enterCode("123456");
  expect(screen.getByRole("alert")).toHaveTextContent(/^Can.t reach server/);
  expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("123456");
});

it("signs in with the same code when a sign-up finds an account", async () => {
  const { http, store } = await renderPage({ purpose: "signUp", email, password });
  http.on("POST /auth/signup", failWith(409, "email_taken"));
  http.on("POST /auth/code/verify", () => createSignInResponse());
  await enterCode("123456");
  await pressButton("Sign in to this account");
  expect(selectSessionStatus(store.getState())).toBe("signedIn");
});

it("signs up with the same code when a password reset finds no account", async () => {
  const { http } = await renderPage({ purpose: "resetPassword", email, password });
  http.on("POST /auth/password/reset", failWith(404, "account_not_found"));
  await enterCode("123456");
  await pressButton("Create an account");
  expect(http.getRequests("POST /auth/signup")[0]?.body).toEqual({
    email,
    password,
    code: "123456"
  });
});

it("offers a new code after 30 s", async () => {
  await renderPage();
  expect(screen.getByRole("button", { name: "Send a new code in 0:30" })).toBeDisabled();
  await advanceTime(30_000);
  expect(screen.getByRole("button", { name: "Send a new code" })).toBeEnabled();
});
