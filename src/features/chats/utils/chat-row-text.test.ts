import { getChatRowLabel, getPreviewLine } from "./chat-row-text";

it("isolates a right-to-left sender, so the preview reads name, colon, text", () => {
  expect(getPreviewLine({ senderName: "نور", text: "ok!" })).toBe("\u200e\u2068نور\u2069: ok!");
});

it("names in the label the states that the row shows only as icons", () => {
  const preview = { kind: "text", senderName: null, text: "hi", status: "failed", time: "" };
  const flags = { isMuted: true, isPinned: true, isOnline: true };

  const label = getChatRowLabel({ title: "Ben", unreadCount: 2, preview, time: "9:41", ...flags });

  expect(label).toBe("Ben, 2 unread, hi, not sent, 9:41, online, muted, pinned");
});
