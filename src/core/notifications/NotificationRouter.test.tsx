import { NavigationContainer } from "@react-navigation/native";
import { act, render } from "@testing-library/react-native";
import { DrawerProvider } from "core/drawer";
import { navigationRef } from "core/navigation/navigation-ref";
import { Stack } from "core/navigation/stack";
import { appUnlocked } from "store/app-lock/slice";
import { lockEnabled } from "store/settings/slice";
import { createTestStore, signInAs, type TestContext } from "testing/store";
import { AppProviders } from "../../AppProviders";
import { NotificationRouter } from "./NotificationRouter";

const MESSAGE_DATA = { type: "message", conversation_id: "chat", message_id: "id", sequence: 1 };

const EmptyPage = () => null;

const renderRouter = async ({ store, services }: TestContext) => {
  render(
    <AppProviders services={services} store={store}>
      <NavigationContainer ref={navigationRef}>
        <DrawerProvider>
          <Stack.Navigator>
            <Stack.Screen name="Tabs" component={EmptyPage} />
            <Stack.Screen name="Thread" component={EmptyPage} />
            <Stack.Screen name="CalendarItem" component={EmptyPage} />
          </Stack.Navigator>
          <NotificationRouter />
        </DrawerProvider>
      </NavigationContainer>
    </AppProviders>
  );
  await act(async () => {});
};

const tapNotification = ({ services }: TestContext, data: Record<string, unknown>) =>
  services.push.open({ id: "push", title: null, body: null, data });

it("opens the chat of a tap that preceded the first render", async () => {
  const context = await createTestStore();
  tapNotification(context, MESSAGE_DATA);
  await renderRouter(context);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: "Thread",
    params: { conversationId: "chat" }
  });
});

it("opens the item of a calendar alert", async () => {
  const context = await createTestStore();
  await renderRouter(context);
  await act(async () =>
    tapNotification(context, { type: "calendar", item_kind: "meeting", item_id: "id" })
  );

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: "CalendarItem",
    params: { kind: "meeting", id: "id" }
  });
});

it("opens another chat above the current one", async () => {
  const context = await createTestStore();
  await renderRouter(context);
  act(() => navigationRef.navigate("Thread", { conversationId: "other" }));

  await act(async () => tapNotification(context, MESSAGE_DATA));

  expect(navigationRef.getRootState().routes).toMatchObject([
    { name: "Tabs" },
    { params: { conversationId: "other" } },
    { params: { conversationId: "chat" } }
  ]);
});

it("does not open the current chat again", async () => {
  const context = await createTestStore();
  await renderRouter(context);
  act(() => navigationRef.navigate("Thread", { conversationId: "chat" }));

  await act(async () => tapNotification(context, MESSAGE_DATA));

  expect(navigationRef.getRootState().routes).toHaveLength(2);
});

it("waits for the app to be unlocked", async () => {
  const context = await createTestStore();
  context.store.dispatch(lockEnabled({ pinLength: 4 }));
  context.services.appState.setStatus("background");
  tapNotification(context, MESSAGE_DATA);
  await renderRouter(context);
  expect(navigationRef.getCurrentRoute()?.name).toBe("Tabs");

  await act(async () => void context.store.dispatch(appUnlocked()));
  expect(navigationRef.getCurrentRoute()?.name).toBe("Thread");
});

it("does not carry a tap over to the next sign-in", async () => {
  const context = await createTestStore({ isSignedIn: false });
  tapNotification(context, MESSAGE_DATA);
  await signInAs(context.store);
  await renderRouter(context);

  expect(navigationRef.getCurrentRoute()?.name).toBe("Tabs");
});
