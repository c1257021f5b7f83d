import { screen } from "@testing-library/react-native";
import { createDeviceContact } from "testing/contacts";
import { createContactsStore, createHolder } from "testing/contacts-store";
import { fillField, pressButton } from "testing/interactions";
import { createPageProps } from "testing/page-props";
import { renderWithProviders } from "testing/render";
import { ContactDetailPage } from "./ContactDetailPage";

const renderContact = async (name: "Dan" | "Elena") => {
  const context = await createContactsStore({
    contacts: [createDeviceContact("Dan", "(202) 555-0143"), createDeviceContact("Elena")],
    holders: { "+12025550143": createHolder("Daniel Kim") }
  });
  const props = createPageProps("ContactDetail", { contactKey: `device:id-${name}` });
  return renderWithProviders(<ContactDetailPage {...props} />, { context });
};

const rejectAccount = async () => {
  await pressButton(/Found by number/);
  await pressButton(/This is someone else/);
};

it("shows the matched account's own name and masked email", async () => {
  await renderContact("Dan");

  expect(screen.getByRole("button", { name: "Daniel Kim" })).toHaveTextContent(/d•••@example\.com/);
});

it("removes an account that the user says is someone else", async () => {
  await renderContact("Dan");

  await rejectAccount();

  expect(screen.getByText("Not on Kithline yet")).toBeOnTheScreen();
});

it("restores a rejected account on Undo", async () => {
  await renderContact("Dan");
  await rejectAccount();

  await pressButton("Undo");

  expect(screen.getByText("On the app")).toBeOnTheScreen();
});

it("invites a contact without an account through the share sheet", async () => {
  const { services } = await renderContact("Elena");

  await pressButton("Invite to Kithline");

  expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining("Kithline"));
});

it("says that a pasted note is too long to save", async () => {
  await renderContact("Dan");

  await fillField("Private note", "a".repeat(4_001));

  expect(screen.getByText(/This note is too long/)).toBeOnTheScreen();
});
