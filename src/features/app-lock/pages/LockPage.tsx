import { useEffect } from "react";
import { BackHandler, Keyboard } from "react-native";
import { useSignOut } from "features/auth/hooks/use-sign-out";
import { BrandMark } from "shared/components/BrandMark";
import { Screen } from "shared/components/Screen";
import { TextButton } from "shared/components/TextButton";
import { useBackHandler } from "shared/hooks/use-back-handler";
import { appUnlocked } from "store/app-lock/slice";
import { useAppDispatch } from "store/hooks";
import { CurrentPinEntry } from "../components/CurrentPinEntry";
import { useBiometricUnlock } from "../hooks/use-biometric-unlock";

export const LockPage = ({ isCovered }: { isCovered: boolean }) => {
  const dispatch = useAppDispatch();
  const biometricKey = useBiometricUnlock({ isCovered });
  const confirmSignOut = useSignOut({
    title: "Forgot your PIN?",
    message:
      "Sign out to remove the lock, then sign in again with your password or an emailed code."
  });

  // A focused field behind the lock would keep its keyboard, with suggestions from the typed text.
  useEffect(() => Keyboard.dismiss(), []);
  useBackHandler(!isCovered, BackHandler.exitApp);

  return (
    <Screen>
      <CurrentPinEntry
        title="Kithline is locked"
        prompt="Enter your PIN"
        illustration={<BrandMark />}
        extraKey={biometricKey}
        footer={<TextButton size="small" label="Forgot PIN?" onPress={confirmSignOut} />}
        onCorrectPin={() => dispatch(appUnlocked())}
      />
    </Screen>
  );
};
