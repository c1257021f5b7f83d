import { combineReducers, type Reducer } from "@reduxjs/toolkit";
import { appLockReducer } from "./app-lock/slice";
import { calendarReducers } from "./calendar";
import { callReducers } from "./calls";
import { connectionReducer } from "./connection/slice";
import { contactReducers } from "./contacts";
import { conversationsReducer } from "./conversations/slice";
import { draftsReducer } from "./drafts/slice";
import { messagesReducer } from "./messages/slice";
import { notificationsReducer } from "./notifications/slice";
import { outboxReducer } from "./outbox/slice";
import { stateRestored } from "./persistence/actions";
import { presenceReducer } from "./presence/slice";
import { profilesReducer } from "./profiles/slice";
import { signedOut } from "./session/actions";
import { sessionReducer } from "./session/slice";
import { settingsReducer } from "./settings/slice";

const combinedReducer = combineReducers({
  appLock: appLockReducer,
  connection: connectionReducer,
  conversations: conversationsReducer,
  drafts: draftsReducer,
  messages: messagesReducer,
  notifications: notificationsReducer,
  outbox: outboxReducer,
  presence: presenceReducer,
  profiles: profilesReducer,
  session: sessionReducer,
  settings: settingsReducer,
  ...calendarReducers,
  ...callReducers,
  ...contactReducers
});

export type RootState = ReturnType<typeof combinedReducer>;

/** At sign-out, every slice except `deviceSliceNames` returns to its initial state. */
export const createRootReducer =
  (deviceSliceNames: readonly (keyof RootState)[]): Reducer<RootState> =>
  (state, action) => {
    if (state && signedOut.match(action)) {
      const deviceState = Object.fromEntries(deviceSliceNames.map((name) => [name, state[name]]));
      return combinedReducer(deviceState, action);
    }
    if (state && stateRestored.match(action)) {
      const restoredSlices = Object.entries(action.payload).map(([name, storedFields]) => [
        name,
        { ...state[name as keyof RootState], ...storedFields }
      ]);
      return combinedReducer({ ...state, ...Object.fromEntries(restoredSlices) }, action);
    }
    return combinedReducer(state, action);
  };
