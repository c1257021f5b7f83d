import { act, screen } from "@testing-library/react-native";
import { useEffect } from "react";
import { Text } from "shared/components/Text";
import { showToast } from "shared/utils/toast";
import { pressButton } from "testing/interactions";
import { renderWithProviders } from "testing/render";
import { useDrawer, type Drawer } from "./drawer-context";

const CONFIRM_OPTIONS = { title: "Leave group?", confirmLabel: "Leave" };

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

const openConfirmation = (drawer: Drawer) => {
  const onResolve = jest.fn();
  act(() => void drawer.confirm(CONFIRM_OPTIONS).then(onResolve));
  return onResolve;
};

it.each([
  ["Leave", true],
  ["Cancel", false]
])("resolves a confirmation after a press on %s to %s", async (buttonName, expected) => {
  const onResolve = openConfirmation(await renderDrawer());
  await pressButton(buttonName);
  expect(onResolve).toHaveBeenCalledWith(expected);
});

it("resolves a confirmation to false when another drawer replaces it", async () => {
  const drawer = await renderDrawer();
  const onResolve = openConfirmation(drawer);
  await act(async () => drawer.showMenu({ actions: [] }));
  expect(onResolve).toHaveBeenCalledWith(false);
});

it("lets a menu action open the next drawer", async () => {
  const drawer = await renderDrawer();
  act(() =>
    drawer.showMenu({
      actions: [{ label: "Exit", onPress: () => drawer.confirm(CONFIRM_OPTIONS) }]
    })
  );
  await pressButton("Exit");
  expect(screen.getByText("Leave group?")).toBeOnTheScreen();
});

it("dismisses the current toast when it opens", async () => {
  const drawer = await renderDrawer();
  act(() => showToast("App lock is on"));
  openConfirmation(drawer);
  expect(screen.queryByText("App lock is on")).toBeNull();
});

it("hides the page from screen readers while it is open", async () => {
  openConfirmation(await renderDrawer());

  expect(screen.queryByText("Page content")).toBeNull();
});

it("exposes the page to screen readers after it closes", async () => {
  openConfirmation(await renderDrawer());

  await pressButton("Cancel");

  expect(screen.getByText("Page content")).toBeOnTheScreen();
});
