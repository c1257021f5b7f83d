import { isAnyOf } from "@reduxjs/toolkit";
import { appStatusChanged } from "../connection/slice";
import { sessionNotFound, signedIn, signedOut } from "../session/actions";
import { selectIsLockEnabled, selectLockTimeoutMinutes } from "../settings/selectors";
import type { RegisterListeners } from "../types";
import { hasTimeoutElapsed, readClocks, type ClockReading } from "./lock-timeout";
import { erasePin, loadFailureCount, saveFailureCount } from "./pin-storage";
import { selectIsLocked } from "./selectors";
import { appUnlocked, PIN_BLOCK_SECONDS, pinBlockAdvanced, pinBlockStarted } from "./slice";
import { MAX_PIN_ATTEMPTS } from "./thunks";

const SECOND_MS = 1_000;
const MINUTE_MS = 60_000;

/** The shortest timeout while the app's own picker or permission dialog is in front of it. */
const SYSTEM_DIALOG_TIMEOUT_MS = MINUTE_MS;

const registerTimeoutListener: RegisterListeners = (startListening) => {
  /** Set only when the app was unlocked as it left the foreground. */
  let backgroundStart: { clocks: ClockReading; timeoutMs: number } | undefined;

  startListening({
    actionCreator: appStatusChanged,
    effect: ({ payload: status }, { dispatch, getOriginalState, extra }) => {
      const previous = getOriginalState();
      if (status === "background" && selectIsLockEnabled(previous) && !selectIsLocked(previous)) {
        const timeoutMs = Math.max(
          selectLockTimeoutMinutes(previous) * MINUTE_MS,
          extra.systemDialogs.isOpen() ? SYSTEM_DIALOG_TIMEOUT_MS : 0
        );
        backgroundStart = { clocks: readClocks(), timeoutMs };
      } else if (status === "active" && backgroundStart) {
        const { clocks, timeoutMs } = backgroundStart;
        backgroundStart = undefined;
        if (!hasTimeoutElapsed(clocks, readClocks(), timeoutMs)) dispatch(appUnlocked());
      }
    }
  });
};

const registerBlockListeners: RegisterListeners = (startListening) => {
  // The wall clock cannot prove that a block has ended, so a launch restarts it.
  startListening({
    actionCreator: signedIn,
    effect: async (_action, { dispatch, getState, extra }) => {
      if (selectIsLocked(getState()) && (await loadFailureCount(extra)) >= MAX_PIN_ATTEMPTS) {
        dispatch(pinBlockStarted());
      }
    }
  });

  startListening({
    matcher: isAnyOf(pinBlockStarted, signedOut),
    effect: async (action, { cancelActiveListeners, delay, dispatch, extra }) => {
      cancelActiveListeners();
      if (signedOut.match(action)) return;

      const endMs = performance.now() + PIN_BLOCK_SECONDS * SECOND_MS;
      while (performance.now() < endMs) {
        const secondsRemaining = Math.ceil((endMs - performance.now()) / SECOND_MS);
        dispatch(pinBlockAdvanced({ secondsRemaining }));
        await delay(SECOND_MS);
      }
      await saveFailureCount(extra, 0);
      dispatch(pinBlockAdvanced({ secondsRemaining: 0 }));
    }
  });
};

export const registerAppLockListeners: RegisterListeners = (startListening) => {
  registerTimeoutListener(startListening);
  registerBlockListeners(startListening);

  startListening({
    matcher: isAnyOf(signedOut, sessionNotFound),
    effect: (_action, { extra }) => erasePin(extra)
  });
};
