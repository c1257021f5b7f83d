import Bell from "lucide-react-native/icons/bell";
import { StyleSheet } from "react-native";
import { useServices } from "core/services";
import { spacing } from "core/theme";
import { Notice } from "shared/components/Notice";
import { SectionHeader } from "shared/components/SectionHeader";
import { SwitchRow } from "shared/components/SwitchRow";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { selectNotificationPermission } from "store/notifications/selectors";
import { requestNotificationPermission } from "store/notifications/thunks";
import { selectAreNotificationsEnabled, selectIsLockEnabled } from "store/settings/selectors";
import { notificationsToggled } from "store/settings/slice";

export const NotificationsSection = () => {
  const dispatch = useAppDispatch();
  const { links } = useServices();
  const permission = useAppSelector(selectNotificationPermission);
  const isOn = useAppSelector(selectAreNotificationsEnabled) && permission === "granted";
  const isTextHidden = useAppSelector(selectIsLockEnabled);

  const toggleNotifications = async (isEnabled: boolean) => {
    dispatch(notificationsToggled(isEnabled));
    if (!isEnabled) return;
    if (permission === "denied") await links.openSystemSettings();
    else await dispatch(requestNotificationPermission());
  };

  return (
    <>
      <SectionHeader title="Notifications" />
      <SwitchRow
        title="Messages and calls"
        subtitle={isOn && isTextHidden ? "App lock hides their text" : undefined}
        icon={Bell}
        isOn={isOn}
        onChange={toggleNotifications}
      />
      {permission === "denied" && (
        <Notice
          tone="warning"
          message="Notifications are off in your phone’s settings."
          action={{ label: "Open Settings", onPress: links.openSystemSettings }}
          style={styles.notice}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ notice: { marginHorizontal: spacing.gutter } });
