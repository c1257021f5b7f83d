import { useEffect } from "react";
import { useDrawer } from "core/drawer";
import { navigationRef } from "core/navigation/navigation-ref";
import { useAppDispatch, useAppSelector } from "store/hooks";
import type { NotificationData } from "store/notifications/notification-data";
import { selectRoutableTap } from "store/notifications/selectors";
import { tapHandled } from "store/notifications/slice";

const openDestination = (data: NotificationData): void => {
  if (data.type === "message") {
    navigationRef.navigate("Thread", { conversationId: data.conversation_id });
  } else {
    navigationRef.navigate("CalendarItem", { kind: data.item_kind, id: data.item_id });
  }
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
