import { lockDisabled, lockEnabled } from "../settings/slice";
import type { AppThunk } from "../types";
import { erasePin, isSavedPin, loadFailureCount, saveFailureCount, savePin } from "./pin-storage";
import { selectBlockSecondsRemaining } from "./selectors";
import { appUnlocked, pinBlockStarted } from "./slice";

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPTS = 5;

export type PinCheck = { isCorrect: boolean; attemptsRemaining: number };

/** Turns the lock on, or replaces its PIN. */
export const enableLock =
  (pin: string): AppThunk =>
  async (dispatch, _getState, dependencies) => {
    await saveFailureCount(dependencies, 0);
    await savePin(dependencies, pin);
    dispatch(lockEnabled({ pinLength: pin.length }));
    await dependencies.persistence.flush("settings");
  };

export const disableLock = (): AppThunk => async (dispatch, _getState, dependencies) => {
  dispatch(lockDisabled());
  // In the other order, an interruption would leave a lock that no PIN opens.
  await dependencies.persistence.flush("settings");
  await erasePin(dependencies);
};

export const checkPin =
  (pin: string): AppThunk<Promise<PinCheck>> =>
  async (dispatch, getState, dependencies) => {
    const attemptCount = (await loadFailureCount(dependencies)) + 1;
    if (attemptCount <= MAX_PIN_ATTEMPTS) {
      // Counted before the comparison, so that ending the app cannot undo a wrong attempt.
      await saveFailureCount(dependencies, attemptCount);
      if (await isSavedPin(dependencies, pin)) {
        await saveFailureCount(dependencies, 0);
        return { isCorrect: true, attemptsRemaining: MAX_PIN_ATTEMPTS };
      }
    }

    const attemptsRemaining = Math.max(0, MAX_PIN_ATTEMPTS - attemptCount);
    if (attemptsRemaining === 0 && selectBlockSecondsRemaining(getState()) === 0) {
      dispatch(pinBlockStarted());
    }
    return { isCorrect: false, attemptsRemaining };
  };

export const unlockWithBiometrics = (): AppThunk => async (dispatch, _getState, dependencies) => {
  if ((await loadFailureCount(dependencies)) >= MAX_PIN_ATTEMPTS) return;
  if (!(await dependencies.biometrics.authenticate())) return;
  dispatch(appUnlocked());
  await saveFailureCount(dependencies, 0);
};
