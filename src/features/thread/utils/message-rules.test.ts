import type { Message } from "shared/api/models";
import { createMessage } from "testing/chats";
import { getMessagePermissions, validateBody } from "./message-rules";

const DAY_MS = 24 * 60 * 60_000;

const getPermissions = (fields: Partial<Message>, { ageMs = 0, isWritable = true } = {}) => {
  const message = createMessage({ sender_id: "ana", ...fields });
  const nowMs = Date.parse(message.created_at) + ageMs;
  return getMessagePermissions(message, { accountId: "ana", isWritable, nowMs });
};

describe("getMessagePermissions", () => {
  it("allows changes to an own message for 24 hours", () => {
    const permissions = getPermissions({}, { ageMs: DAY_MS - 1 });

    expect(permissions).toMatchObject({ canEdit: true, canDelete: true });
  });

  it("allows no change after 24 hours", () => {
    const permissions = getPermissions({}, { ageMs: DAY_MS });

    expect(permissions).toMatchObject({ canEdit: false, canDelete: false });
  });

  it("allows no change to another person's message, and no info", () => {
    const permissions = getPermissions({ sender_id: "ben" });

    expect(permissions).toMatchObject({ canEdit: false, canDelete: false, canViewInfo: false });
  });

  it("allows neither editing nor forwarding a meeting card", () => {
    expect(getPermissions({ kind: "meeting" })).toMatchObject({
      canEdit: false,
      canForward: false
    });
  });

  it("does not allow editing forwarded words", () => {
    expect(getPermissions({ forwarded: true }).canEdit).toBe(false);
  });

  it("has nothing to copy from a photo without a caption", () => {
    expect(getPermissions({ kind: "photo", body: "" }).canCopy).toBe(false);
  });

  it("allows deleting, but not writing, in a read-only chat", () => {
    const permissions = getPermissions({}, { isWritable: false });

    expect(permissions).toMatchObject({ canReply: false, canEdit: false, canDelete: true });
  });
});

describe("validateBody", () => {
  it.each([
    [3_799, false, false],
    [3_800, true, false],
    [4_000, true, false],
    [4_001, true, true]
  ])("reports %i emoji as near the limit: %s, too long: %s", (length, isNearLimit, isTooLong) => {
    expect(validateBody("😀".repeat(length))).toEqual({ length, isNearLimit, isTooLong });
  });

  it("does not count surrounding whitespace", () => {
    expect(validateBody(" \n hi ").length).toBe(2);
  });
});
