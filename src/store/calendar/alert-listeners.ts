import { createAction, isAnyOf } from "@reduxjs/toolkit";
import { appForegrounded } from "../connection/slice";
import { selectNotificationPermission } from "../notifications/selectors";
import { sessionNotFound, signedIn, signedOut } from "../session/actions";
import { selectSessionStatus } from "../session/selectors";
import { selectAreNotificationsEnabled, selectIsLockEnabled } from "../settings/selectors";
import { toastRequested } from "../toast";
import type { RegisterListeners } from "../types";
import { reconcileAlerts } from "./reconcile-alerts";
import { pendingItemsFetched } from "./refresh-listeners";
import { selectUnsentWrites } from "./selectors";

const alertShown = createAction("calendar/alertShown");

const isTrigger = isAnyOf(
  signedIn,
  signedOut,
  sessionNotFound,
  appForegrounded,
  pendingItemsFetched,
  alertShown
);

const INPUT_SELECTORS = [
  selectUnsentWrites,
  selectAreNotificationsEnabled,
  selectIsLockEnabled,
  selectNotificationPermission
];

export const registerAlertListeners: RegisterListeners = (startListening) => {
  let lastRun = Promise.resolve();

  startListening({
    predicate: (action, state, previousState) =>
      selectSessionStatus(state) !== "restoring" &&
      (isTrigger(action) ||
        INPUT_SELECTORS.some((select) => select(state) !== select(previousState))),
    effect: (_action, { dispatch }) => {
      lastRun = lastRun
        .then(() => dispatch(reconcileAlerts()))
        .catch(() => {
          dispatch(toastRequested({ message: "Couldn’t set your alerts.", tone: "error" }));
        });
    }
  });

  startListening({
    actionCreator: signedIn,
    effect: async (_action, { condition, dispatch, extra }) => {
      const unsubscribe = extra.push.onReceive(({ data }) => {
        if (data.type === "calendar") dispatch(alertShown());
      });
      await condition(signedOut.match).finally(unsubscribe);
    }
  });
};
