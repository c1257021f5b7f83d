import type { Page } from "@playwright/test";
import {
  changeAddressBook,
  checkContacts,
  createGroupFromSelection,
  createNonUser,
  createUser,
  getPersonRow,
  toDeviceContacts,
  withAddressBook,
  withContacts
} from "../contacts/address-book";
import {
  captureScreen,
  createAccount,
  DEMO_ACCOUNT,
  expect,
  openTab,
  pressButton,
  setAppState,
  test
} from "../support";

const LONG_NAME = "Maximiliane Wolfeschlegelsteinhausen-Bergerdorff of the Parents’ Committee";

const pressRow = (page: Page, name: string) => page.getByRole("button", { name }).click();

const closeDrawer = async (page: Page) => {
  await page.getByRole("button", { name: "Close drawer" }).click({ position: { x: 20, y: 20 } });
  await expect(page.getByRole("dialog")).toBeHidden();
};

const returnToApp = async (page: Page) => {
  await setAppState(page, "background");
  await setAppState(page, "active");
};

test("contacts access", async ({ openPhone }) => {
  const state = withAddressBook({ access: "undetermined", answer: "denied" });
  const page = await openPhone(await createAccount("Ana Rivera"), state);
  await openTab(page, "Contacts");
  await captureScreen(page, "contacts-not-asked", { allLayouts: true });
  await pressButton(page, "Find my contacts");
  await expect(page.getByText("Contacts access is off")).toBeVisible();
  await captureScreen(page, "contacts-refused");

  const states = [
    ["contacts-failed", { access: "granted", readResult: "failure" }, "Couldn’t read your"],
    ["contacts-limited", { access: "limited", readResult: "success" }, "Choose more"],
    ["contacts-empty", { access: "granted", contacts: [] as never[] }, "No contacts yet"]
  ] as const;
  for (const [name, changes, text] of states) {
    await changeAddressBook(page, changes);
    await returnToApp(page);
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, name);
  }

  await changeAddressBook(page, { readResult: "pending" });
  await page.reload();
  await openTab(page, "Contacts");
  await captureScreen(page, "contacts-loading");

  const refusedPage = await openPhone(DEMO_ACCOUNT, withAddressBook({ access: "denied" }));
  await openTab(refusedPage, "Contacts");
  await expect(getPersonRow(refusedPage, "Daniel Kim")).toBeVisible();
  await captureScreen(refusedPage, "contacts-refused-partners", { allLayouts: true });
});

test("contact list and groups", async ({ openPhone }) => {
  const page = await openPhone(DEMO_ACCOUNT, withAddressBook({}));
  await openTab(page, "Contacts");
  await expect(getPersonRow(page, "Daniel Kim")).toContainText("(202) 555-0143On the app");
  await pressButton(page, "Groups");
  await captureScreen(page, "contact-groups-empty", { allLayouts: true });
  await pressButton(page, "Create a group");
  await pressButton(page, "Create group");
  await captureScreen(page, "contact-group-name");
  await page.getByLabel("Group name").fill("Family");
  await pressButton(page, "Create group");
  await captureScreen(page, "contact-group-empty");
  await pressButton(page, "Add members");
  await checkContacts(page, ["Ben Carter", "Julia Park"]);
  await captureScreen(page, "contact-group-members");
  await pressButton(page, "Save members");
  await captureScreen(page, "contact-group", { allLayouts: true });
  await pressButton(page, "Group options");
  await pressButton(page, "Delete group");
  await captureScreen(page, "contact-group-delete");
  await pressButton(page, "Cancel");
  await pressButton(page, "Back");
  await captureScreen(page, "contact-groups");
  await pressButton(page, "Back");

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
  await page.getByRole("radio", { name: "Favorites" }).click();
  await captureScreen(page, "contacts-no-favorites");
  await pressButton(page, "Show all contacts");
  await captureScreen(page, "contacts", { allLayouts: true });
  await page.getByRole("searchbox", { name: "Search by name or phone" }).fill("eric");
  await captureScreen(page, "contacts-search");
  await page.getByRole("searchbox", { name: "Search by name or phone" }).fill("xyz");
  await captureScreen(page, "contacts-no-matches");
});

test("contact detail", async ({ openPhone }) => {
  const page = await openPhone(DEMO_ACCOUNT, withAddressBook({}));
  await openTab(page, "Contacts");
  await getPersonRow(page, "Elena Novak").click();
  await captureScreen(page, "contact-non-user");
  await pressRow(page, "Link to an account");
  await page.getByLabel("Their email").fill("elena@example.com");
  await pressButton(page, "Find account");
  await expect(page.getByText("No one else uses Kithline")).toBeVisible();
  await captureScreen(page, "contact-link-not-found");
  await page.getByLabel("Their email").fill("noor@example.com");
  await pressButton(page, "Find account");
  await expect(page.getByRole("button", { name: "Link account" })).toBeVisible();
  await captureScreen(page, "contact-link-found");
  await closeDrawer(page);
  await pressButton(page, "Back");

  await page.getByRole("searchbox", { name: "Search by name or phone" }).fill("sofia");
  await getPersonRow(page, "Sofia Marino").click();
  await pressButton(page, "Add to favorites");
  await page.getByLabel("Private note").fill("Just moved. Ask about the new apartment.");
  await pressRow(page, "Add to a group");
  await pressButton(page, "New group");
  await page.getByLabel("Group name").fill("Book club");
  await pressButton(page, "Create group");
  await pressRow(page, "Groups Book club");
  await captureScreen(page, "contact-group-toggles");
  await pressButton(page, "Done");
  await pressRow(page, "Found by number");
  await captureScreen(page, "contact-account-menu");
  await closeDrawer(page);
  await pressRow(page, "Keep in touch");
  await captureScreen(page, "contact-keep-in-touch");
  await page.getByRole("radio", { name: "Every month" }).click();
  await expect(page.getByText("Due now")).toBeVisible();
  await captureScreen(page, "contact", { allLayouts: true });
  await pressButton(page, "Back");
  await openTab(page, "Calendar");
  await page.getByRole("button", { name: "Call Sofia Marino" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "contact-keep-in-touch-due", { allLayouts: true });
  await pressRow(page, "You haven’t talked to Sofia");
  await changeAddressBook(page, { contacts: [] });
  await expect(page.getByText("Contact not found")).toBeVisible();
  await captureScreen(page, "contact-removed");
});

test("changed account and failed matching", async ({ openPhone }) => {
  const [ana, holder] = [await createAccount("Ana Rivera"), await createUser("Max Berger")];
  const people = [{ name: LONG_NAME, phone: holder.phone }];
  const page = await openPhone(ana, withContacts(people));
  await openTab(page, "Contacts");
  await expect(getPersonRow(page, LONG_NAME)).toContainText("On the app");

  await holder.api.patch("/profile", { phone_e164: null });
  await createAccount("Sam Ortiz", { phone: holder.phone });
  await page.clock.setSystemTime(Date.now() + 2 * 60 * 60 * 1000);
  await returnToApp(page);
  await expect(getPersonRow(page, LONG_NAME)).toContainText("Check account");

  await page.route("**/contacts/match", (route) => route.abort());
  await changeAddressBook(page, { contacts: toDeviceContacts([...people, createNonUser("Ben")]) });
  await expect(page.getByText("Couldn’t check who’s on the app.")).toBeVisible();
  await captureScreen(page, "contacts-match-failed");
  await getPersonRow(page, LONG_NAME).click();
  await captureScreen(page, "contact-changed-account", { allLayouts: true });
});
