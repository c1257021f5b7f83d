import { createAccount, expect, pressButton, test } from "../support";
import {
  createNonUser,
  createUser,
  toDeviceContacts,
  withAddressBook,
  withContacts
} from "./address-book";
import {
  checkContacts,
  createGroupFromSelection,
  getPersonRow,
  importFile,
  openContacts
} from "./contacts-page";

test("groups, favorites and notes move to a new phone in a file", async ({ openPhone }) => {
  const ana = await createAccount("Ana");
  const people = [await createUser("Daniel"), createNonUser("Elena"), createNonUser("Ben")];
  const oldPhone = await openContacts(openPhone(ana, withContacts(people)));
  await getPersonRow(oldPhone, "Daniel").click();
  await pressButton(oldPhone, "Add to favorites");
  await oldPhone.getByLabel("Private note").fill("Allergic to peanuts");
  await pressButton(oldPhone, "Back");
  await pressButton(oldPhone, "Select");
  await checkContacts(oldPhone, ["Daniel", "Elena"]);
  await createGroupFromSelection(oldPhone, "Hiking");
  await pressButton(oldPhone, "Groups");
  const download = oldPhone.waitForEvent("download");
  await oldPhone.getByRole("button", { name: "Export to a file" }).click();

  const contacts = toDeviceContacts(people.toReversed());
  const newPhone = await openContacts(openPhone(ana, withAddressBook({ contacts })));
  await pressButton(newPhone, "Groups");
  await importFile(newPhone, await (await download).path());

  await getPersonRow(newPhone, "Hiking").click();
  await expect(getPersonRow(newPhone, "Elena")).toBeVisible();
  await expect(getPersonRow(newPhone, "Ben")).toBeHidden();
  await getPersonRow(newPhone, "Daniel").click();
  await expect(newPhone.getByLabel("Private note")).toHaveValue("Allergic to peanuts");
  await expect(newPhone.getByRole("button", { name: "Remove from favorites" })).toBeVisible();
});

test("a contact group starts a group chat with its app users", async ({ openPhone }) => {
  const ana = await createAccount("Ana");
  const [daniel, james] = [await createUser("Daniel"), await createUser("James")];
  const page = await openContacts(
    openPhone(ana, withContacts([daniel, james, createNonUser("Elena")]))
  );
  await expect(getPersonRow(page, "James")).toContainText("On the app");
  await pressButton(page, "Select");
  await pressButton(page, "Select all");
  await createGroupFromSelection(page, "Hiking");

  await page.getByRole("radio", { name: "Hiking" }).click();
  await pressButton(page, "Group chat");
  await page.getByRole("button", { name: /^Create/ }).click();

  await expect
    .poll(async () => (await james.api.get("/conversations")).data.items)
    .toMatchObject([{ title: "Hiking", member_count: 3 }]);
});
