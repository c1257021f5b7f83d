export type Unsubscribe = () => void;

/** `inactive` covers the iOS app switcher and system prompts such as Face ID. */
export type AppStatus = "active" | "inactive" | "background";

export type AppStateMonitor = {
  getStatus(): AppStatus;
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
};

export type NetworkMonitor = {
  /** Reports the current state, and then every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};
