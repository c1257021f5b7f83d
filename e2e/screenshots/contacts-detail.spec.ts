import {
  changeAddressBook,
  createNonUser,
  createUser,
  toDeviceContacts,
  withAddressBook,
  withContacts
} from "../contacts/address-book";
import {
  closeDrawer,
  getPersonRow,
  openContacts,
  pressRow,
  returnToForeground,
  searchContacts
} from "../contacts/contacts-page";
import {
  DEMO_ACCOUNT,
  captureScreen,
  createAccount,
  expect,
  openTab,
  pressButton,
  test
} from "../support";

const LONG_NAME = "Maximiliane Wolfeschlegelsteinhausen-Bergerdorff of the Parents’ Committee";

test("a contact without an account", async ({ openPhone }) => {
  const page = await openContacts(openPhone(DEMO_ACCOUNT, withAddressBook({})));
  await getPersonRow(page, "Elena Novak").click();
  await captureScreen(page, "contact-non-user");
  await pressRow(page, "(202) 555-0119");
  await captureScreen(page, "contact-phone-menu");
  await closeDrawer(page);
  await pressRow(page, "Link to an account");
  await captureScreen(page, "contact-link");
  await page.getByLabel("Their email").fill("elena@example.com");
  await pressButton(page, "Find account");
  await expect(page.getByText("No other account has this email")).toBeVisible();
  await captureScreen(page, "contact-link-not-found");
  await page.getByLabel("Their email").fill("noor@example.com");
  await pressButton(page, "Find account");
  await expect(page.getByRole("button", { name: "Link account" })).toBeVisible();
  await captureScreen(page, "contact-link-found");
});

test("a contact with an account", async ({ openPhone }) => {
  const page = await openContacts(openPhone(DEMO_ACCOUNT, withAddressBook({})));
  await searchContacts(page, "sofia");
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
  const page = await openContacts(openPhone(ana, withContacts(people)));
  await expect(getPersonRow(page, LONG_NAME)).toContainText("On the app");

  await holder.api.patch("/profile", { phone_e164: null });
  await createAccount("Sam Ortiz", { phone: holder.phone });
  await page.clock.setSystemTime(Date.now() + 2 * 60 * 60 * 1000);
  await returnToForeground(page);
  await expect(getPersonRow(page, LONG_NAME)).toContainText("Check account");

  await page.route("**/contacts/match", (route) => route.abort());
  await changeAddressBook(page, { contacts: toDeviceContacts([...people, createNonUser("Ben")]) });
  await expect(page.getByText("Couldn’t check who’s on the app.")).toBeVisible();
  await captureScreen(page, "contacts-match-failed");
  await getPersonRow(page, LONG_NAME).click();
  await captureScreen(page, "contact-changed-account", { allLayouts: true });
});

test("a note that is too long", async ({ openPhone }) => {
  const page = await openContacts(openPhone(DEMO_ACCOUNT, withAddressBook({})));
  await getPersonRow(page, "Elena Novak").click();
  await page.getByLabel("Private note").fill("We met at the spring fair. ".repeat(150));
  await page.getByText("This note is too long").scrollIntoViewIfNeeded();
  await captureScreen(page, "contact-note-too-long");
});
