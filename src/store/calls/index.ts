import type { PersistedSlice, RegisterListeners } from "../types";
import { registerAudioListeners } from "./audio-listeners";
import { registerEndListeners } from "./end-listeners";
import { registerJoinListeners } from "./join-listeners";
import { registerServerListeners } from "./server-listeners";
import { callsReducer } from "./slice";
import { registerSystemListeners } from "./system-listeners";
import { registerTransportListeners } from "./transport-listeners";

export const callReducers = { calls: callsReducer };

export const callPersistence: PersistedSlice[] = [];

export const registerCallListeners: RegisterListeners = (startListening) => {
  registerServerListeners(startListening);
  registerSystemListeners(startListening);
  registerJoinListeners(startListening);
  registerTransportListeners(startListening);
  registerAudioListeners(startListening);
  registerEndListeners(startListening);
};
