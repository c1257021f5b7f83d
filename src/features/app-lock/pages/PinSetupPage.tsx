import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import type { PageProps } from "core/navigation/routes";
import { DetailHeader } from "shared/components/DetailHeader";
import { IconCircle } from "shared/components/IconCircle";
import { Screen } from "shared/components/Screen";
import { showToast } from "shared/utils/toast";
import { disableLock, enableLock } from "store/app-lock/thunks";
import { useAppDispatch } from "store/hooks";
import type { AppThunk } from "store/types";
import { CurrentPinEntry } from "../components/CurrentPinEntry";
import { NewPinEntry } from "../components/NewPinEntry";

const TEXTS = {
  enable: { title: "App lock", success: "App lock is on" },
  change: { title: "Change PIN", success: "PIN changed" },
  disable: { title: "Turn off app lock", success: "App lock is off" }
};

const LOCK_ICON = <IconCircle icon={Lock} size={56} />;

export const PinSetupPage = ({ navigation, route }: PageProps<"PinSetup">) => {
  const { mode } = route.params;
  const dispatch = useAppDispatch();
  const [isAuthorized, setIsAuthorized] = useState(mode === "enable");

  const applyChange = async (change: AppThunk) => {
    try {
      await dispatch(change);
      showToast(TEXTS[mode].success, { tone: "success" });
      navigation.goBack();
    } catch {
      showToast("Couldn’t save to this phone. Try again.", { tone: "error" });
    }
  };

  return (
    <Screen>
      <DetailHeader title={TEXTS[mode].title} />
      {isAuthorized ? (
        <NewPinEntry
          illustration={LOCK_ICON}
          onConfirmedPin={(pin) => applyChange(enableLock(pin))}
        />
      ) : (
        <CurrentPinEntry
          title="Enter your PIN"
          prompt={mode === "change" ? "Then choose a new one" : "Confirm that it’s you"}
          illustration={LOCK_ICON}
          onCorrectPin={() =>
            mode === "change" ? setIsAuthorized(true) : applyChange(disableLock())
          }
        />
      )}
    </Screen>
  );
};
