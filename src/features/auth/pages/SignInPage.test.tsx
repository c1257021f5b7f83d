import { screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { selectSessionStatus } from "store/session/selectors";
import { failWith } from "testing/fake-http";
import { fillField, pressButton } from "testing/interactions";
import { createPageProps } from "testing/page-props";
import { renderWithProviders } from "testing/render";
import { createSignInResponse, createTestStore } from "testing/store";
import { SignInPage } from "./SignInPage";

const renderPage = async () =>
  renderWithProviders(<SignInPage {...createPageProps("SignIn")} />, {
    context: await createTestStore({ isSignedIn: false }),
    routeNames: ["CodeEntry"]
  });

const submitCredentials = async (email = "ana@example.com", password = "correct horse") => {
  await fillField("Email", email);
  await fillField("Password", password);
  await pressButton("Sign in");
};

it("starts a session", async () => {
  const { http, store } = await renderPage();
  http.on("POST /auth/login", () => createSignInResponse());
  await submitCredentials();
  expect(selectSessionStatus(store.getState())).toBe("signedIn");
});

it("trims the email but not the password", async () => {
  const { http } = await renderPage();
  await submitCredentials(" ana@example.com ", " spaced out ");
  expect(http.getRequests("POST /auth/login")[0]?.body).toEqual({
    email: "ana@example.com",
    password: " spaced out "
  });
});

it("refuses a malformed email without a request", async () => {
  const { http } = await renderPage();
  await submitCredentials("ana@example");
  expect(screen.getByRole("alert")).toHaveTextContent("Enter a valid email address.");
  expect(http.getRequests("POST /auth/login")).toEqual([]);
});

it("shows wrong credentials inline", async () => {
  const { http } = await renderPage();
  http.on("POST /auth/login", failWith(400, "invalid_credentials"));
  await submitCredentials();
  expect(screen.getByRole("alert")).toHaveTextContent("Wrong email or password.");
});

it("dismisses the keyboard on submit", async () => {
  await renderPage();
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  await submitCredentials("ana@example");

  expect(dismissKeyboard).toHaveBeenCalled();
});

it("keeps the form when the server is unreachable", async () => {
  await renderPage();
  await submitCredentials();
  expect(screen.getByRole("alert")).toHaveTextContent(/^Can.t reach server/);
  expect(screen.getByLabelText("Password")).toHaveDisplayValue("correct horse");
});

it("sends a code without a password", async () => {
  const { http, navigation } = await renderPage();
  http.on("POST /auth/code/request", () => ({}));
  await fillField("Email", "ana@example.com");
  await pressButton("Send code instead");
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: "CodeEntry",
    params: { purpose: "signIn", email: "ana@example.com" }
  });
});

it("asks only for the email when a code is requested without one", async () => {
  await renderPage();
  await pressButton("Send code instead");
  expect(screen.getByRole("alert")).toHaveTextContent("Enter your email.");
});
