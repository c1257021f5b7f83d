import { act, fireEvent, screen } from "@testing-library/react-native";
import type { CallHistoryEntry } from "shared/api/generated";
import { buildFinishedCall } from "testing/calls";
import { renderWithProviders } from "testing/render";
import { createTestStore } from "testing/store";
import { CallsPage } from "./CallsPage";

// With real timers, FlashList's first layout can continue outside act() after a query has resolved.
jest.useFakeTimers();

const MISSED_ENTRY: CallHistoryEntry = {
  id: "call-1",
  conversation_id: "chat",
  media: "video",
  outcome: "missed",
  started_at: "2027-01-12T10:00:00Z",
  duration_seconds: null
};

const renderHistory = async (entries: CallHistoryEntry[]) => {
  const context = await createTestStore();
  context.http.on("GET /calls", ({ query }) => ({
    items: entries.filter(({ outcome }) => query.missed === "false" || outcome === "missed"),
    next_cursor: null
  }));
  return renderWithProviders(<CallsPage />, { context });
};

it("offers a first call when the history is empty", async () => {
  await renderHistory([]);

  expect(await screen.findByRole("button", { name: "Start a call" })).toBeOnTheScreen();
});

it("offers a retry when the history fails to load", async () => {
  await renderWithProviders(<CallsPage />);

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

it("calls back with one tap, in the same media", async () => {
  const { http } = await renderHistory([MISSED_ENTRY]);

  fireEvent.press(await screen.findByRole("button", { name: /^Video call/ }));
  await screen.findByText(/Can.t reach server/);

  expect(http.getRequests("POST /calls")[0]?.body).toEqual({
    conversation_id: "chat",
    media: "video"
  });
});

it("filters out answered calls", async () => {
  await renderHistory([{ ...MISSED_ENTRY, outcome: "incoming", duration_seconds: 75 }]);
  await screen.findByText("Incoming · 1 min");

  fireEvent.press(screen.getByRole("radio", { name: "Missed" }));

  expect(await screen.findByText("No missed calls")).toBeOnTheScreen();
});

it("lists a call as soon as it ends", async () => {
  const entries: CallHistoryEntry[] = [];
  const { services } = await renderHistory(entries);
  await screen.findByText("No calls yet");
  entries.push({ ...MISSED_ENTRY, outcome: "declined" });

  act(() => services.socketServer.emit("call:state", buildFinishedCall("declined")));

  expect(await screen.findByText("Declined")).toBeOnTheScreen();
});
