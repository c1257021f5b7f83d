import {
  createAccount,
  createDirectChat,
  createEmail,
  expect,
  getChatRow,
  postMessage,
  pressButton,
  signIn,
  test
} from "../support";
import { enterMailedCode, fillField, signOut } from "./support";

test("a new email signs up, sets a name and sees no conversations yet", async ({ openPhone }) => {
  const email = createEmail();
  const page = await openPhone();

  await pressButton(page, "Create an account");
  await fillField(page, "Email", email);
  await fillField(page, "Choose a password", "correct horse battery");
  await pressButton(page, "Continue");
  await enterMailedCode(page, email);
  await fillField(page, "Name", "Maya Chen");
  await pressButton(page, "Start chatting");

  await expect(page.getByText("No conversations yet")).toBeVisible();
});

test("an emailed code signs in, however the email is typed", async ({ openPhone }) => {
  const account = await createAccount("Maya Chen");
  const page = await openPhone();

  await fillField(page, "Email", ` ${account.email.toUpperCase()} `);
  await pressButton(page, "Send code instead");
  await enterMailedCode(page, account.email);

  await pressButton(page, "Settings");
  await expect(page.getByText("Maya Chen")).toBeVisible();
});

test("a forgotten password is replaced with an emailed code", async ({ openPhone }) => {
  const { email } = await createAccount("Maya Chen");
  const page = await openPhone();

  await fillField(page, "Email", email);
  await pressButton(page, "Forgot password?");
  await fillField(page, "New password", "a brand new password");
  await pressButton(page, "Continue");
  await enterMailedCode(page, email);
  await signOut(page);

  await signIn(page, { email, password: "a brand new password" });

  await expect(page.getByText("No conversations yet")).toBeVisible();
});

test("the next account on a phone sees nothing of the previous one", async ({ openPhone }) => {
  const [maya, omar, lena] = await Promise.all([
    createAccount("Maya Chen"),
    createAccount("Omar Haddad"),
    createAccount("Lena Fischer")
  ]);
  await postMessage(omar, await createDirectChat(omar, maya), "For Maya only");
  const page = await openPhone(maya);
  await expect(getChatRow(page, "Omar Haddad")).toBeVisible();

  await signOut(page);
  await signIn(page, lena);

  await expect(page.getByText("No conversations yet")).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("For Maya only");
});
