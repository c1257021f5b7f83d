import type { AppNotification } from "core/services/platform";

export type MessageNotificationData = {
  type: "message";
  conversation_id: string;
  message_id: string;
  sequence: number;
};

type CalendarNotificationData = {
  type: "calendar";
  item_kind: "meeting" | "reminder" | "follow_up";
  item_id: string;
};

export type NotificationData = MessageNotificationData | CalendarNotificationData;

/** Returns undefined for calls, which the system's call interface handles, and unknown types. */
export const getNotificationData = ({ data }: AppNotification): NotificationData | undefined =>
  data.type === "message" || data.type === "calendar" ? (data as NotificationData) : undefined;
