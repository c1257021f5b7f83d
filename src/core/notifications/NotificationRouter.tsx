import { StackActions } from "@react-navigation/native";
import { useEffect } from "react";
import { shallowEqual } from "react-redux";
import { useDrawer } from "core/drawer";
import { navigationRef } from "core/navigation/navigation-ref";
import { useAppDispatch, useAppSelector } from "store/hooks";
import type { NotificationData } from "store/notifications/notification-data";
import { selectRoutableTap } from "store/notifications/selectors";
import { tapHandled } from "store/notifications/slice";

const getDestination = (data: NotificationData) =>
  data.type === "message"
    ? { name: "Thread", params: { conversationId: data.conversation_id } }
    : { name: "CalendarItem", params: { kind: data.item_kind, id: data.item_id } };

// `navigate` would replace the parameters of a screen of the same name, and lose its unsaved edit.
const openDestination = (data: NotificationData): void => {
  const { name, params } = getDestination(data);
  const currentRoute = navigationRef.getCurrentRoute();
  const isOpen = currentRoute?.name === name && shallowEqual(currentRoute.params, params);
  if (!isOpen) navigationRef.dispatch(StackActions.push(name, params));
};

/** Opens what a tapped notification is about, once the app is signed in and unlocked. */
export const NotificationRouter = () => {
  const dispatch = useAppDispatch();
  const { closeDrawer } = useDrawer();
  const tap = useAppSelector(selectRoutableTap);

  useEffect(() => {
    if (!tap) return;
    const handleTap = () => {
      closeDrawer();
      openDestination(tap);
      dispatch(tapHandled());
    };
    if (navigationRef.isReady()) return handleTap();
    return navigationRef.addListener("ready", handleTap);
  }, [tap, closeDrawer, dispatch]);

  return null;
};
