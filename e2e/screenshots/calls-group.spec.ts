import { getCallScreen, postCall } from "../calls/support";
import {
  captureScreen,
  createAccount,
  createGroupChat,
  expect,
  openChat,
  openTab,
  pressButton,
  test
} from "../support";

const MEMBER_NAMES = [
  ...["Priya Shah", "Daniel Kim", "Sofia Marino", "James Okafor", "Éric Lambert", "Julia Park"],
  ...["Maximiliane von Hohenberg-Waldenburg", "Noor Haddad", "Elena Novak"],
  ...Array.from({ length: 7 }, (_, index) => `Guest ${index + 1}`)
];

const createGroup = async (memberCount: number, title = "Launch team") => {
  const ana = await createAccount("Ana Rivera");
  const members = await Promise.all(
    MEMBER_NAMES.slice(0, memberCount).map((name) => createAccount(name))
  );
  return { ana, members, groupId: await createGroupChat(ana, title, members) };
};

test("incoming", async ({ openPhone }) => {
  const title = "Parents and teachers of the fourth grade, spring term 2027";
  const { ana, members, groupId } = await createGroup(2, title);
  const page = await openPhone(ana);
  for (const member of members.slice(0, 1)) await postCall(member, groupId, "video");
  await expect(page.getByText("Incoming video call from")).toBeVisible();
  await captureScreen(page, "call-incoming-group", { allLayouts: true });
});

for (const participantCount of [2, 3, 4, 8, 10]) {
  test(`${participantCount} participants`, async ({ openPhone }) => {
    const { ana, members, groupId } = await createGroup(9);
    const page = await openPhone(ana);
    await openChat(page, "Launch team");
    await pressButton(page, "Video call");
    await expect(page.getByText("Ringing…")).toBeVisible();
    for (const member of members.slice(0, participantCount - 1)) await postCall(member, groupId);
    await page.getByRole("switch", { name: "Camera" }).click();
    await expect(getCallScreen(page).getByRole("img")).toHaveCount(Math.min(participantCount, 8));
    await captureScreen(page, `call-${participantCount}-tiles`, { allLayouts: true });
  });
}

test("join and full", async ({ openPhone }) => {
  const { ana, members, groupId } = await createGroup(16);
  // A muted group's call does not ring.
  await ana.api.patch(`/conversations/${groupId}/preferences`, { muted: true });
  const page = await openPhone(ana);
  for (const member of members) await postCall(member, groupId, "video");
  await openTab(page, "Calls");
  await expect(page.getByText("16 people in the call")).toBeVisible();
  await captureScreen(page, "calls-in-progress", { allLayouts: true });

  await openTab(page, "Chats");
  await openChat(page, "Launch team");
  await captureScreen(page, "call-join");

  await pressButton(page, "Join");
  await expect(page.getByText("This call is full")).toBeVisible();
  await captureScreen(page, "call-full");
});
