import type {
  ListenerEffectAPI,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction
} from "@reduxjs/toolkit";
import type { QueryClient } from "@tanstack/react-query";
import type { Realtime } from "core/realtime/realtime";
import type { Services } from "core/services";
import type { ApiClient } from "shared/api";
import type { Api } from "shared/api/api";
import type { Persistence } from "./persistence/persistence";
import type { RootState } from "./root-reducer";
import type { Revocations } from "./session/revocations";

export type { PersistedSlice } from "./persistence/persisted-slice";
export type { RootState };

/** The extra argument of thunks and listeners. */
export type StoreDependencies = Services & {
  api: Api;
  client: ApiClient;
  realtime: Realtime;
  queryClient: QueryClient;
  persistence: Persistence;
  revocations: Revocations;
};

export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;

/** Thunks are plain functions, so a failure rejects with the original `ApiError`. */
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;

export type StartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;

export type ListenerApi = ListenerEffectAPI<RootState, AppDispatch, StoreDependencies>;

/** Runs once per store. State that is not in Redux, such as a timer, lives in its closure. */
export type RegisterListeners = (startListening: StartListening) => void;
