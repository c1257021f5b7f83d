import fc from "fast-check";
import { createChatStore, FakeChat } from "testing/fake-chat";
import { selectConversation } from "../conversations/selectors";
import { markRead } from "../conversations/slice";
import type { AppStore } from "../create-store";
import { loadNewer, loadOlder, openWindow } from "../messages/paging";
import { getFirstSequence } from "../messages/range";
import { selectThread } from "../messages/selectors";
import { sendMessage } from "../messages/sending";
import { POLL_INTERVAL_MS } from "./listeners";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const INITIAL_MESSAGE_COUNT = 130;

/** A phone whose events and responses wait in the network until a step releases them. */
const createScenario = async () => {
  const chat = new FakeChat();
  chat.addMessages(INITIAL_MESSAGE_COUNT);
  const events: (() => void)[] = [];
  const eventLog: (() => void)[] = [];
  const responses: (() => void)[] = [];
  const network = { isDelaying: false };
  const { store, services } = await createChatStore(chat, {
    deliver: (response) =>
      network.isDelaying
        ? new Promise((resolve) => responses.push(() => resolve(response)))
        : response
  });
  network.isDelaying = true;
  chat.publish = (name, payload) => {
    const deliver = () => services.socketServer.emit(name, payload);
    events.push(deliver);
    eventLog.push(deliver);
  };
  return { chat, store, services, events, eventLog, responses, network };
};

type Scenario = Awaited<ReturnType<typeof createScenario>>;

const removeAnyItem = (queue: (() => void)[], seed: number) =>
  queue.splice(seed % queue.length, 1)[0];
const pickSequence = ({ messages }: FakeChat, seed: number) =>
  messages.length - (seed % Math.min(messages.length, seed % 2 ? 4 : INITIAL_MESSAGE_COUNT));

const STEPS = {
  receiveMessage: ({ chat }) => chat.addMessage(),
  receiveBurst: ({ chat, events }, seed) => {
    chat.addMessages(seed % 2 ? 60 : 210);
    events.length = 0;
  },
  sendMessage: ({ store }, seed) =>
    store.dispatch(sendMessage({ conversationId: "chat", body: `${seed}` })),
  editMessage: ({ chat }, seed) =>
    chat.changeMessage(pickSequence(chat, seed), { body: `Edit ${seed}` }),
  addReaction: ({ chat }, seed) =>
    chat.changeMessage(pickSequence(chat, seed), {
      reactions: [{ emoji: seed % 3 ? "👍" : "🎉", user_ids: ["ben"] }]
    }),
  deleteMessage: ({ chat }, seed) =>
    chat.changeMessage(pickSequence(chat, seed), { deleted: true, body: "" }),
  markRead: ({ store }, seed) => {
    const last = selectConversation(store.getState(), "chat")?.last_sequence ?? 0;
    store.dispatch(markRead({ conversationId: "chat", sequence: last - (seed % 3) }));
  },
  markReadOnOtherDevice: ({ chat }, seed) => chat.markRead(pickSequence(chat, seed)),
  toggleMuted: ({ chat }) => {
    chat.fields = { muted: !chat.fields.muted };
    chat.publish("conversation:changed", { conversation_id: "chat" });
  },
  loadOlder: ({ store }) => store.dispatch(loadOlder("chat")),
  loadNewer: ({ store }) => store.dispatch(loadNewer("chat")),
  openWindow: ({ chat, store }, seed) =>
    store.dispatch(openWindow({ conversationId: "chat", sequence: pickSequence(chat, seed) })),
  deliverEventsInOrder: ({ events }) => events.splice(0).forEach((deliver) => deliver()),
  deliverAnyEvent: ({ events }, seed) => removeAnyItem(events, seed)?.(),
  repeatEvent: ({ eventLog }, seed) => eventLog.at(-1 - (seed % 6))?.(),
  dropEvent: ({ events }, seed) => removeAnyItem(events, seed),
  deliverResponse: ({ responses }, seed) => removeAnyItem(responses, seed)?.(),
  reconnect: ({ services }) => [false, true].forEach(services.network.setOnline)
} satisfies Record<string, (scenario: Scenario, seed: number) => unknown>;

const stepArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom(...(Object.keys(STEPS) as (keyof typeof STEPS)[])),
    fc.constantFrom(
      "editMessage",
      "repeatEvent",
      "loadOlder",
      "deliverEventsInOrder",
      "deliverResponse"
    )
  ),
  seed: fc.nat(1_000),
  elapsedMs: fc.constantFrom(0, 300)
});

const getCachedRange = (store: AppStore) => {
  const range = selectThread(store.getState(), "chat")?.latest;
  if (!range) throw new Error('the thread "chat" is not cached');
  return range;
};

const findMissedSequences = ({ chat, store }: Scenario): number[] => {
  const range = getCachedRange(store);
  const cached = new Set(range.messages);
  return chat.messages
    .slice(getFirstSequence(range) - 1)
    .filter((message) => message.revision <= range.syncedRevision && !cached.has(message))
    .map(({ sequence }) => sequence);
};

type Step = { name: keyof typeof STEPS; seed: number; elapsedMs: number };

const runSteps = async (scenario: Scenario, steps: Step[]): Promise<void> => {
  for (const { name, seed, elapsedMs } of steps) {
    STEPS[name](scenario, seed);
    await jest.advanceTimersByTimeAsync(elapsedMs);
    expect(findMissedSequences(scenario)).toEqual([]);
  }
};

const expectConvergence = async ({ chat, store, network, responses }: Scenario): Promise<void> => {
  network.isDelaying = false;
  responses.forEach((deliver) => deliver());
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);

  const range = getCachedRange(store);
  const { members: _members, profiles: _profiles, ...expected } = chat.getConversation();
  expect(range.messages).toEqual(chat.messages.slice(getFirstSequence(range) - 1));
  expect(selectConversation(store.getState(), "chat")).toMatchObject(expected);
};

// All 150 scenarios count against one test's timeout.
const PROPERTY_TIMEOUT_MS = 180_000;

it(
  "keeps cached state plus events equal to freshly fetched state",
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 40, size: "max" }), async (steps) => {
        const scenario = await createScenario();
        try {
          await runSteps(scenario, steps);
          await expectConvergence(scenario);
        } finally {
          scenario.store.stop();
        }
      }),
      // Shrinking replays hundreds of scenarios. Remove `endOnFailure` to get a minimal one.
      { seed: 20270112, numRuns: 150, endOnFailure: true }
    ),
  PROPERTY_TIMEOUT_MS
);
