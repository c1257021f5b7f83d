import type { Unsubscribe } from "./monitors";

export type NotificationPermission = "granted" | "denied" | "undetermined";

/** A push or a local alert. `data.type` says which feature it belongs to. */
export type AppNotification = {
  id: string;
  title: string | null;
  body: string | null;
  data: Record<string, unknown>;
};

export type PushGateway = {
  platform: "ios" | "android";
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Never prompts. The token is null without permission or without push credentials. */
  register(): Promise<string | null>;
  onTokenChange(listener: () => void): Unsubscribe;
  /** Reports notifications that arrive while the app runs. */
  onReceive(listener: (notification: AppNotification) => void): Unsubscribe;
  /** Reports taps, including the one that launched the app. */
  onOpen(listener: (notification: AppNotification) => void): Unsubscribe;
  /** Decides whether a notification that arrives in the foreground is shown. */
  setForegroundFilter(shouldShow: (notification: AppNotification) => boolean): void;
  setBadgeCount(count: number): Promise<void>;
  /** Removes the matching notifications from the notification center. */
  dismiss(isMatch: (notification: AppNotification) => boolean): Promise<void>;
};
