import { act, fireEvent, screen } from "@testing-library/react-native";
import type { RootRoutes } from "core/navigation/routes";
import { ThreadPage } from "features/thread/pages/ThreadPage";
import { createChatStore, FakeChat, settleStore } from "./fake-chat";
import { failWithNetworkError } from "./fake-http";
import { createPageProps } from "./page-props";
import { renderWithProviders } from "./render";
import type { TestContext } from "./store";

/** An hour after the times that `createMessage` assigns. */
export const THREAD_NOW = new Date("2027-01-12T10:00:00Z");

export const settleThread = (): Promise<void> => act(settleStore);

/** A chat of `count` messages from Ben, all of them read. */
export const createReadChat = (count: number): FakeChat => {
  const chat = new FakeChat();
  chat.addMessages(count);
  chat.markRead(count);
  return chat;
};

export const failPageRequests = (chat: FakeChat): jest.SpyInstance =>
  jest.spyOn(chat, "getPage").mockImplementation(failWithNetworkError);

type Options = {
  params?: Partial<RootRoutes["Thread"]>;
  /** Runs after the store has synchronized, and before the thread is rendered. */
  arrange?: (context: TestContext) => unknown;
};

/** Renders the thread of `chat` on a real store. Needs Jest's fake timers. */
export const renderThread = async (chat: FakeChat, options: Options = {}) => {
  const { params, arrange } = options;
  const context = await createChatStore(chat);
  await arrange?.(context);
  const props = createPageProps("Thread", { conversationId: "chat", ...params });
  const result = await renderWithProviders(<ThreadPage {...props} />, {
    context,
    routeNames: ["GroupInfo", "Forward", "PhotoViewer"]
  });
  await settleThread();
  return result;
};

export const openMessageMenu = (text: string): Promise<void> =>
  act(async () => fireEvent(screen.getByText(text), "longPress"));
