import { act, screen } from "@testing-library/react-native";
import { createDeviceContact } from "testing/contacts";
import { createContactsStore } from "testing/contacts-store";
import { fillField, pressButton } from "testing/interactions";
import { createPageProps } from "testing/page-props";
import { renderWithProviders } from "testing/render";
import { selectContactGroup } from "store/contacts/selectors";
import { createContactGroup } from "store/contacts/thunks";
import { ContactGroupPage } from "./ContactGroupPage";

const dan = createDeviceContact("Dan", "(202) 555-0143");
const elena = createDeviceContact("Elena", "(202) 555-0119");

const renderGroup = async () => {
  const context = await createContactsStore({ contacts: [dan, elena] });
  const { dispatch, getState } = context.store;
  dispatch(createContactGroup("Family", []));
  const groupId = dispatch(createContactGroup("Hiking", ["device:id-Dan", "device:id-Elena"]));
  const props = createPageProps("ContactGroup", { groupId });
  await renderWithProviders(<ContactGroupPage {...props} />, { context });
  return { ...context, getGroup: () => selectContactGroup(getState(), groupId) };
};

const renameGroup = async (name: string) => {
  await pressButton("Group options");
  await pressButton("Rename");
  await fillField("Group name", name);
  await pressButton("Save");
};

it("saves a new name without its surrounding spaces", async () => {
  const { getGroup } = await renderGroup();
  await renameGroup(" Climbing ");
  expect(getGroup()?.name).toBe("Climbing");
});

it.each([
  [" ", "Enter a name for the group."],
  ["x".repeat(41), "Use 40 characters or fewer."],
  ["family", "You already have a group with this name."]
])("refuses the name %j", async (name, expectedError) => {
  await renderGroup();
  await renameGroup(name);
  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

it("removes a member", async () => {
  await renderGroup();
  await pressButton("Remove Dan");
  expect(screen.getByText("1 member")).toBeOnTheScreen();
});

it("reports a member who left the address book, and keeps them in the group", async () => {
  const { services, getGroup } = await renderGroup();
  await act(async () => services.addressBook.replaceContacts([dan]));
  expect(await screen.findByText(/can’t find 1 member/)).toBeOnTheScreen();
  expect(getGroup()?.recordIds).toHaveLength(2);
});
