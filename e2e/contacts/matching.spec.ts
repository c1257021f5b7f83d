import { createHash } from "node:crypto";
import {
  createAccount,
  createDirectChat,
  createPhoneNumber,
  expect,
  getChatRow,
  openTab,
  postMessage,
  pressButton,
  setAppState,
  test
} from "../support";
import {
  createNonUser,
  createUser,
  getDeviceRecords,
  toDeviceContacts,
  withAddressBook,
  withContacts
} from "./address-book";
import { getPersonRow, openContacts } from "./contacts-page";

test("refused permission shows an explanation, Settings and chat partners", async ({
  openPhone
}) => {
  const [ana, daniel] = [await createAccount("Ana"), await createAccount("Daniel Kim")];
  await postMessage(ana, await createDirectChat(ana, daniel), "hi");
  const page = await openContacts(
    openPhone(ana, withAddressBook({ access: "undetermined", answer: "denied" }))
  );
  await pressButton(page, "Find my contacts");
  await pressButton(page, "Open Settings");

  await expect(page.getByRole("heading", { name: "Contacts access is off" })).toBeVisible();
  await expect(getPersonRow(page, "Daniel Kim")).toContainText("On the app");
  expect((await getDeviceRecords(page)).systemSettingsOpenCount).toBe(1);
});

test("only hashes of the address book leave the phone", async ({ openPhone }) => {
  const [ana, daniel] = [await createAccount("Ana"), await createUser("Daniel")];
  const people = [{ name: "Zebulon Quill", phone: daniel.phone }, createNonUser("Xanthe Yew")];
  const contacts = toDeviceContacts(people);
  const traffic: string[] = [];
  const page = await openPhone(ana, {
    prepare: async (page) => {
      await withAddressBook({ contacts }).prepare(page);
      page.on("request", (request) =>
        traffic.push(request.url(), JSON.stringify(request.headers()), request.postData() ?? "")
      );
      page.on("websocket", (socket) =>
        socket.on("framesent", ({ payload }) => traffic.push(String(payload)))
      );
    }
  });

  await openTab(page, "Contacts");
  await expect(getPersonRow(page, "Zebulon Quill")).toContainText("On the app");

  const hashes = people.map(({ phone = "" }) => createHash("sha256").update(phone).digest("hex"));
  expect(traffic).toContain(JSON.stringify({ hashes: hashes.toReversed() }));
  for (const { name, phone = "" } of people) {
    const numberPattern = `${phone.slice(-7, -4)}\\W?${phone.slice(-4)}`;
    expect(traffic.join("\n")).not.toMatch(new RegExp(`${name.split(" ")[0]}|${numberPattern}`));
  }
});

test("Chats shows the address-book name of a matched person", async ({ openPhone }) => {
  const [ana, carmen] = [await createAccount("Ana"), await createUser("Carmen Rivera")];
  await postMessage(carmen, await createDirectChat(carmen, ana), "Call me");

  const page = await openPhone(ana, withContacts([{ name: "Mom", phone: carmen.phone }]));

  await expect(getChatRow(page, "Mom")).toBeVisible();
});

test("a contact who joins later gets the badge", async ({ openPhone }) => {
  const [ana, daniel] = [await createAccount("Ana"), await createUser("Daniel")];
  const phone = createPhoneNumber();
  const page = await openContacts(openPhone(ana, withContacts([daniel, { name: "Elena", phone }])));
  await expect(getPersonRow(page, "Daniel")).toContainText("On the app");

  await createAccount("Elena", { phone });
  await setAppState(page, "background");
  await page.clock.setSystemTime(Date.now() + 2 * 60 * 60 * 1000);
  await setAppState(page, "active");

  await expect(getPersonRow(page, "Elena")).toContainText("On the app");
});

test("a contact can be linked to an account by email", async ({ openPhone }) => {
  const [ana, noor] = [await createAccount("Ana"), await createAccount("Noor Haddad")];
  const page = await openContacts(openPhone(ana, withContacts([{ name: "Noor" }])));
  await getPersonRow(page, "Noor").click();

  await page.getByRole("button", { name: "Link to an account" }).click();
  await page.getByLabel("Their email").fill(` ${noor.email.toUpperCase()} `);
  await pressButton(page, "Find account");
  await pressButton(page, "Link account");

  await expect(getPersonRow(page, "Noor Haddad")).toContainText("Linked by you");
});

test("a chat partner who deletes their account loses the badge", async ({ openPhone }) => {
  const [ana, carmen] = [await createAccount("Ana"), await createUser("Carmen Rivera")];
  await postMessage(carmen, await createDirectChat(carmen, ana), "Call me");
  const page = await openPhone(ana, withContacts([{ name: "Mom", phone: carmen.phone }]));
  await expect(getChatRow(page, "Mom")).toBeVisible();
  await openTab(page, "Contacts");

  await carmen.api.delete("/account");

  await expect(getPersonRow(page, "Mom")).not.toContainText("On the app");
});
