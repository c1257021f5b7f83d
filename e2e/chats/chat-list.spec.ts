import type { Page } from "@playwright/test";
import {
  createAccount,
  createDirectChat,
  createPhoneNumber,
  expect,
  getChatRow,
  openChat,
  postMessage,
  pressButton,
  pressLong,
  swipeLeft,
  test
} from "../support";
import { getPeopleSearchField, openChatInfo } from "./support";

const createTwoChats = async () => {
  const [ana, ben, cleo] = await Promise.all([
    createAccount("Ana Rivera"),
    createAccount("Ben Ortiz"),
    createAccount("Cleo Diaz")
  ]);
  const benChatId = await createDirectChat(ana, ben);
  await postMessage(ana, benChatId, "Meet at the café?");
  await postMessage(cleo, await createDirectChat(ana, cleo), "Running late");
  return { ana, ben, benChatId };
};

const getRowTop = async (page: Page, title: string) =>
  (await getChatRow(page, title).boundingBox())?.y ?? NaN;

const expectRowAbove = (page: Page, upperTitle: string, lowerTitle: string) =>
  expect
    .poll(async () => (await getRowTop(page, upperTitle)) < (await getRowTop(page, lowerTitle)))
    .toBe(true);

test("a person found by a number in its national form gets the first message", async ({
  openPhone
}) => {
  const phone = createPhoneNumber();
  const [ana, ben] = await Promise.all([
    createAccount("Ana Rivera"),
    createAccount("Ben Ortiz", { phone })
  ]);
  const [anaPhone, benPhone] = await Promise.all([openPhone(ana), openPhone(ben)]);

  await pressButton(anaPhone, "Start a chat");
  await getPeopleSearchField(anaPhone).fill(`(312) ${phone.slice(5, 8)}-${phone.slice(8)}`);
  await anaPhone.getByRole("button", { name: "Ben Ortiz" }).click();
  await anaPhone.getByRole("textbox", { name: "Message", exact: true }).fill("hi");
  await pressButton(anaPhone, "Send");

  await expect(getChatRow(benPhone, "Ana Rivera")).toHaveAccessibleName(/1 unread, hi/);
});

test("an incoming message moves its chat to the top", async ({ openPhone }) => {
  const { ana, ben, benChatId } = await createTwoChats();
  const phone = await openPhone(ana);
  await expectRowAbove(phone, "Cleo Diaz", "Ben Ortiz");

  await postMessage(ben, benChatId, "Sure");

  await expectRowAbove(phone, "Ben Ortiz", "Cleo Diaz");
});

test("a chat pinned by long-press is on top on the account's other phone", async ({
  openPhone
}) => {
  const { ana } = await createTwoChats();
  const [firstPhone, secondPhone] = await Promise.all([openPhone(ana), openPhone(ana)]);

  await pressLong(getChatRow(firstPhone, "Ben Ortiz"));
  await pressButton(firstPhone, "Pin");

  await expectRowAbove(secondPhone, "Ben Ortiz", "Cleo Diaz");
});

test("a chat archived by swipe is in the archive on the account's other phone", async ({
  openPhone
}) => {
  const { ana } = await createTwoChats();
  const [firstPhone, secondPhone] = await Promise.all([openPhone(ana), openPhone(ana)]);

  await swipeLeft(getChatRow(firstPhone, "Ben Ortiz"));
  await pressButton(firstPhone, "Archive");

  await expect(getChatRow(secondPhone, "Ben Ortiz")).toBeHidden();
  await secondPhone.getByRole("button", { name: "Archived" }).click();
  await expect(getChatRow(secondPhone, "Ben Ortiz")).toBeVisible();
});

test("search finds an old message without its accent and opens the thread at it", async ({
  openPhone
}) => {
  const { ana, ben, benChatId } = await createTwoChats();
  for (let index = 0; index < 80; index += 1) await postMessage(ben, benChatId, `Update ${index}`);
  const phone = await openPhone(ana);

  await phone.getByRole("searchbox").fill("CAFE");
  await expect(phone.getByTestId("search-match")).toHaveText("café");
  await openChat(phone, "Ben Ortiz");

  await expect(phone.getByText("Meet at the café?").filter({ visible: true })).toBeInViewport();
});

test("a person blocked from chat info is listed in Settings until unblocked", async ({
  openPhone
}) => {
  const { ana } = await createTwoChats();
  const phone = await openPhone(ana);
  await openChatInfo(phone, "Ben Ortiz");

  await pressButton(phone, "Block");
  await phone.getByRole("dialog").getByRole("button", { name: "Block", exact: true }).click();
  await expect(phone.getByRole("button", { name: "Unblock" })).toBeVisible();
  await phone.reload();
  await pressButton(phone, "Settings");
  await pressButton(phone, "Blocked people");
  await pressButton(phone, "Unblock Ben Ortiz");

  await expect(phone.getByText("No one is blocked")).toBeVisible();
});
