import type { AppStateMonitor, NetworkMonitor } from "core/services/platform";

const getStatus = () => (document.visibilityState === "visible" ? "active" : "background");

export const appStateMonitor: AppStateMonitor = {
  getStatus,
  subscribe: (listener) => {
    const notifyListener = () => listener(getStatus());
    document.addEventListener("visibilitychange", notifyListener);
    return () => document.removeEventListener("visibilitychange", notifyListener);
  }
};

export const networkMonitor: NetworkMonitor = {
  subscribe: (listener) => {
    const notifyListener = () => listener(navigator.onLine);
    notifyListener();
    window.addEventListener("online", notifyListener);
    window.addEventListener("offline", notifyListener);
    return () => {
      window.removeEventListener("online", notifyListener);
      window.removeEventListener("offline", notifyListener);
    };
  }
};
