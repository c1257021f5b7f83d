import { act, fireEvent, screen } from "@testing-library/react-native";
import type { NotificationPermission } from "core/services/platform";
import { sendMessage } from "store/messages/sending";
import { selectSessionStatus } from "store/session/selectors";
import { selectAreNotificationsEnabled } from "store/settings/selectors";
import { pressButton } from "testing/interactions";
import { renderWithProviders } from "testing/render";
import { createFakeServices } from "testing/services";
import { createTestStore } from "testing/store";
import { SettingsPage } from "./SettingsPage";

const renderPage = async (permission: NotificationPermission = "granted") => {
  const services = createFakeServices();
  services.push.state.permission = permission;
  return renderWithProviders(<SettingsPage />, { context: await createTestStore({ services }) });
};

const getNotificationSwitch = () => screen.getByRole("switch", { name: "Messages and calls" });

const toggleNotifications = () => act(async () => fireEvent.press(getNotificationSwitch()));

it("shows the app's version", async () => {
  await renderPage();
  expect(screen.getByText("Kithline 1.2.3 (45)")).toBeOnTheScreen();
});

it("hands the chosen theme to the system", async () => {
  const { services } = await renderPage();
  fireEvent.press(screen.getByRole("radio", { name: "Dark" }));
  expect(services.appearance.applyTheme).toHaveBeenLastCalledWith("dark", "#131316");
});

describe("the notification switch", () => {
  it("turns notifications off", async () => {
    const { store } = await renderPage();
    await toggleNotifications();
    expect(selectAreNotificationsEnabled(store.getState())).toBe(false);
  });

  it("is off while the system's permission is refused", async () => {
    await renderPage("denied");
    expect(getNotificationSwitch()).not.toBeChecked();
  });

  it("asks for an undetermined permission", async () => {
    await renderPage("undetermined");
    await toggleNotifications();
    expect(getNotificationSwitch()).toBeChecked();
  });

  it("opens the phone's settings for a refused permission", async () => {
    const { services } = await renderPage("denied");
    await toggleNotifications();
    expect(services.links.openSystemSettings).toHaveBeenCalled();
  });

  it("follows a permission that was granted in the phone's settings", async () => {
    const { services } = await renderPage("denied");
    await act(async () => {
      services.appState.setStatus("background");
      services.push.state.permission = "granted";
      services.appState.setStatus("active");
    });
    expect(getNotificationSwitch()).toBeChecked();
  });
});

describe("signing out", () => {
  it("waits for the confirmation", async () => {
    const { store } = await renderPage();
    await pressButton("Sign out");
    await pressButton("Cancel");
    expect(selectSessionStatus(store.getState())).toBe("signedIn");
  });

  it("warns about unsent messages", async () => {
    const { store, services } = await renderPage();
    await act(async () => {
      services.network.setOnline(false);
      await store.dispatch(sendMessage({ conversationId: "chat", body: "On my way" }));
    });
    await pressButton("Sign out");
    expect(screen.getByText(/1 message or change hasn’t been sent/)).toBeOnTheScreen();
  });
});
