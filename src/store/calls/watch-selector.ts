import type { ListenerApi, RootState, StartListening } from "../types";

/** Runs `effect` whenever the selected value changes, and cancels the run for the previous value. */
export const watchSelector = <Value>(
  startListening: StartListening,
  select: (state: RootState) => Value,
  effect: (value: Value, api: ListenerApi) => void | Promise<void>
): void =>
  void startListening({
    predicate: (_action, state, previous) => select(state) !== select(previous),
    effect: (_action, api) => {
      api.cancelActiveListeners();
      return effect(select(api.getState()), api);
    }
  });
