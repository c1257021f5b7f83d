import { act, fireEvent, screen } from "@testing-library/react-native";
import { createDeviceContact } from "testing/contacts";
import { createContactsStore, createHolder } from "testing/contacts-store";
import { fillField, pressButton } from "testing/interactions";
import { renderWithProviders } from "testing/render";
import type { AddressBookAccess } from "core/services/contacts";
import { ContactsPage } from "./ContactsPage";

const contacts = [
  createDeviceContact("Daniel", "(202) 555-0143"),
  createDeviceContact("Elena", "(202) 555-0119"),
  createDeviceContact("Éric", "(202) 555-0124")
];

const renderPage = async (access?: AddressBookAccess) => {
  const holders = { "+12025550143": createHolder("Daniel Kim") };
  const context = await createContactsStore({ contacts, holders, access });
  return renderWithProviders(<ContactsPage />, { context, routeNames: ["BulkComposer"] });
};

const searchContacts = (query: string) => fillField("Search by name or phone", query);

it("lists only app users under the On the app chip", async () => {
  await renderPage();
  await act(async () => fireEvent.press(screen.getByRole("radio", { name: "On the app" })));
  expect(screen.getByText("Daniel")).toBeOnTheScreen();
  expect(screen.queryByText("Elena")).toBeNull();
});

it("starts a selection with the contact that was long-pressed", async () => {
  await renderPage();
  await act(async () => fireEvent(screen.getByText("Elena"), "longPress"));
  expect(screen.getByRole("checkbox", { name: /Elena/ })).toBeChecked();
});

it("adds each search's results to the selection with Select all", async () => {
  const { navigation } = await renderPage();
  await pressButton("Select");
  for (const query of ["eric", "0143"]) {
    await searchContacts(query);
    await pressButton("Select all");
  }

  await pressButton("Message 2");

  expect(navigation.getCurrentRoute()?.params).toEqual({
    contactKeys: ["device:id-Daniel", "device:id-Éric"]
  });
});

it("offers the system's picker under limited access", async () => {
  const { services } = await renderPage("limited");
  await pressButton("Choose more");
  expect(services.addressBook.presentAccessPicker).toHaveBeenCalled();
});

it("offers Settings when access is refused", async () => {
  const { services } = await renderPage("denied");
  await pressButton("Open Settings");
  expect(services.links.openSystemSettings).toHaveBeenCalled();
});
