import { screen } from "@testing-library/react-native";
import { selectOwnProfile } from "store/session/selectors";
import { failWith } from "testing/fake-http";
import { fillField, pressButton } from "testing/interactions";
import { createPageProps } from "testing/page-props";
import { renderWithProviders } from "testing/render";
import { createTestStore, OWN_PROFILE, signInAs } from "testing/store";
import { ChangePasswordPage } from "./ChangePasswordPage";

const renderPage = async ({ hasPassword }: { hasPassword: boolean }) => {
  const context = await createTestStore({ isSignedIn: false });
  await signInAs(context.store, { ...OWN_PROFILE, has_password: hasPassword });
  return renderWithProviders(<ChangePasswordPage {...createPageProps("ChangePassword")} />, {
    context
  });
};

it("sets a first password without asking for a current one", async () => {
  const { http, store } = await renderPage({ hasPassword: false });
  http.on("PUT /account/password", () => ({ ...OWN_PROFILE, has_password: true }));
  await fillField("New password", "correct horse");
  await pressButton("Save password");
  expect(selectOwnProfile(store.getState())?.has_password).toBe(true);
});

it("refuses a short password", async () => {
  await renderPage({ hasPassword: false });
  await fillField("New password", "1234567");
  await pressButton("Save password");
  expect(screen.getByRole("alert")).toHaveTextContent("Use at least 8 characters.");
});

it("shows a wrong current password inline", async () => {
  const { http } = await renderPage({ hasPassword: true });
  http.on("PUT /account/password", failWith(403, "wrong_password"));
  await fillField("Current password", "not this one");
  await fillField("New password", "correct horse");
  await pressButton("Save password");
  expect(screen.getByRole("alert")).toHaveTextContent("That isn’t your current password.");
});
