import { changeAddressBook, withAddressBook } from "../contacts/address-book";
import { getPersonRow, openContacts, returnToForeground } from "../contacts/contacts-page";
import {
  DEMO_ACCOUNT,
  captureScreen,
  createAccount,
  expect,
  openTab,
  pressButton,
  test
} from "../support";

test("address book states", async ({ openPhone }) => {
  const state = withAddressBook({ access: "undetermined", answer: "denied" });
  const page = await openContacts(openPhone(await createAccount("Ana Rivera"), state));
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
    await returnToForeground(page);
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, name);
  }

  await changeAddressBook(page, { readResult: "pending" });
  await page.reload();
  await openTab(page, "Contacts");
  await captureScreen(page, "contacts-loading");
});

test("refused access with chat partners", async ({ openPhone }) => {
  const page = await openContacts(openPhone(DEMO_ACCOUNT, withAddressBook({ access: "denied" })));
  await expect(getPersonRow(page, "Daniel Kim")).toBeVisible();
  await captureScreen(page, "contacts-refused-partners", { allLayouts: true });
});

test("an unreadable address book with chat partners", async ({ openPhone }) => {
  const addressBook = withAddressBook({ readResult: "failure" });
  const page = await openContacts(openPhone(DEMO_ACCOUNT, addressBook));
  await expect(page.getByText("Couldn’t read this phone’s contacts.")).toBeVisible();
  await captureScreen(page, "contacts-failed-partners");
});
