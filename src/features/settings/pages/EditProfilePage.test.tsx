import { act } from "@testing-library/react-native";
import { ownProfileReceived } from "store/session/slice";
import { fillField, pressButton } from "testing/interactions";
import { createPageProps } from "testing/page-props";
import { renderWithProviders } from "testing/render";
import { createTestStore, OWN_PROFILE } from "testing/store";
import { EditProfilePage } from "./EditProfilePage";

const PROFILE = { ...OWN_PROFILE, avatar_path: "avatars/old.jpg", phone_e164: "+442079460123" };

const renderPage = async () => {
  const context = await createTestStore();
  context.store.dispatch(ownProfileReceived(PROFILE));
  context.http.on("PATCH /profile", () => PROFILE);
  context.http.on("DELETE /profile/avatar", () => ({ ...PROFILE, avatar_path: null }));
  return renderWithProviders(<EditProfilePage {...createPageProps("EditProfile")} />, { context });
};

it("reads a national number in the country of the saved one", async () => {
  const { http } = await renderPage();
  await fillField("Phone (optional)", "020 7946 0999");
  await pressButton("Save");
  expect(http.getRequests("PATCH /profile")[0]?.body).toMatchObject({
    phone_e164: "+442079460999"
  });
});

describe("removing the photo", () => {
  const removePhoto = async () => {
    await pressButton("Change photo");
    await pressButton("Remove photo");
  };

  it("sends nothing before Save", async () => {
    const { http } = await renderPage();

    await removePhoto();

    expect(http.getRequests("DELETE /profile/avatar")).toHaveLength(0);
  });

  it("takes effect on Save", async () => {
    const { http } = await renderPage();
    await removePhoto();

    await pressButton("Save");

    expect(http.getRequests("DELETE /profile/avatar")).toHaveLength(1);
  });
});

it("keeps a photo that another phone set while the form was open", async () => {
  const { http, store } = await renderPage();
  act(
    () => void store.dispatch(ownProfileReceived({ ...PROFILE, avatar_path: "avatars/new.jpg" }))
  );
  await pressButton("Save");
  expect(http.getRequests("PUT /profile/avatar")).toHaveLength(0);
  expect(http.getRequests("PATCH /profile")).toHaveLength(1);
});
