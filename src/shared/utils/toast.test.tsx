import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderWithProviders } from "testing/render";
import { dismissToast, showToast } from "./toast";

beforeEach(async () => {
  jest.useFakeTimers();
  await renderWithProviders(<></>);
});

afterEach(() => {
  act(dismissToast);
  jest.useRealTimers();
});

it("replaces the toast on screen with a new one", () => {
  act(() => showToast("First"));
  act(() => showToast("Second"));
  expect(screen.queryByText("First")).toBeNull();
  expect(screen.getByText("Second")).toBeOnTheScreen();
});

it("removes a toast after its duration", () => {
  act(() => showToast("Copied"));
  act(() => jest.advanceTimersByTime(4_000));
  expect(screen.queryByText("Copied")).toBeNull();
});

it("gives a toast its full duration when it follows one that has just ended", () => {
  act(() => showToast("First"));
  act(() => jest.advanceTimersByTime(4_000));
  act(() => showToast("Second"));
  act(() => jest.advanceTimersByTime(3_000));
  expect(screen.getByText("Second")).toBeOnTheScreen();
});

it("runs the action when it is pressed", () => {
  const onPress = jest.fn();
  act(() => showToast("Deleted", { action: { label: "Undo", onPress } }));

  fireEvent.press(screen.getByRole("button", { name: "Undo" }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it("removes the toast when its action is pressed", () => {
  act(() => showToast("Deleted", { action: { label: "Undo", onPress: jest.fn() } }));

  fireEvent.press(screen.getByRole("button", { name: "Undo" }));

  expect(screen.queryByText("Deleted")).toBeNull();
});
