import { screen } from "@testing-library/react-native";
import type { PageProps } from "core/navigation/routes";
import { checkPin } from "store/app-lock/thunks";
import { selectIsLockEnabled } from "store/settings/selectors";
import { createLockedContext, TEST_PIN } from "testing/app-lock";
import { enterPin, pressButton } from "testing/interactions";
import { createPageProps } from "testing/page-props";
import { renderWithProviders } from "testing/render";
import { PinSetupPage } from "./PinSetupPage";

const renderPage = async (mode: PageProps<"PinSetup">["route"]["params"]["mode"]) =>
  renderWithProviders(<PinSetupPage {...createPageProps("PinSetup", { mode })} />, {
    context: mode === "enable" ? undefined : await createLockedContext()
  });

const choosePin = async (pin: string, repeatedPin = pin) => {
  await enterPin(pin);
  await pressButton("Continue");
  await enterPin(repeatedPin);
};

it("turns the lock on once the PIN is confirmed", async () => {
  const { store } = await renderPage("enable");
  await choosePin("13579");
  expect(selectIsLockEnabled(store.getState())).toBe(true);
});

it("needs at least four digits", async () => {
  await renderPage("enable");
  await enterPin("123");
  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

it("takes at most six digits", async () => {
  await renderPage("enable");
  await enterPin("1234567");
  expect(screen.getByLabelText("6 digits entered")).toBeOnTheScreen();
});

it("starts over when the confirmation differs", async () => {
  const { store } = await renderPage("enable");
  await choosePin("1234", "1235");
  expect(screen.getByRole("alert")).toHaveTextContent(/didn’t match/);
  expect(selectIsLockEnabled(store.getState())).toBe(false);
});

it.each([
  ["1111", true],
  [TEST_PIN, false]
])("after a request to turn it off with PIN %s, leaves isLockEnabled %s", async (pin, expected) => {
  const { store } = await renderPage("disable");
  await enterPin(pin);
  expect(selectIsLockEnabled(store.getState())).toBe(expected);
});

it("replaces the PIN after the current one", async () => {
  const { store } = await renderPage("change");
  await enterPin(TEST_PIN);
  await choosePin("975310");
  expect((await store.dispatch(checkPin("975310"))).isCorrect).toBe(true);
});
