import { screen } from "@testing-library/react-native";
import { failWith } from "testing/fake-http";
import { fillField, pressButton } from "testing/interactions";
import { renderWithProviders } from "testing/render";
import { createTestStore, OWN_PROFILE, signInAs } from "testing/store";
import { ProfileSetupPage } from "./ProfileSetupPage";

const renderPage = async () => {
  const context = await createTestStore({ isSignedIn: false });
  await signInAs(context.store, { ...OWN_PROFILE, display_name: "" });
  context.http.on("PATCH /profile", () => OWN_PROFILE);
  return renderWithProviders(<ProfileSetupPage />, { context });
};

const submitProfile = async (name: string, phone = "") => {
  await fillField("Name", name);
  await fillField("Phone (optional)", phone);
  await pressButton("Start chatting");
};

it.each([
  ["(202) 555-0123", "+12025550123"],
  ["+44 20 7946 0123", "+442079460123"],
  ["  ", null]
])("saves the phone number %j as %j", async (typed, expected) => {
  const { http } = await renderPage();
  await submitProfile(" Ana ", typed);
  expect(http.getRequests("PATCH /profile")[0]?.body).toEqual({
    display_name: "Ana",
    phone_e164: expected
  });
});

it("accepts a name of 40 emoji", async () => {
  const { http } = await renderPage();
  await submitProfile("😀".repeat(40));
  expect(http.getRequests("PATCH /profile")).toHaveLength(1);
});

it.each([
  ["   ", "", /Enter your name/],
  ["😀".repeat(41), "", /40 characters or fewer/],
  ["Ana", "555", /full phone number/]
])("refuses name %j with phone %j", async (name, phone, expected) => {
  await renderPage();
  await submitProfile(name, phone);
  expect(screen.getByRole("alert")).toHaveTextContent(expected);
});

it("says when the number belongs to another account", async () => {
  const { http } = await renderPage();
  http.on("PATCH /profile", failWith(409, "phone_taken"));
  await submitProfile("Ana", "202 555 0123");
  expect(screen.getByRole("alert")).toHaveTextContent(/another Kithline account/);
});

it("stays in setup when the photo is refused", async () => {
  const { http } = await renderPage();
  http.on("PUT /profile/avatar", failWith(422, "invalid_image"));
  await pressButton("Add photo");
  await pressButton("Choose from library");
  await submitProfile("Ana");
  expect(screen.getByRole("alert")).toHaveTextContent(/photo couldn’t be used/);
  expect(http.getRequests("PATCH /profile")).toEqual([]);
});

it("offers the phone's settings when the camera is refused", async () => {
  const { services } = await renderPage();
  services.imagePicker.pickImages.mockResolvedValue({ status: "denied" });
  await pressButton("Add photo");
  await pressButton("Take a photo");
  await pressButton("Open Settings");
  expect(services.links.openSystemSettings).toHaveBeenCalled();
});
