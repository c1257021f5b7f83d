import type { Page } from "@playwright/test";
import {
  createAccount,
  createGroupChat,
  expect,
  getChatRow,
  pressButton,
  test,
  type Account
} from "../support";
import { getPeopleSearchField, openChatInfo } from "./support";

const createPeople = () =>
  Promise.all([
    createAccount("Ana Rivera"),
    createAccount("Ben Ortiz"),
    createAccount("Cleo Diaz")
  ]);

const pickByEmail = async (page: Page, account: Account) => {
  await getPeopleSearchField(page).fill(account.email);
  await page.getByRole("checkbox", { name: account.name }).click();
};

test("a new group's message reaches both members, and its creator is the admin", async ({
  openPhone
}) => {
  const [ana, ben, cleo] = await createPeople();
  const [anaPhone, benPhone, cleoPhone] = await Promise.all([
    openPhone(ana),
    openPhone(ben),
    openPhone(cleo)
  ]);

  await pressButton(anaPhone, "New");
  await anaPhone.getByRole("button", { name: "New group" }).click();
  await pickByEmail(anaPhone, ben);
  await pickByEmail(anaPhone, cleo);
  await pressButton(anaPhone, "Next");
  await anaPhone.getByLabel("Group name").fill("Hiking");
  await pressButton(anaPhone, "Create group");
  await anaPhone.getByRole("textbox", { name: "Message", exact: true }).fill("Saturday at nine?");
  await pressButton(anaPhone, "Send");

  await expect(getChatRow(benPhone, "Hiking")).toContainText("Saturday at nine?");
  await expect(getChatRow(cleoPhone, "Hiking")).toContainText("Saturday at nine?");
  await openChatInfo(benPhone, "Hiking");
  await expect(benPhone.getByRole("button", { name: "Ana Rivera" })).toContainText("Admin");
});

test("the last admin leaves only after promoting someone", async ({ openPhone }) => {
  const [ana, ben, cleo] = await createPeople();
  await createGroupChat(ana, "Hiking", [ben, cleo]);
  const phone = await openPhone(ana);
  await openChatInfo(phone, "Hiking");

  await pressButton(phone, "Leave group");
  await expect(phone.getByText("You’re the only admin")).toBeVisible();
  await phone.getByRole("button", { name: "Ben Ortiz" }).click();
  await pressButton(phone, "Make admin");
  await expect(phone.getByRole("button", { name: "Ben Ortiz" })).toContainText("Admin");
  await pressButton(phone, "Leave group");
  await pressButton(phone, "Leave");

  await expect(phone.getByText("No conversations yet")).toBeVisible();
});

test("a group appears for an added member and disappears when they are removed", async ({
  openPhone
}) => {
  const [ana, ben, cleo] = await createPeople();
  const dara = await createAccount("Dara Bell");
  await createGroupChat(ana, "Hiking", [ben, cleo]);
  const [anaPhone, daraPhone] = await Promise.all([openPhone(ana), openPhone(dara)]);
  await openChatInfo(anaPhone, "Hiking");

  await pressButton(anaPhone, "Add members");
  await pickByEmail(anaPhone, dara);
  await pressButton(anaPhone, "Add 1 person");
  await expect(getChatRow(daraPhone, "Hiking")).toBeVisible();

  await anaPhone.getByRole("button", { name: "Dara Bell" }).click();
  await pressButton(anaPhone, "Remove from group");
  await pressButton(anaPhone, "Remove");
  await expect(daraPhone.getByText("No conversations yet")).toBeVisible();
});

test("a group's new name and photo reach the other members", async ({ openPhone }) => {
  const [ana, ben, cleo] = await createPeople();
  await createGroupChat(ana, "Hiking", [ben, cleo]);
  const [anaPhone, benPhone] = await Promise.all([openPhone(ana), openPhone(ben)]);
  await openChatInfo(anaPhone, "Hiking");

  await pressButton(anaPhone, "Edit");
  await anaPhone.getByLabel("Group name").fill("Summit crew");
  await pressButton(anaPhone, "Add photo");
  await pressButton(anaPhone, "Take a photo");
  await expect(anaPhone.getByRole("button", { name: "Change photo" })).toBeVisible();
  await pressButton(anaPhone, "Save");

  await expect(getChatRow(benPhone, "Summit crew").locator("img")).toHaveJSProperty(
    "naturalWidth",
    512
  );
});
