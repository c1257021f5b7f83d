import { selectIsForeground } from "../connection/selectors";
import { selectIsLockEnabled } from "../settings/selectors";
import type { RootState } from "../types";

export const selectIsLocked = (state: RootState): boolean =>
  selectIsLockEnabled(state) && !state.appLock.isVerified;

/** Also true in the app switcher, which shows the app without sending it to the background. */
export const selectIsContentHidden = (state: RootState): boolean =>
  selectIsLocked(state) || (selectIsLockEnabled(state) && !selectIsForeground(state));

export const selectBlockSecondsRemaining = (state: RootState): number =>
  state.appLock.blockSecondsRemaining;
