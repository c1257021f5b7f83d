import {
  changeAddressBook,
  createNonUser,
  createUser,
  toDeviceContacts,
  withAddressBook,
  withContacts
} from "../contacts/address-book";
import {
  checkContacts,
  createGroupFromSelection,
  getPersonRow,
  importFile,
  openContacts
} from "../contacts/contacts-page";
import { DEMO_ACCOUNT, captureScreen, createAccount, expect, pressButton, test } from "../support";

const createJsonFile = (content: object) => ({
  name: "kithline-contacts.json",
  mimeType: "application/json",
  buffer: Buffer.from(JSON.stringify(content))
});

test("a new group", async ({ openPhone }) => {
  const page = await openContacts(openPhone(DEMO_ACCOUNT, withAddressBook({})));
  await pressButton(page, "Groups");
  await captureScreen(page, "contact-groups-empty", { allLayouts: true });

  await pressButton(page, "Create a group");
  await pressButton(page, "Create group");
  await captureScreen(page, "contact-group-name", { allLayouts: true });
  await page.getByLabel("Group name").fill("Family");
  await pressButton(page, "Create group");
  await captureScreen(page, "contact-group-empty");

  await pressButton(page, "Add members");
  await checkContacts(page, ["Ben Carter", "Julia Park"]);
  await captureScreen(page, "contact-group-members");

  await page.getByRole("radio", { name: "Family" }).click();
  await captureScreen(page, "contact-group-filter-empty");
});

test("a group with members", async ({ openPhone }) => {
  const ana = await createAccount("Ana Rivera");
  const people = [
    await createUser("Daniel Kim"),
    createNonUser("Elena Novak"),
    createNonUser("James Okafor")
  ];
  const page = await openContacts(openPhone(ana, withContacts(people)));
  await pressButton(page, "Select");
  await pressButton(page, "Select all");
  await createGroupFromSelection(page, "Thursday evening hiking and board games");
  await expect(page.getByText("Added 3 contacts")).toBeHidden();
  await pressButton(page, "Groups");
  await captureScreen(page, "contact-groups");

  await getPersonRow(page, "Thursday").click();
  await captureScreen(page, "contact-group", { allLayouts: true });
  await pressButton(page, "Group options");
  await captureScreen(page, "contact-group-menu");
  await pressButton(page, "Delete group");
  await captureScreen(page, "contact-group-delete");
  await pressButton(page, "Cancel");

  await changeAddressBook(page, { contacts: toDeviceContacts(people.slice(0, 1)) });
  await expect(page.getByText("can’t find 2 members")).toBeVisible();
  await captureScreen(page, "contact-group-missing-members");
});

test("import", async ({ openPhone }) => {
  const page = await openContacts(openPhone(DEMO_ACCOUNT, withAddressBook({})));
  await pressButton(page, "Groups");
  await importFile(page, createJsonFile({ format: "other" }));
  await expect(page.getByText("That isn’t a Kithline contacts file")).toBeVisible();
  await captureScreen(page, "contact-import-invalid");

  await importFile(page, createJsonFile({ format: "kithline-contacts", version: 2 }));
  await expect(page.getByText("from a newer version")).toBeVisible();
  await captureScreen(page, "contact-import-newer");

  const groups = [{ id: "family", name: "Family", recordIds: [] }];
  const header = { format: "kithline-contacts", version: 1 };
  await importFile(page, createJsonFile({ ...header, records: [], groups }));
  await expect(page.getByText("Imported 1 group")).toBeVisible();
  await captureScreen(page, "contact-import-done");
});
