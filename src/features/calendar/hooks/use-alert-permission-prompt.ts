import { useAppDispatch, useAppSelector } from "store/hooks";
import { selectNotificationPermission } from "store/notifications/selectors";
import { requestNotificationPermission } from "store/notifications/thunks";
import { selectAreNotificationsEnabled } from "store/settings/selectors";

/** Returns a function that shows the system's prompt, unless the user has already decided. */
export const useAlertPermissionPrompt = (): (() => void) => {
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectAreNotificationsEnabled);
  const permission = useAppSelector(selectNotificationPermission);
  return () => {
    if (isEnabled && permission === "undetermined") void dispatch(requestNotificationPermission());
  };
};
