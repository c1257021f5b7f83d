import { createFollowUp, createReminder, createTodo } from "testing/calendar-items";
import { createCalendarStore, getTimeAfter, setUpCalendarClock } from "testing/calendar-store";
import { createMessage } from "testing/chats";
import { failWith } from "testing/fake-http";
import { createTestStore, type TestContext } from "testing/store";
import { selectCalendarEntries } from "../outbox/selectors";
import { MAX_CACHED_MONTHS, getCachedItems } from "./cache";
import { createMonthQuery } from "./queries";
import { selectFailedEntries, selectUnsentWrites } from "./selectors";
import { deletionStarted } from "./slice";
import {
  createDeletion,
  createItem,
  recreateItem,
  setTodoDone,
  undoDeletion,
  updateItem
} from "./thunks";
import { UNDO_TIMEOUT_MS } from "./write-listeners";

setUpCalendarClock();

const todo = createTodo();
const TODO_PATH = `/todos/${todo.id}`;

const flushWrites = () => jest.advanceTimersByTimeAsync(50);

const getBodies = ({ http }: TestContext, route: string) =>
  http.getRequests(route).map(({ body }) => body);

test("a reminder saved offline is sent with the time of the save", async () => {
  const context = await createCalendarStore();
  const { store, services, http } = context;
  http.on("POST /reminders", ({ body }) => body);
  services.network.setOnline(false);
  const saved_at = new Date().toISOString();
  store.dispatch(createItem(createReminder({ remind_at: getTimeAfter(5) })));

  jest.setSystemTime(new Date(getTimeAfter(60)));
  services.network.setOnline(true);
  await flushWrites();

  expect(getBodies(context, "POST /reminders")).toMatchObject([{ saved_at }]);
});

test("an update sends only the fields that changed", async () => {
  const context = await createCalendarStore([todo]);
  context.http.on(`PATCH ${TODO_PATH}`, () => todo);
  context.store.dispatch(updateItem(todo, { ...todo, title: "Renew visa" }));
  await flushWrites();
  expect(getBodies(context, `PATCH ${TODO_PATH}`)).toEqual([
    { title: "Renew visa", saved_at: expect.any(String) }
  ]);
});

test("the server's answer is cached by the time the write leaves the outbox", async () => {
  const { store, http } = await createCalendarStore();
  http.on("POST /todos", () => todo);
  store.dispatch(createItem(todo));
  await flushWrites();
  expect(selectCalendarEntries(store.getState())).toEqual([]);
  expect(getCachedItems(store.dependencies.queryClient)).toEqual([todo]);
});

test("a refused update stays visible as a failure", async () => {
  const { store, http } = await createCalendarStore([todo]);
  http.on(`PATCH ${TODO_PATH}`, failWith(404, "not_found"));
  store.dispatch(setTodoDone(todo, true));
  await flushWrites();
  expect(selectFailedEntries(store.getState())).toHaveLength(1);
  expect(selectUnsentWrites(store.getState())).toHaveLength(1);
});

test("editing an item whose create failed creates it with the edit", async () => {
  const context = await createCalendarStore();
  context.http.on("POST /todos", failWith(422, "invalid_input"));
  context.store.dispatch(createItem(todo));
  await flushWrites();

  context.http.on("POST /todos", ({ body }) => body);
  context.http.on(`PATCH ${TODO_PATH}`, () => todo);
  context.store.dispatch(updateItem(todo, { ...todo, title: "Renew visa" }));
  await flushWrites();

  expect(getBodies(context, "POST /todos").at(-1)).toMatchObject({ title: "Renew visa" });
  expect(selectCalendarEntries(context.store.getState())).toEqual([]);
});

test("recreateItem creates an edited to-do that another phone has deleted", async () => {
  const context = await createCalendarStore([todo]);
  context.http.on(`PATCH ${TODO_PATH}`, failWith(404, "not_found"));
  context.http.on("POST /todos", ({ body }) => body);
  context.store.dispatch(updateItem(todo, { ...todo, title: "Renew visa" }));
  await flushWrites();

  context.store.dispatch(recreateItem(todo.id));
  await flushWrites();

  expect(getBodies(context, "POST /todos")).toMatchObject([{ title: "Renew visa" }]);
  expect(selectCalendarEntries(context.store.getState())).toEqual([]);
});

test("recreateItem omits a source message that the server did not find", async () => {
  const context = await createCalendarStore();
  context.http.on("POST /todos", failWith(404, "not_found"));
  context.store.dispatch(createItem({ ...todo, source_message_id: "m1" }));
  await flushWrites();

  context.store.dispatch(recreateItem(todo.id));
  await flushWrites();

  expect(getBodies(context, "POST /todos").at(-1)).toMatchObject({ source_message_id: null });
});

describe("a deletion", () => {
  let context: TestContext;
  const getDeleteCount = () => context.http.getRequests(`DELETE ${TODO_PATH}`).length;

  beforeEach(async () => {
    context = await createCalendarStore([todo]);
    context.http.on(`DELETE ${TODO_PATH}`, () => "");
    context.store.dispatch(deletionStarted(createDeletion(todo)));
  });

  test("is sent once the undo timeout has passed", async () => {
    await jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS - 1);
    expect(getDeleteCount()).toBe(0);
    await flushWrites();
    expect(getDeleteCount()).toBe(1);
  });

  test("is never sent after an undo", async () => {
    context.store.dispatch(undoDeletion(todo));
    await jest.advanceTimersByTimeAsync(2 * UNDO_TIMEOUT_MS);
    expect(getDeleteCount()).toBe(0);
  });

  test("is sent at once when the app enters the background", async () => {
    context.services.appState.setStatus("background");
    await flushWrites();
    expect(getDeleteCount()).toBe(1);
  });

  test("that was sent from the background is undone by creating the item again", async () => {
    context.http.on("POST /todos", () => todo);
    context.services.appState.setStatus("background");
    await flushWrites();
    context.services.appState.setStatus("active");

    context.store.dispatch(undoDeletion(todo));
    await flushWrites();

    expect(getBodies(context, "POST /todos")).toMatchObject([{ id: todo.id, title: todo.title }]);
  });

  test("is sent after a restart within the undo timeout", async () => {
    await jest.advanceTimersByTimeAsync(2_000);
    context.store.stop();
    await createTestStore(context);
    await flushWrites();
    expect(getDeleteCount()).toBe(1);
  });

  test("succeeds when the item is already gone", async () => {
    context.http.on(`DELETE ${TODO_PATH}`, failWith(404, "not_found"));
    await jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS + 50);
    expect(selectCalendarEntries(context.store.getState())).toEqual([]);
  });
});

test.each([
  ["awaited-chat", 1],
  ["other-chat", 0]
])("a message in %s refreshes follow-ups %i times", async (conversation_id, refreshCount) => {
  const thread = { conversation_id: "awaited-chat", message_id: "m1", sequence: 1, replied: false };
  const { services, http } = await createCalendarStore([createFollowUp({ threads: [thread] })]);
  await jest.advanceTimersByTimeAsync(500);
  const requestCount = http.getRequests("GET /calendar/pending").length;

  services.socketServer.emit("message:new", createMessage({ conversation_id }));
  await jest.advanceTimersByTimeAsync(500);

  expect(http.getRequests("GET /calendar/pending")).toHaveLength(requestCount + refreshCount);
});

test("leaving the foreground keeps only the months nearest to today in the cache", async () => {
  const { store, services } = await createCalendarStore();
  const { client, queryClient } = store.dependencies;
  const months = Array.from({ length: MAX_CACHED_MONTHS + 3 }, (_, index) => `2027-0${index + 1}`);
  await Promise.all(
    months.map((month) => queryClient.prefetchQuery(createMonthQuery(client, month)))
  );

  services.appState.setStatus("background");

  const isCached = (month: string) =>
    queryClient.getQueryData(createMonthQuery(client, month).queryKey);
  expect(months.filter(isCached)).toEqual(months.slice(0, MAX_CACHED_MONTHS));
});
