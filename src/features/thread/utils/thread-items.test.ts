import type { Message } from "shared/api/models";
import type { MessageEntry } from "store/outbox/types";
import { createMessage } from "testing/chats";
import { buildThreadItems, findItemIndex, getContextStartIndex } from "./thread-items";

type Options = Parameters<typeof buildThreadItems>[0];

const toIso = (localTime: string) => new Date(localTime).toISOString();

const createMessages = (...fields: Partial<Message>[]) =>
  fields.map((field, index) =>
    createMessage({ sequence: index + 1, created_at: toIso("2027-01-12T09:00"), ...field })
  );

const ENTRY: MessageEntry = {
  id: "client-id",
  kind: "message",
  queueKey: "chat",
  createdAt: toIso("2027-01-12T09:00"),
  status: "pending",
  failureCount: 0,
  errorCode: null,
  payload: {
    conversationId: "chat",
    body: "Hi",
    quote: null,
    photo: null,
    forwardedMessageId: null
  }
};

const buildItems = (
  messages: Message[],
  { hasOlder = false, hasNewer = false, ...options }: Partial<Options & Options["timeline"]> = {}
) =>
  buildThreadItems({
    timeline: { messages, hasOlder, hasNewer },
    entries: [],
    accountId: "ana",
    unreadMarker: null,
    ...options
  });

const getLayout = (...parameters: Parameters<typeof buildItems>) =>
  buildItems(...parameters)
    .map((item) => (item.type !== "message" ? item.type : item.isGroupStart ? "first" : "next"))
    .join(" ");

describe("grouping", () => {
  it.each<[string, Partial<Message>, string]>([
    ["continues for 2 minutes", { created_at: toIso("2027-01-12T09:02:00") }, "day first next"],
    ["ends after 2 minutes", { created_at: toIso("2027-01-12T09:02:01") }, "day first first"],
    ["ends when the sender changes", { sender_id: "ana" }, "day first first"]
  ])("%s", (_name, second, expected) => {
    expect(getLayout(createMessages({}, second))).toBe(expected);
  });

  it("ends at a system line", () => {
    expect(getLayout(createMessages({}, { kind: "system" }, {}))).toBe("day first system first");
  });

  it("does not join two deleted accounts", () => {
    const messages = createMessages({ sender_id: null }, { sender_id: null });

    expect(getLayout(messages)).toBe("day first first");
  });
});

describe("day separators", () => {
  it("separates at local midnight", () => {
    const messages = createMessages(
      { created_at: toIso("2027-01-12T23:59:30") },
      { created_at: toIso("2027-01-13T00:00:00") }
    );

    expect(getLayout(messages)).toBe("day first day first");
  });

  it("omits the first one while older messages exist", () => {
    expect(getLayout(createMessages({}), { hasOlder: true })).toBe("first");
  });

  it("does not go back a day for an unsent message that was written earlier", () => {
    const messages = createMessages({ created_at: toIso("2027-01-14T09:00") });

    expect(getLayout(messages, { entries: [ENTRY] })).toBe("day first first");
  });
});

describe("unread separator", () => {
  const unreadMarker = { afterSequence: 1, count: 1 };

  it("precedes the first unread message and starts a group", () => {
    expect(getLayout(createMessages({}, {}), { unreadMarker })).toBe("day first unread first");
  });

  it.each<[string, Partial<Message>, string]>([
    ["an own message", { sender_id: "ana" }, "day first first unread first"],
    ["a deleted message", { deleted: true }, "day first next unread first"],
    ["a line about the group", { kind: "system", sender_id: null }, "day first system unread first"]
  ])("skips %s", (_name, second, expected) => {
    expect(getLayout(createMessages({}, second, {}), { unreadMarker })).toBe(expected);
  });

  it("precedes a missed call, which counts as unread", () => {
    const messages = createMessages({}, { kind: "system", sender_id: "ben" });

    expect(getLayout(messages, { unreadMarker })).toBe("day first unread system");
  });

  it("is omitted while the first unread message is not loaded", () => {
    const messages = createMessages({ sequence: 60 });

    expect(getLayout(messages, { unreadMarker, hasOlder: true })).toBe("first");
  });
});

describe("unsent messages", () => {
  it("keeps its key when it is stored", () => {
    const stored = createMessages({ sender_id: "ana", client_id: ENTRY.id });

    expect(buildItems([], { entries: [ENTRY] }).at(-1)?.key).toBe(buildItems(stored).at(-1)?.key);
  });

  it("is left out of an older window", () => {
    expect(getLayout(createMessages({}), { entries: [ENTRY], hasNewer: true })).toBe("day first");
  });
});

it("findItemIndex returns the next row for a sequence that the user cannot see", () => {
  const items = buildItems(createMessages({ sequence: 1 }, { sequence: 5 }));

  expect(findItemIndex(items, 3)).toBe(2);
});

describe("getContextStartIndex", () => {
  it("includes three short rows", () => {
    expect(getContextStartIndex(buildItems(createMessages({}, {}, {}, {}, {})), 5)).toBe(2);
  });

  it("stops below a row that may be tall", () => {
    const items = buildItems(createMessages({}, {}, { kind: "photo" }, {}, {}));

    expect(getContextStartIndex(items, 5)).toBe(4);
  });
});
