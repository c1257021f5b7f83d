import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import ScanFace from "lucide-react-native/icons/scan-face";
import { useCallback, useEffect, useRef, useState } from "react";
import { useServices } from "core/services";
import type { BiometricKind } from "core/services/device";
import { unlockWithBiometrics } from "store/app-lock/thunks";
import { selectAppStatus } from "store/connection/selectors";
import { useAppDispatch, useAppSelector } from "store/hooks";
import type { ExtraKey } from "../components/Keypad";

const KEYS = {
  face: { icon: ScanFace, label: "Unlock with your face" },
  fingerprint: { icon: FingerprintPattern, label: "Unlock with your fingerprint" }
};

/** Asks for biometrics once per visit to the app, and returns the key that asks again. */
export const useBiometricUnlock = ({ isCovered }: { isCovered: boolean }): ExtraKey | undefined => {
  const dispatch = useAppDispatch();
  const { biometrics, systemDialogs } = useServices();
  const appStatus = useAppSelector(selectAppStatus);
  const [kind, setKind] = useState<BiometricKind | null>(null);
  const hasPrompted = useRef(false);

  // When the sensor fails, the PIN remains.
  const showPrompt = useCallback(
    () => void dispatch(unlockWithBiometrics()).catch(() => setKind(null)),
    [dispatch]
  );

  useEffect(() => {
    biometrics.getEnrolledKind().then(setKind, () => setKind(null));
  }, [biometrics]);

  useEffect(() => {
    // The prompt itself changes the app's status, which must not start another prompt.
    if (appStatus === "background" && !systemDialogs.isOpen()) hasPrompted.current = false;
    if (appStatus !== "active" || !kind || isCovered || hasPrompted.current) return;
    hasPrompted.current = true;
    showPrompt();
  }, [appStatus, kind, isCovered, showPrompt, systemDialogs]);

  return kind ? { ...KEYS[kind], onPress: showPrompt } : undefined;
};
