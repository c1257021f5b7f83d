import { screen, userEvent } from "@testing-library/react-native";
import type { NotificationPermission } from "core/services/platform";
import { renderWithProviders } from "testing/render";
import { createFakeServices } from "testing/services";
import { createTestStore } from "testing/store";
import { NotificationPromptCard } from "./NotificationPromptCard";

const renderCard = async (permission: NotificationPermission) => {
  const services = createFakeServices();
  services.push.state.permission = permission;
  const context = await createTestStore({ services });
  return renderWithProviders(<NotificationPromptCard />, { context });
};

it.each(["granted", "denied"] as const)(
  "is absent when the permission is %s",
  async (permission) => {
    await renderCard(permission);

    expect(screen.queryByRole("button")).toBeNull();
  }
);

it("asks the system when the user turns notifications on", async () => {
  const { services } = await renderCard("undetermined");
  await userEvent.press(screen.getByRole("button", { name: "Turn on" }));

  expect(services.push.state.permission).toBe("granted");
});

it("disappears after Not now", async () => {
  await renderCard("undetermined");

  await userEvent.press(screen.getByRole("button", { name: "Not now" }));

  expect(screen.queryByRole("button")).toBeNull();
});

it("does not request the permission after Not now", async () => {
  const { services } = await renderCard("undetermined");

  await userEvent.press(screen.getByRole("button", { name: "Not now" }));

  expect(services.push.state.permission).toBe("undetermined");
});
