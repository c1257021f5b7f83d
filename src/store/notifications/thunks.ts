import { createAction } from "@reduxjs/toolkit";
import type { AppNotification, NotificationPermission, Unsubscribe } from "core/services/platform";
import { selectIsLocked } from "../app-lock/selectors";
import { selectActiveConversationId, selectConversation } from "../conversations/selectors";
import { selectSessionStatus } from "../session/selectors";
import { selectAreNotificationsEnabled } from "../settings/selectors";
import type { AppThunk, RootState } from "../types";
import { getNotificationData, type MessageNotificationData } from "./notification-data";
import { selectIsNotificationObsolete } from "./selectors";
import { notificationTapped, permissionChecked } from "./slice";

const MAX_REMEMBERED_ID_COUNT = 200;

export const pushTokenChanged = createAction("notifications/pushTokenChanged");

/** Shows the system's prompt, unless the user has denied it permanently. */
export const requestNotificationPermission =
  (): AppThunk<Promise<NotificationPermission>> =>
  async (dispatch, _getState, { push }) => {
    const permission = await push.requestPermission();
    dispatch(permissionChecked(permission));
    return permission;
  };

const selectIsMessageNew = (state: RootState, data: MessageNotificationData): boolean => {
  const isOnScreen =
    selectActiveConversationId(state) === data.conversation_id && !selectIsLocked(state);
  const isMuted = selectConversation(state, data.conversation_id)?.muted;
  return !isOnScreen && !isMuted && !selectIsNotificationObsolete(state, data);
};

export const subscribeToNotifications =
  (): AppThunk<Unsubscribe> =>
  (dispatch, getState, { push }) => {
    // The server retries a push whose delivery it could not confirm.
    let shownMessageIds: string[] = [];

    push.setForegroundFilter((notification: AppNotification) => {
      const state = getState();
      const data = getNotificationData(notification);
      const isSignedOut = selectSessionStatus(state) === "signedOut";
      if (!data || isSignedOut || !selectAreNotificationsEnabled(state)) return false;
      if (data.type !== "message") return true;
      if (shownMessageIds.includes(data.message_id)) return false;
      shownMessageIds = [data.message_id, ...shownMessageIds].slice(0, MAX_REMEMBERED_ID_COUNT);
      return selectIsMessageNew(state, data);
    });

    const subscriptions = [
      push.onTokenChange(() => dispatch(pushTokenChanged())),
      push.onOpen((notification) => {
        const data = getNotificationData(notification);
        const isSignedOut = selectSessionStatus(getState()) === "signedOut";
        if (data && !isSignedOut) dispatch(notificationTapped(data));
      })
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  };
