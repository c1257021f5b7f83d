import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import type { RootRoutes } from "core/navigation/routes";
import { conversationReceived } from "store/conversations/actions";
import { createConversation, createMessage, createProfile } from "testing/chats";
import { pressButton } from "testing/interactions";
import { renderWithProviders } from "testing/render";
import { createTestStore } from "testing/store";
import { NewGroupPage } from "./NewGroupPage";

jest.useFakeTimers();

const Stack = createNativeStackNavigator<RootRoutes>();
const EmptyPage = () => null;

const openPage = async (params?: RootRoutes["NewGroup"]) => {
  const context = await createTestStore();
  for (const id of ["ben", "cleo", "dara"]) {
    const conversation = createConversation({
      id,
      peer_id: id,
      profiles: [createProfile(id)],
      last_message: createMessage({ conversation_id: id, sender_id: id })
    });
    context.store.dispatch(conversationReceived(conversation));
  }
  const { navigation } = await renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={EmptyPage} />
      <Stack.Screen name="NewGroup" component={NewGroupPage} />
      <Stack.Screen name="Thread" component={EmptyPage} />
    </Stack.Navigator>,
    { context }
  );
  await act(async () => navigation.navigate("NewGroup", params));
  return navigation;
};

const togglePerson = (name: RegExp) => fireEvent.press(screen.getByRole("checkbox", { name }));

it("says how many more people a group needs", async () => {
  await openPage();

  togglePerson(/ben/);

  expect(screen.getByText("Add 1 more")).toBeOnTheScreen();
});

it("disables Next with one person", async () => {
  await openPage();

  togglePerson(/ben/);

  expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
});

it("asks before discarding a change to preselected members", async () => {
  await openPage({ memberIds: ["ben"] });
  togglePerson(/cleo/);

  await pressButton("Back");

  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  describe("the system's back button", () => {
    const pressBack = () => act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

    it("returns from the name to the members", async () => {
      await openPage({ memberIds: ["ben", "cleo"] });

      await pressBack();

      expect(screen.getByRole("button", { name: "Next" })).toBeOnTheScreen();
    });

    it("closes a screen that was opened above the form", async () => {
      const navigation = await openPage({ memberIds: ["ben", "cleo"] });
      await act(async () => navigation.navigate("Thread", { conversationId: "ben" }));

      await pressBack();

      expect(navigation.getCurrentRoute()?.name).toBe("NewGroup");
    });
  });
}
