import { isAnyOf, type UnknownAction } from "@reduxjs/toolkit";
import type { PushGateway } from "core/services/platform";
import { appStatusChanged } from "../connection/slice";
import {
  conversationListReceived,
  conversationRead,
  conversationRemoved
} from "../conversations/actions";
import { selectTotalUnreadCount } from "../conversations/selectors";
import { markRead } from "../conversations/slice";
import { isMessageAction, pageReceived } from "../messages/actions";
import { signedOut } from "../session/actions";
import type { RegisterListeners } from "../types";
import { registerDeviceListeners } from "./device-listeners";
import { getNotificationData, type MessageNotificationData } from "./notification-data";
import { selectIsNotificationObsolete } from "./selectors";
import { permissionChecked } from "./slice";

const dismissMessages = (push: PushGateway, isMatch: (data: MessageNotificationData) => boolean) =>
  push.dismiss((notification) => {
    const data = getNotificationData(notification);
    return data?.type === "message" && isMatch(data);
  });

const getDeletedIds = (action: UnknownAction): string[] => {
  if (isMessageAction(action)) return action.payload.deleted ? [action.payload.id] : [];
  if (!pageReceived.match(action)) return [];
  return action.payload.page.items.filter(({ deleted }) => deleted).map(({ id }) => id);
};

export const registerNotificationListeners: RegisterListeners = (startListening) => {
  registerDeviceListeners(startListening);

  startListening({
    actionCreator: appStatusChanged,
    effect: async (_action, { dispatch, extra }) => {
      dispatch(permissionChecked(await extra.push.getPermission()));
    }
  });

  // A push sets the badge too, so each fetched list corrects it even if the total is unchanged.
  startListening({
    predicate: (action, state, previous) =>
      conversationListReceived.match(action) ||
      selectTotalUnreadCount(previous) !== selectTotalUnreadCount(state),
    effect: (_action, { getState, extra }) =>
      extra.push.setBadgeCount(selectTotalUnreadCount(getState()))
  });

  startListening({
    matcher: isAnyOf(markRead, conversationRead, conversationListReceived, conversationRemoved),
    effect: (_action, { getState, extra }) =>
      dismissMessages(extra.push, (data) => selectIsNotificationObsolete(getState(), data))
  });

  startListening({
    predicate: (action) => getDeletedIds(action).length > 0,
    effect: (action, { extra }) =>
      dismissMessages(extra.push, ({ message_id }) => getDeletedIds(action).includes(message_id))
  });

  startListening({
    actionCreator: signedOut,
    effect: async (_action, { extra: { push } }) => {
      await Promise.all([push.dismiss(() => true), push.setBadgeCount(0)]);
    }
  });
};
