import type { NotificationPermission } from "core/services/platform";
import { selectIsLocked } from "../app-lock/selectors";
import { selectConversation } from "../conversations/selectors";
import { selectSessionStatus } from "../session/selectors";
import { selectAreNotificationsEnabled } from "../settings/selectors";
import type { RootState } from "../types";
import type { MessageNotificationData, NotificationData } from "./notification-data";

/** Null until the system has answered. It is checked again on every return to the foreground. */
export const selectNotificationPermission = (state: RootState): NotificationPermission | null =>
  state.notifications.permission;

export const selectShouldOfferNotifications = (state: RootState): boolean =>
  selectNotificationPermission(state) === "undetermined" &&
  selectAreNotificationsEnabled(state) &&
  !state.notifications.isPromptDismissed;

export const selectRoutableTap = (state: RootState): NotificationData | null =>
  selectSessionStatus(state) === "signedIn" && !selectIsLocked(state)
    ? state.notifications.pendingTap
    : null;

/** Whether the message was read, on any phone, or its chat is gone. */
export const selectIsNotificationObsolete = (
  state: RootState,
  { conversation_id, sequence }: MessageNotificationData
): boolean =>
  conversation_id in state.conversations.removedIds ||
  sequence <= (selectConversation(state, conversation_id)?.last_read_sequence ?? 0);
