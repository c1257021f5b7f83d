import { isAnyOf } from "@reduxjs/toolkit";
import { selectIsOnline } from "../connection/selectors";
import { appStatusChanged, networkChanged, socketConnected } from "../connection/slice";
import type { RegisterListeners } from "../types";

export const registerSessionListeners: RegisterListeners = (startListening) => {
  startListening({
    matcher: isAnyOf(appStatusChanged, networkChanged, socketConnected),
    effect: async (_action, { getState, extra }) => {
      if (selectIsOnline(getState())) await extra.revocations.flush();
    }
  });
};
