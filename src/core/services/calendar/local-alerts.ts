export type LocalAlert = {
  itemKind: "meeting" | "reminder";
  itemId: string;
  fireAtMs: number;
  title: string;
  body: string;
};

/** Notifications that the operating system shows at a set time. An item has at most one. */
export type LocalAlerts = {
  /** Returns the alerts that have not been shown yet. */
  getScheduled(): Promise<LocalAlert[]>;
  schedule(alert: LocalAlert): Promise<void>;
  cancel(itemId: string): Promise<void>;
};
