import { useEffect } from "react";
import { useServices } from "core/services";
import { useAppSelector } from "store/hooks";
import { selectIsLockEnabled } from "store/settings/selectors";

/**
 * Protects the app switcher's image while the lock is on. Android keeps the protection on the
 * activity's window, so it follows the React tree, which mounts once per activity.
 */
export const useScreenPrivacy = (): void => {
  const { screenPrivacy } = useServices();
  const isLockEnabled = useAppSelector(selectIsLockEnabled);

  useEffect(() => {
    if (!isLockEnabled) return;
    void screenPrivacy.setEnabled(true);
    // Rejects on Android when the activity is already destroyed, along with its window.
    return () => void screenPrivacy.setEnabled(false).catch(() => undefined);
  }, [isLockEnabled, screenPrivacy]);
};
