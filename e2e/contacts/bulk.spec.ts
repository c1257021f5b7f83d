import { randomUUID } from "node:crypto";
import {
  createAccount,
  createDirectChat,
  expect,
  openChat,
  postMessage,
  pressButton,
  test,
  type Account
} from "../support";
import { createNonUser, createUser, getDeviceRecords, withContacts } from "./address-book";
import { checkContacts, getPersonRow, openContacts } from "./contacts-page";

const listChats = async (account: Account) => (await account.api.get("/conversations")).data.items;

test("a bulk message reaches three users and offers an invite for a non-user", async ({
  openPhone
}) => {
  const ana = await createAccount("Ana");
  const users = await Promise.all(["Daniel Kim", "Éric Lambert", "James Okafor"].map(createUser));
  const people = [...users, createNonUser("Elena Novak")];
  const page = await openContacts(openPhone(ana, withContacts(people)));
  await expect(page.getByText("On the app")).toHaveCount(4);

  await pressButton(page, "Select");
  await checkContacts(
    page,
    people.map(({ name }) => name)
  );
  await pressButton(page, "Message 4");
  await page.getByRole("textbox", { name: "Message" }).fill("Meeting moved");
  await pressButton(page, "Send to 3");

  await expect(page.getByRole("heading", { name: "Sent to 3/3" })).toBeVisible();
  for (const user of users) {
    expect(await listChats(user)).toMatchObject([
      { kind: "direct", last_message: { body: "Meeting moved", sequence: 1 } }
    ]);
  }
  await pressButton(page, "Invite Elena Novak");
  expect((await getDeviceRecords(page)).sharedTexts).toEqual([expect.stringContaining(ana.email)]);
  await pressButton(page, "Done");
  await expect(page.getByRole("tab", { name: "Contacts" })).toBeVisible();
});

test("a reopened batch follows a recipient's status live", async ({ openPhone }) => {
  const [ana, daniel] = [await createAccount("Ana"), await createAccount("Daniel")];
  const batch = { client_id: randomUUID(), recipient_ids: [daniel.id], body: "Lunch?" };
  await ana.api.post("/bulk", batch);
  const page = await openContacts(openPhone(ana));
  await pressButton(page, "Bulk messages");
  await page.getByRole("button", { name: "Lunch? Sent to 1/1" }).click();
  const status = getPersonRow(page, "Daniel");
  await expect(status).toContainText("Sent");

  const danielPage = await openPhone(daniel);
  await expect(status).toContainText("Delivered");
  await openChat(danielPage, "Ana");
  await expect(status).toContainText("Read");
  await postMessage(daniel, await createDirectChat(daniel, ana), "Yes");
  await expect(status).toContainText("Replied");
});
