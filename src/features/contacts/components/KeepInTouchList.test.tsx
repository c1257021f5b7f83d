import { act, screen } from "@testing-library/react-native";
import { DateTime } from "luxon";
import { buildFinishedCall } from "testing/calls";
import { createDeviceContact } from "testing/contacts";
import { createContactsStore, createHolder } from "testing/contacts-store";
import { renderWithProviders } from "testing/render";
import { updateContact } from "store/contacts/thunks";
import { KeepInTouchList } from "./KeepInTouchList";

const REMINDER = "You haven’t talked to Sofia for 5 weeks";

const renderOverdueContact = async () => {
  const context = await createContactsStore({
    contacts: [createDeviceContact("Sofia Marino", "(202) 555-0134")],
    holders: { "+12025550134": createHolder("Sofia") }
  });
  const setLastTalkedAt = (time: DateTime) =>
    context.http.on("GET /contacts/activity", () => ({
      items: [{ user_id: "user-Sofia", last_talked_at: time.toISO() }]
    }));
  setLastTalkedAt(DateTime.now().minus({ weeks: 5 }));
  const keepInTouch = { interval: "month", startedAt: new Date().toISOString() } as const;
  context.store.dispatch(updateContact("device:id-Sofia Marino", { keepInTouch }));

  await renderWithProviders(<KeepInTouchList />, { context });
  await screen.findByText(REMINDER);
  return { ...context, setLastTalkedAt };
};

it("is reset by an answered call", async () => {
  const { services, setLastTalkedAt } = await renderOverdueContact();
  setLastTalkedAt(DateTime.now());

  const call = buildFinishedCall("ended");
  await act(async () => services.socketServer.emit("call:state", call));

  expect(screen.queryByText(REMINDER)).toBeNull();
});

it("is reset by a conversation that took place while the app was in the background", async () => {
  const { services, setLastTalkedAt } = await renderOverdueContact();
  await act(async () => services.appState.setStatus("background"));
  setLastTalkedAt(DateTime.now());

  await act(async () => services.appState.setStatus("active"));

  expect(screen.queryByText(REMINDER)).toBeNull();
});

it("disappears when the setting is turned off", async () => {
  const { store } = await renderOverdueContact();

  act(() => store.dispatch(updateContact("device:id-Sofia Marino", { keepInTouch: null })));

  expect(screen.queryByText(REMINDER)).toBeNull();
});
