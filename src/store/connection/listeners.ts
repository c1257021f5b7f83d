import { selectAccountId } from "../session/selectors";
import type { RegisterListeners, RootState } from "../types";
import { selectIsForeground, selectIsOnline } from "./selectors";
import { appForegrounded } from "./slice";

const selectShouldConnect = (state: RootState) =>
  selectAccountId(state) !== null && selectIsOnline(state);

export const registerConnectionListeners: RegisterListeners = (startListening) => {
  startListening({
    predicate: (_action, state, previous) =>
      selectShouldConnect(state) !== selectShouldConnect(previous),
    effect: (_action, { getState, extra: { realtime } }) => {
      if (selectShouldConnect(getState())) realtime.connect();
      else realtime.disconnect();
    }
  });

  startListening({
    predicate: (_action, state, previous) =>
      selectIsForeground(state) !== selectIsForeground(previous),
    effect: async (_action, { dispatch, getState, extra }) => {
      // The system may end the process at any time once the app has left the foreground.
      if (!selectIsForeground(getState())) await extra.persistence.flush();
      else if (selectAccountId(getState())) dispatch(appForegrounded());
    }
  });
};
