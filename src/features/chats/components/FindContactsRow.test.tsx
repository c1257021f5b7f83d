import { screen } from "@testing-library/react-native";
import type { AddressBookAccess } from "core/services/contacts/address-book";
import { pressButton } from "testing/interactions";
import { renderWithProviders } from "testing/render";
import { createFakeServices } from "testing/services";
import { createTestStore } from "testing/store";
import { FindContactsRow } from "./FindContactsRow";

jest.useFakeTimers();

const renderRow = async (access: AddressBookAccess) => {
  const services = createFakeServices();
  jest.spyOn(services.addressBook, "getAccess").mockResolvedValue(access);
  return renderWithProviders(<FindContactsRow />, { context: await createTestStore({ services }) });
};

it("opens the phone's settings when access is denied", async () => {
  const { services } = await renderRow("denied");
  await screen.findByText("Allow access in Settings");

  await pressButton(/Find your contacts/);

  expect(services.links.openSystemSettings).toHaveBeenCalled();
});
