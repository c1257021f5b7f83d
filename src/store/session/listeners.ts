import { isAnyOf } from "@reduxjs/toolkit";
import { getProfile } from "shared/api/generated";
import { selectIsConnected, selectIsOnline } from "../connection/selectors";
import {
  appForegrounded,
  appStatusChanged,
  networkChanged,
  socketConnected,
  socketDisconnected
} from "../connection/slice";
import { profileUpdated } from "../profiles/slice";
import type { RegisterListeners } from "../types";
import { sessionNotFound, signedIn } from "./actions";
import { selectAccountId, selectSessionStatus } from "./selectors";
import { ownProfileReceived } from "./slice";

const MIN_RENEWAL_DELAY_MS = 10_000;

export const registerSessionListeners: RegisterListeners = (startListening) => {
  startListening({
    matcher: isAnyOf(appStatusChanged, networkChanged, sessionNotFound, signedIn),
    effect: async (_action, { getState, extra }) => {
      const isRestored = selectSessionStatus(getState()) !== "restoring";
      if (isRestored && selectIsOnline(getState())) await extra.revocations.flush();
    }
  });

  // The server closes a socket when its token expires, which would interrupt a call.
  startListening({
    matcher: isAnyOf(socketConnected, socketDisconnected, appForegrounded),
    effect: async (_action, listener) => {
      listener.cancelActiveListeners();
      const { api } = listener.extra;
      const getRemainingMs = () => (api.getCredentials()?.renewAtMs ?? 0) - Date.now();
      while (selectIsConnected(listener.getState())) {
        await listener.delay(Math.max(getRemainingMs(), MIN_RENEWAL_DELAY_MS));
        if (getRemainingMs() <= 0) await api.refreshCredentials().catch(() => undefined);
      }
    }
  });

  // The profile may have been edited on another phone. A failure leaves the cached one.
  startListening({
    predicate: (action, state) =>
      socketConnected.match(action) ||
      (profileUpdated.match(action) && action.payload.id === selectAccountId(state)),
    effect: async (_action, { cancelActiveListeners, dispatch, extra, pause }) => {
      cancelActiveListeners();
      const response = await pause(getProfile({ client: extra.client }).catch(() => undefined));
      if (response) dispatch(ownProfileReceived(response.data));
    }
  });
};
