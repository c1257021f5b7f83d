import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { expect, test } from "@playwright/test";
import { getConversation, listMessages } from "shared/api/generated";
import type { Message } from "shared/api/models";
import { createGroup } from "store/conversations/group-thunks";
import { selectConversation } from "store/conversations/selectors";
import { openDirectConversation } from "store/conversations/thunks";
import { getFirstSequence } from "store/messages/range";
import { selectThread } from "store/messages/selectors";
import { createDeployment, type Deployment } from "./support/deployment";
import { Phone } from "./support/phone";
import type { ManagedProcess } from "./support/processes";
import { retryUntilSuccess, waitUntil } from "./support/waiting";

const PHONE_COUNT = 20;
const GROUP_SIZE = 5;
const MESSAGES_PER_PHONE = 100;
const SEND_INTERVAL_MS = 100;

let deployment: Deployment;
let phones: Phone[] = [];

test.describe.configure({ timeout: 600_000 });

test.beforeEach(async () => {
  deployment = await createDeployment();
  await deployment.start();
  phones = Array.from(
    { length: PHONE_COUNT },
    (_, index) => new Phone(deployment.servers[index % 2 ? 1 : 0].proxy.url)
  );
  await Promise.all(phones.map((phone, index) => phone.signUp(`Person ${index}`)));
});

test.afterEach(async () => {
  phones.forEach(({ store }) => store.stop());
  await deployment?.remove();
});

/** Consecutive phones are on different server processes, so every conversation needs Redis. */
const createConversations = async (size: number): Promise<void> => {
  for (let start = 0; start < phones.length; start += size) {
    const members = phones.slice(start, start + size);
    const memberIds = members.slice(1).map(({ accountId }) => accountId);
    const createConversation =
      size === 2
        ? openDirectConversation(memberIds[0]!)
        : createGroup({ clientId: randomUUID(), title: "Team", memberIds });
    await retryUntilSuccess(async () => {
      const id = await members[0]!.store.dispatch(createConversation);
      members.forEach(({ conversationIds }) => conversationIds.push(id));
    });
  }
};

const fetchHistory = async ({ store }: Phone, conversationId: string): Promise<Message[]> => {
  const request = { client: store.dependencies.client, path: { conversation_id: conversationId } };
  const history: Message[] = [];
  for (let after: number | null = 0; after !== null;) {
    const page = await listMessages({ ...request, query: { after, limit: 200 } });
    history.push(...page.data.items);
    after = page.data.next_cursor as number | null;
  }
  return history;
};

const expectOwnMessagesIntact = (phone: Phone, histories: Message[][]): void => {
  const ownHistories = histories.map((history) =>
    history.filter(({ sender_id }) => sender_id === phone.accountId)
  );
  const getIndexes = (messages: Message[]) => messages.map(({ body }) => Number(body));
  const sortIndexes = (indexes: number[]) => [...indexes].sort((first, second) => first - second);

  expect(sortIndexes(getIndexes(ownHistories.flat())), "each message is stored once").toEqual([
    ...Array(MESSAGES_PER_PHONE).keys()
  ]);
  expect(ownHistories.flat(), "acknowledged messages are stored as acknowledged").toEqual(
    expect.arrayContaining(phone.acknowledgedMessages)
  );
  for (const history of ownHistories) {
    const indexes = getIndexes(
      history.filter(({ client_id }) => !phone.failedClientIds.has(client_id))
    );
    expect(indexes, "messages are stored in the order sent").toEqual(sortIndexes(indexes));
  }
};

const expectCacheEqualToServer = async ({ store }: Phone, id: string, history: Message[]) => {
  const request = { client: store.dependencies.client, path: { conversation_id: id } };
  const { revision, last_message, unread_count } = (await getConversation(request)).data;
  const state = store.getState();
  const range = selectThread(state, id)?.latest;

  expect(selectConversation(state, id)).toMatchObject({ revision, last_message, unread_count });
  expect(range?.syncedRevision, "the thread has caught up").toBe(revision);
  expect(range!.messages).toEqual(history.slice(getFirstSequence(range!) - 1));
};

const expectEqualToServer = async (phone: Phone): Promise<void> => {
  const histories: Message[][] = [];
  for (const id of phone.conversationIds) {
    await retryUntilSuccess(async () => histories.push(await fetchHistory(phone, id)));
    await retryUntilSuccess(() => expectCacheEqualToServer(phone, id, histories.at(-1)!));
  }
  expectOwnMessagesIntact(phone, histories);
};

test("no message is lost, duplicated or reordered while servers, databases and connections fail", async () => {
  const { servers, postgres, redis } = deployment;
  await createConversations(2);
  await createConversations(GROUP_SIZE);

  const restartProcess = async (process: ManagedProcess) => {
    await process.kill();
    await process.start();
  };
  const faults = {
    "drop every connection": async () => servers.forEach(({ proxy }) => proxy.dropConnections()),
    "kill one server process": () => restartProcess(servers[0]),
    "kill Redis": () => restartProcess(redis),
    "crash PostgreSQL": () => restartProcess(postgres),
    "kill both server processes": () => Promise.all(servers.map(restartProcess))
  };
  const roundSize = MESSAGES_PER_PHONE / Object.keys(faults).length;
  const getAcknowledgedCount = () =>
    phones.reduce((total, phone) => total + phone.acknowledgedMessages.length, 0);

  for (const [round, [name, injectFault]] of Object.entries(faults).entries()) {
    await test.step(name, async () => {
      const faultThreshold = getAcknowledgedCount() + 4 * PHONE_COUNT;
      const sendMessages = async () => {
        for (let index = round * roundSize; index < (round + 1) * roundSize; index += 1) {
          await Promise.all(phones.map((phone) => phone.sendNumberedMessage(index)));
          await delay(SEND_INTERVAL_MS);
        }
      };
      const injectFaultUnderLoad = async () => {
        await waitUntil(
          "messages are being acknowledged",
          () => getAcknowledgedCount() >= faultThreshold
        );
        await injectFault();
      };
      await Promise.all([sendMessages(), injectFaultUnderLoad()]);
      await phones[round]!.restart();
    });
  }

  await test.step("empty the outboxes", () =>
    waitUntil("every outbox is empty", () => {
      phones.forEach((phone) => phone.retryFailedEntries());
      return phones.every((phone) => phone.getOutbox().length === 0);
    }));
  // This runs the same synchronization as the 60 s poll, which finds a dropped last event.
  phones.forEach((phone) => phone.returnToForeground());

  await test.step("compare with the server", () => Promise.all(phones.map(expectEqualToServer)));
  const failedCount = phones.reduce((total, phone) => total + phone.failedClientIds.size, 0);
  test.info().annotations.push({ type: "retried by the user", description: String(failedCount) });
});
