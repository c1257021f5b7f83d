import type { AppStateMonitor, NetworkMonitor } from "core/services/platform";

const getStatus = () => (document.visibilityState === "visible" ? "active" : "background");

export const appStateMonitor: AppStateMonitor = {
  getStatus,
  subscribe: (listener) => {
    const report = () => listener(getStatus());
    document.addEventListener("visibilitychange", report);
    return () => document.removeEventListener("visibilitychange", report);
  }
};

export const networkMonitor: NetworkMonitor = {
  subscribe: (listener) => {
    const report = () => listener(navigator.onLine);
    report();
    window.addEventListener("online", report);
    window.addEventListener("offline", report);
    return () => {
      window.removeEventListener("online", report);
      window.removeEventListener("offline", report);
    };
  }
};
