import { QueryClientProvider, focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect, type PropsWithChildren } from "react";
import { Provider } from "react-redux";
import { ApiProvider } from "shared/api";
import { showToast } from "shared/utils/toast";
import { selectIsForeground, selectIsOnline } from "./connection/selectors";
import type { AppStore } from "./create-store";
import { toastRequested } from "./toast";

export const StoreProvider = ({ store, children }: PropsWithChildren<{ store: AppStore }>) => {
  useEffect(() => void store.start(), [store]);

  useEffect(
    () =>
      store.subscribe(() => {
        focusManager.setFocused(selectIsForeground(store.getState()));
        onlineManager.setOnline(selectIsOnline(store.getState()));
      }),
    [store]
  );

  useEffect(
    () =>
      store.startListening({
        actionCreator: toastRequested,
        effect: ({ payload: { message, ...options } }) => void showToast(message, options)
      }),
    [store]
  );

  return (
    <Provider store={store}>
      <QueryClientProvider client={store.dependencies.queryClient}>
        <ApiProvider value={store.dependencies.api}>{children}</ApiProvider>
      </QueryClientProvider>
    </Provider>
  );
};
