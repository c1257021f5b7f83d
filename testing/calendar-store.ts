import type { Conversation } from "shared/api/models";
import type { CalendarItem } from "store/calendar/items";
import { createConversationChanges } from "./chats";
import { createFakeHttp } from "./fake-http";
import { createFakeServices } from "./services";
import { createTestStore, type TestContext } from "./store";

/** A Tuesday morning in the phone's zone. */
const NOW = "2027-03-23T09:00:00";

export const setUpCalendarClock = (): void => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
  afterEach(() => jest.useRealTimers());
};

export const getTimeAfter = (minutes: number): string =>
  new Date(Date.parse(NOW) + minutes * 60_000).toISOString();

type Options = { services?: TestContext["services"]; conversations?: Conversation[] };

/** Starts a signed-in store whose server has `items`. Changing the array changes the server. */
export const createCalendarStore = async (
  items: CalendarItem[] = [],
  { services = createFakeServices(), conversations = [] }: Options = {}
): Promise<TestContext> => {
  const http = createFakeHttp();
  http.on("GET /calendar", () => ({ items: [...items] }));
  http.on("GET /calendar/pending", () => ({ items: [...items] }));
  http.on("POST /conversations/changes", ({ body }) =>
    createConversationChanges(conversations, body)
  );
  const context = await createTestStore({ http, services });
  await jest.advanceTimersByTimeAsync(200);
  return context;
};
