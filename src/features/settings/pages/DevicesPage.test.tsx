import { screen, waitFor } from "@testing-library/react-native";
import type { DevicePublic } from "shared/api/generated";
import { failWith } from "testing/fake-http";
import { pressButton } from "testing/interactions";
import { renderWithProviders } from "testing/render";
import { createTestStore } from "testing/store";
import { DevicesPage } from "./DevicesPage";

jest.useFakeTimers();

const createDevice = (id: string, name: string, is_current: boolean): DevicePublic => ({
  id,
  name,
  is_current,
  platform: "ios",
  created_at: "2027-01-01T10:00:00Z",
  last_active_at: "2027-01-04T10:00:00Z"
});

const listDevices = () => ({
  items: [createDevice("own", "iPhone 16", true), createDevice("lost", "Pixel 9", false)]
});

const renderPage = async () => {
  const context = await createTestStore();
  context.http.on("GET /devices", listDevices);
  await renderWithProviders(<DevicesPage />, { context });
  await screen.findByText("Pixel 9");
  return context;
};

const signOutOtherDevice = async () => {
  await pressButton("Sign out Pixel 9");
  await pressButton("Sign out");
};

it("offers to sign out every device but this one", async () => {
  await renderPage();
  expect(screen.getAllByRole("button", { name: /^Sign out/ })).toHaveLength(1);
});

it.each([
  ["is signed out", () => undefined],
  ["had already signed out", failWith(404, "not_found")]
])("removes a device that %s", async (_name, handler) => {
  const { http } = await renderPage();
  http.on("DELETE /devices/lost", handler);
  await signOutOtherDevice();
  await waitFor(() => expect(screen.queryByText("Pixel 9")).toBeNull());
});

it("keeps the device and says why when the server is unreachable", async () => {
  await renderPage();
  await signOutOtherDevice();
  expect(await screen.findByText(/^Can.t reach server/)).toBeOnTheScreen();
  expect(
    await screen.findByRole("button", { name: "Sign out Pixel 9", busy: false })
  ).toBeOnTheScreen();
});

it("loads the list on a retry", async () => {
  const { http } = await renderWithProviders(<DevicesPage />);
  await screen.findByText("Couldn’t load your devices");
  http.on("GET /devices", listDevices);
  await pressButton("Try again");
  expect(await screen.findByText("Pixel 9")).toBeOnTheScreen();
});
