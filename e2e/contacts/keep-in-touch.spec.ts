import { execFileSync } from "node:child_process";
import {
  DATABASE_URL,
  createAccount,
  createDirectChat,
  expect,
  openTab,
  postMessage,
  pressButton,
  test
} from "../support";
import { createUser, withContacts } from "./address-book";
import { getPersonRow, openContacts } from "./contacts-page";

/** The server stamps messages with its own clock, so only the database can hold an old one. */
const backdateMessage = (messageId: string, interval: string) =>
  execFileSync("psql", [
    DATABASE_URL,
    "--command",
    `UPDATE message SET created_at = now() - interval '${interval}' WHERE id = '${messageId}'`
  ]);

test("Today reminds of a contact until a message is sent", async ({ openPhone }) => {
  const [ana, sofia] = [await createAccount("Ana"), await createUser("Sofia Marino")];
  const message = await postMessage(sofia, await createDirectChat(sofia, ana), "Come and visit!");
  backdateMessage(message.id, "37 days");
  const page = await openContacts(openPhone(ana, withContacts([sofia])));
  await expect(getPersonRow(page, "Sofia Marino")).toContainText(/\(312\).*On the app/);
  await getPersonRow(page, "Sofia Marino").click();
  await page.getByRole("button", { name: "Keep in touch" }).click();
  await page.getByRole("radio", { name: "Every month" }).click();
  await pressButton(page, "Back");
  await openTab(page, "Calendar");
  const reminder = page.getByText("You haven’t talked to Sofia for 5 weeks");
  await expect(reminder).toBeVisible();

  await pressButton(page, "Message Sofia Marino");
  await page.getByRole("textbox", { name: /^Message/ }).fill("How about Friday?");
  await pressButton(page, "Send");
  await pressButton(page, "Back");
  await expect(reminder).toBeHidden();
});
