import { createNonUser, withAddressBook, withContacts } from "../contacts/address-book";
import {
  checkContacts,
  closeDrawer,
  createGroupFromSelection,
  getPersonRow,
  openContacts,
  searchContacts
} from "../contacts/contacts-page";
import { DEMO_ACCOUNT, captureScreen, createAccount, expect, pressButton, test } from "../support";

test("list, filters and search", async ({ openPhone }) => {
  const page = await openContacts(openPhone(DEMO_ACCOUNT, withAddressBook({})));
  await expect(getPersonRow(page, "Daniel Kim")).toContainText("(202) 555-0143On the app");
  await page.getByRole("radio", { name: "Favorites" }).click();
  await captureScreen(page, "contacts-no-favorites");

  await pressButton(page, "Show all contacts");
  await getPersonRow(page, "Daniel Kim").click();
  await pressButton(page, "Add to favorites");
  await pressButton(page, "Back");
  await captureScreen(page, "contacts", { allLayouts: true });

  await searchContacts(page, "eric");
  await captureScreen(page, "contacts-search");
  await searchContacts(page, "xyz");
  await captureScreen(page, "contacts-no-matches");
});

test("selection", async ({ openPhone }) => {
  const page = await openContacts(openPhone(DEMO_ACCOUNT, withAddressBook({})));
  await expect(getPersonRow(page, "Daniel Kim")).toContainText("(202) 555-0143On the app");
  await pressButton(page, "Select");
  await checkContacts(page, ["Daniel Kim", "Elena Novak", "Éric Lambert", "James Okafor"]);
  await captureScreen(page, "contacts-selection", { allLayouts: true });

  await pressButton(page, "Add to group");
  await captureScreen(page, "contacts-add-to-group");
  await closeDrawer(page);
  await createGroupFromSelection(page, "Hiking");
  await page.getByRole("radio", { name: "Hiking" }).click();
  await expect(page.getByText("Added 4 contacts")).toBeHidden();
  await captureScreen(page, "contacts-group-filter");
});

test("no contact uses the app", async ({ openPhone }) => {
  const ana = await createAccount("Ana Rivera");
  const page = await openContacts(openPhone(ana, withContacts([createNonUser("Elena Novak")])));
  await page.getByRole("radio", { name: "On the app" }).click();
  await captureScreen(page, "contacts-no-users");
});
