import {
  createAccount,
  createDirectChat,
  createGroupChat,
  expect,
  postMessage,
  pressButton,
  pressLong,
  swipeLeft,
  test
} from "../support";
import {
  chooseMessageAction,
  createAcquaintances,
  getComposer,
  getMessage,
  getTick,
  openThread,
  sendText
} from "./thread-page";

test("a swipe starts a reply, which the other phone shows with its quote", async ({
  openPhone
}) => {
  const { ana, ben } = await createAcquaintances();
  const anaPage = await openThread(openPhone(ana), ben.name);
  const benPage = await openThread(openPhone(ben), ana.name);

  await swipeLeft(getMessage(anaPage, "After six, yes"));
  await expect(anaPage.getByText(/Replying to .Ben Okafor/)).toBeVisible();
  await sendText(anaPage, "Seven, then");

  const quote = getMessage(benPage, "Seven, then").getByRole("button");
  await expect(quote).toHaveAccessibleName("Reply to You: After six, yes");
});

test("a reaction reaches the other phone, which shows who reacted", async ({ openPhone }) => {
  const { ana, ben } = await createAcquaintances();
  const anaPage = await openThread(openPhone(ana), ben.name);
  const benPage = await openThread(openPhone(ben), ana.name);

  await chooseMessageAction(getMessage(anaPage, "After six, yes"), "React with 🎉");
  await pressLong(benPage.getByRole("button", { name: "🎉 1 reaction" }));

  await expect(benPage.getByRole("dialog").getByText(ana.name)).toBeVisible();
});

test("a forwarded message arrives in the chosen chat", async ({ openPhone }) => {
  const { ana, ben } = await createAcquaintances();
  const cleo = await createAccount("Cleo Marsh");
  await postMessage(ana, await createDirectChat(ana, cleo), "Asking Ben now");
  const anaPage = await openThread(openPhone(ana), ben.name);
  const cleoPage = await openThread(openPhone(cleo), ana.name);

  await chooseMessageAction(getMessage(anaPage, "After six, yes"), "Forward");
  await anaPage.getByRole("checkbox", { name: cleo.name }).click();
  await pressButton(anaPage, "Forward to 1 chat");

  await expect(getMessage(cleoPage, "After six, yes")).toContainText("Forwarded");
});

test("message info tells who has read a group message and who has not", async ({ openPhone }) => {
  const { ana, ben } = await createAcquaintances();
  const cleo = await createAccount("Cleo Marsh");
  await postMessage(ana, await createGroupChat(ana, "Dinner", [ben, cleo]), "Booked for seven");
  await openThread(openPhone(ben), "Dinner");
  const anaPage = await openThread(openPhone(ana), "Dinner");

  await chooseMessageAction(getMessage(anaPage, "Booked for seven"), "Message info");

  await expect(anaPage.getByRole("group", { name: "Read by" })).toContainText(ben.name);
  await expect(anaPage.getByRole("group", { name: "Not delivered" })).toContainText(cleo.name);
});

test("a photo with a caption opens full screen on the other phone", async ({ openPhone }) => {
  const { ana, ben } = await createAcquaintances();
  const anaPage = await openThread(openPhone(ana), ben.name);
  const benPage = await openThread(openPhone(ben), ana.name);

  await pressButton(anaPage, "Take a photo");
  await expect(anaPage.getByRole("button", { name: "Remove photo 1" })).toBeVisible();
  await sendText(anaPage, "The view from here");
  await getMessage(benPage, "The view from here").getByRole("button", { name: "Photo" }).click();

  const photo = benPage.getByRole("img", { name: "Full-screen photo" });
  await expect(photo).toHaveJSProperty("naturalWidth", 1600);
  await photo.dblclick({ force: true });
  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(900);
});

test("a stranger who is blocked from the thread sees only sent ticks", async ({ openPhone }) => {
  const [ana, sam] = await Promise.all([createAccount("Ana Reyes"), createAccount("Sam Doyle")]);
  await postMessage(sam, await createDirectChat(sam, ana), "Want to buy a boat?");
  const anaPage = await openThread(openPhone(ana), sam.name);
  const samPage = await openThread(openPhone(sam), ana.name);

  await pressButton(anaPage, "Block");
  await anaPage.getByRole("dialog").getByRole("button", { name: "Block" }).click();
  await expect(anaPage.getByText("You blocked this person.")).toBeVisible();
  await sendText(samPage, "It floats");
  await expect(getTick(getMessage(samPage, "It floats"), "Sent")).toBeVisible();

  await pressButton(anaPage, "Unblock");
  await expect(getComposer(anaPage)).toBeVisible();
  await sendText(samPage, "Last offer");
  await expect(getMessage(anaPage, "Last offer")).toBeVisible();
  await expect(getMessage(anaPage, "It floats")).toBeHidden();
});
