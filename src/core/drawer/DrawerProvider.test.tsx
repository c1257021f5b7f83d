import { act, screen } from "@testing-library/react-native";
import { useEffect } from "react";
import { Text } from "shared/components/Text";
import { showToast } from "shared/utils/toast";
import { pressButton } from "testing/interactions";
import { renderWithProviders } from "testing/render";
import { useDrawer, type Drawer } from "./drawer-context";

const QUESTION = { title: "Leave group?", confirmLabel: "Leave" };

const Page = ({ onMount }: { onMount: (drawer: Drawer) => void }) => {
  const drawer = useDrawer();
  useEffect(() => onMount(drawer), [drawer, onMount]);
  return <Text>Page content</Text>;
};

const renderDrawer = async () => {
  const onMount = jest.fn<void, [Drawer]>();
  await renderWithProviders(<Page onMount={onMount} />);
  return onMount.mock.lastCall?.[0] as Drawer;
};

const askQuestion = (drawer: Drawer) => {
  const onAnswer = jest.fn();
  act(() => void drawer.confirm(QUESTION).then(onAnswer));
  return onAnswer;
};

it.each([
  ["Leave", true],
  ["Cancel", false]
])("resolves a confirmation after a press on %s to %s", async (buttonName, expected) => {
  const onAnswer = askQuestion(await renderDrawer());
  await pressButton(buttonName);
  expect(onAnswer).toHaveBeenCalledWith(expected);
});

it("resolves a confirmation to false when another drawer replaces it", async () => {
  const drawer = await renderDrawer();
  const onAnswer = askQuestion(drawer);
  await act(async () => drawer.showMenu({ actions: [] }));
  expect(onAnswer).toHaveBeenCalledWith(false);
});

it("lets a menu action open the next drawer", async () => {
  const drawer = await renderDrawer();
  act(() =>
    drawer.showMenu({ actions: [{ label: "Exit", onPress: () => drawer.confirm(QUESTION) }] })
  );
  await pressButton("Exit");
  expect(screen.getByText("Leave group?")).toBeOnTheScreen();
});

it("dismisses the current toast when it opens", async () => {
  const drawer = await renderDrawer();
  act(() => showToast("App lock is on"));
  askQuestion(drawer);
  expect(screen.queryByText("App lock is on")).toBeNull();
});

it("hides the page from screen readers only while it is open", async () => {
  askQuestion(await renderDrawer());
  expect(screen.queryByText("Page content")).toBeNull();
  await pressButton("Cancel");
  expect(screen.getByText("Page content")).toBeOnTheScreen();
});
