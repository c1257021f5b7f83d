import { selectAccountId } from "../session/selectors";
import { selectAreNotificationsEnabled, selectIsLockEnabled } from "../settings/selectors";
import type { AppThunk } from "../types";
import { getExpectedAlerts, subtractAlerts } from "./alert-plan";
import { applyWrites } from "./calendar-write";
import { filterByKind, type Reminder } from "./items";
import { createPendingQuery } from "./queries";
import { selectUnsentWrites } from "./selectors";
import { remindersScheduled } from "./slice";
import { queueWrite } from "./thunks";

/** `savedAt` is the alert's time, so the server ignores a report from before a postponement. */
const reportFired = (reminder: Reminder): AppThunk<void> =>
  queueWrite({
    operation: "markFired",
    item: { ...reminder, fired: true },
    changedFields: ["fired"],
    savedAt: reminder.remind_at
  });

/**
 * Makes the operating system's scheduled alerts match the calendar, and reports the reminders
 * whose alerts it has shown. Calls must not overlap.
 */
export const reconcileAlerts =
  (): AppThunk =>
  async (dispatch, getState, { client, localAlerts, push, queryClient }) => {
    const [scheduled, permission] = await Promise.all([
      localAlerts.getScheduled(),
      push.getPermission()
    ]);
    const state = getState();
    const accountId = selectAccountId(state);
    const nowMs = Date.now();
    const isDue = (reminder: Reminder) => Date.parse(reminder.remind_at) <= nowMs;
    const isScheduled = ({ id }: Reminder) => scheduled.some(({ itemId }) => itemId === id);
    const dueReminders = state.calendar.scheduledReminders.filter(isDue);
    if (permission === "granted") {
      dueReminders.filter((due) => !isScheduled(due)).forEach((due) => dispatch(reportFired(due)));
    }

    if (!accountId || permission !== "granted" || !selectAreNotificationsEnabled(state)) {
      dispatch(remindersScheduled([]));
      await Promise.all(scheduled.map(({ itemId }) => localAlerts.cancel(itemId)));
      return;
    }

    const fetchedItems = queryClient.getQueryData(createPendingQuery(client).queryKey) ?? [];
    const items = applyWrites(fetchedItems, selectUnsentWrites(state));
    const shouldHideTitles = selectIsLockEnabled(state);
    const expected = getExpectedAlerts(items, { accountId, nowMs, shouldHideTitles });
    const isExpected = ({ id }: Reminder) => expected.some(({ itemId }) => itemId === id);
    // Android may show an alert late, so one that is due but not yet shown is left in place.
    const lateReminders = dueReminders.filter((due) => isScheduled(due) && !isExpected(due));
    const obsolete = subtractAlerts(scheduled, expected).filter(({ fireAtMs }) => fireAtMs > nowMs);

    const expectedReminders = filterByKind(items, "reminder").filter(isExpected);
    dispatch(remindersScheduled([...lateReminders, ...expectedReminders]));
    await Promise.all(obsolete.map(({ itemId }) => localAlerts.cancel(itemId)));
    await Promise.all(subtractAlerts(expected, scheduled).map(localAlerts.schedule));
  };
