import type { SystemEvent } from "shared/api/models";
import { getMessageSummary, getSystemLineText } from "./text";

const VIEWER = { accountId: "Ana", getName: (userId: string | null) => userId ?? "" };

const describeEvent = (fields: Partial<SystemEvent> & Pick<SystemEvent, "type">) =>
  getSystemLineText(
    { actor_id: "Ben", user_ids: [], title: null, call_media: null, ...fields },
    VIEWER
  );

it.each<[Parameters<typeof describeEvent>[0], string]>([
  [{ type: "group_created", actor_id: "Ana" }, "You created the group"],
  [{ type: "group_renamed", title: "Hike" }, "Ben renamed the group to “Hike”"],
  [{ type: "members_added", user_ids: ["Cy", "Ana"] }, "Ben added you and Cy"],
  [{ type: "members_added", user_ids: ["Cy", "Di", "Ed"] }, "Ben added Cy, Di and Ed"],
  [{ type: "members_added", user_ids: ["Cy", "Di", "Ed", "Fay"] }, "Ben added Cy, Di and 2 others"],
  [{ type: "admin_granted", user_ids: ["Cy"] }, "Ben made Cy an admin"],
  [{ type: "admin_granted", actor_id: null, user_ids: ["Ana"] }, "You are now an admin"],
  [{ type: "admin_revoked", user_ids: ["Ben"] }, "Ben is no longer an admin"],
  [{ type: "call_missed", call_media: "video" }, "Missed video call"]
])("describes %j", (event, expectedText) => {
  expect(describeEvent(event).replace(/[\u2068\u2069]/g, "")).toBe(expectedText);
});

it("isolates a right-to-left name from the words around it", () => {
  expect(describeEvent({ type: "member_left", actor_id: "نور" })).toBe(
    "\u2068نور\u2069 left the group"
  );
});

it.each([
  [{ kind: "text", body: "one\n\ntwo" }, "one two"],
  [{ kind: "text", body: "100% <b>it's_</b>" }, "100% <b>it's_</b>"],
  [{ kind: "photo", body: "" }, "Photo"],
  [{ kind: "photo", body: "", deleted: true }, "Message deleted"],
  [{ kind: "text", body: `a${"😀".repeat(300)}` }, `a${"😀".repeat(199)}`]
] as const)("summarizes message %# on one line", (message, expectedText) => {
  expect(getMessageSummary(message)).toBe(expectedText);
});
