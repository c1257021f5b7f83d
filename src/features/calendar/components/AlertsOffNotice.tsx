import { useNavigation } from "@react-navigation/native";
import BellOff from "lucide-react-native/icons/bell-off";
import type { StyleProp, ViewStyle } from "react-native";
import { useServices } from "core/services";
import { Notice } from "shared/components/Notice";
import { useAppSelector } from "store/hooks";
import { selectNotificationPermission } from "store/notifications/selectors";
import { selectAreNotificationsEnabled } from "store/settings/selectors";

export const AlertsOffNotice = ({ style }: { style?: StyleProp<ViewStyle> }) => {
  const navigation = useNavigation();
  const { links } = useServices();
  const isEnabled = useAppSelector(selectAreNotificationsEnabled);
  const permission = useAppSelector(selectNotificationPermission);
  if (isEnabled && permission !== "denied") return null;
  const openSettings = () =>
    isEnabled ? links.openSystemSettings() : navigation.navigate("Settings");
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      message="Alerts are off. Your plans still save."
      action={{ label: "Turn on", onPress: () => void openSettings() }}
      style={style}
    />
  );
};
