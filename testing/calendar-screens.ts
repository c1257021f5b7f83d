import { act } from "@testing-library/react-native";
import type { ReactElement } from "react";
import type { CalendarWrite } from "store/calendar/calendar-write";
import { selectUnsentWrites } from "store/calendar/selectors";
import { createCalendarStore } from "./calendar-store";
import { renderWithProviders } from "./render";

const ROUTE_NAMES = ["Tabs", "CalendarItem", "MeetingEditor", "Thread", "BulkComposer"];

export const advanceTime = (durationMs = 100): Promise<void> =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** The fake server answers no write, so each one stays in `getWrites()`. */
export const renderWithCalendar = async (
  element: ReactElement,
  ...storeArguments: Parameters<typeof createCalendarStore>
) => {
  const context = await createCalendarStore(...storeArguments);
  const view = await renderWithProviders(element, {
    context,
    routeNames: ROUTE_NAMES
  });
  // An editor goes back after a save, so it needs a route beneath it.
  const routes = [{ name: "Tabs" }, { name: "Subject" }];
  act(() => view.navigation.resetRoot({ index: 1, routes }));
  await advanceTime();
  return {
    ...view,
    getWrites: (): CalendarWrite[] => selectUnsentWrites(context.store.getState())
  };
};
