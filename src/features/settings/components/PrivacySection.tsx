import { useNavigation } from "@react-navigation/native";
import Ban from "lucide-react-native/icons/ban";
import Lock from "lucide-react-native/icons/lock";
import RectangleEllipsis from "lucide-react-native/icons/rectangle-ellipsis";
import Timer from "lucide-react-native/icons/timer";
import { useDrawer } from "core/drawer";
import { ListRow } from "shared/components/ListRow";
import { SectionHeader } from "shared/components/SectionHeader";
import { SwitchRow } from "shared/components/SwitchRow";
import { formatCount } from "shared/utils/text";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { selectIsLockEnabled, selectLockTimeoutMinutes } from "store/settings/selectors";
import { LOCK_TIMEOUTS_MINUTES, lockTimeoutChanged } from "store/settings/slice";

const formatTimeout = (minutes: number) =>
  minutes === 0 ? "Immediately" : formatCount(minutes, "minute");

export const PrivacySection = () => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showMenu } = useDrawer();
  const isLockEnabled = useAppSelector(selectIsLockEnabled);
  const timeoutMinutes = useAppSelector(selectLockTimeoutMinutes);

  const showTimeoutMenu = () =>
    showMenu({
      title: "Lock after leaving the app",
      actions: LOCK_TIMEOUTS_MINUTES.map((minutes) => ({
        label: formatTimeout(minutes),
        isSelected: minutes === timeoutMinutes,
        onPress: () => dispatch(lockTimeoutChanged(minutes))
      }))
    });

  return (
    <>
      <SectionHeader title="Privacy" />
      <SwitchRow
        title="App lock"
        icon={Lock}
        isOn={isLockEnabled}
        onChange={(isOn) => navigation.navigate("PinSetup", { mode: isOn ? "enable" : "disable" })}
      />
      {isLockEnabled && (
        <>
          <ListRow
            title="Lock after"
            icon={Timer}
            value={formatTimeout(timeoutMinutes)}
            hasChevron
            onPress={showTimeoutMenu}
          />
          <ListRow
            title="Change PIN"
            icon={RectangleEllipsis}
            hasChevron
            onPress={() => navigation.navigate("PinSetup", { mode: "change" })}
          />
        </>
      )}
      <ListRow
        title="Blocked people"
        icon={Ban}
        hasChevron
        onPress={() => navigation.navigate("BlockedPeople")}
      />
    </>
  );
};
