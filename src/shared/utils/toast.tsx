import { toast } from "@backpackapp-io/react-native-toast";
import { getErrorMessage, type ErrorMessages } from "shared/api";
import { ToastCard, type ToastCardProps } from "shared/components/ToastCard";

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 7_000;

export const dismissToast = (): void => toast.remove();

/** Replaces the toast that is on screen. */
export const showToast = (
  message: string,
  { tone, action }: Omit<ToastCardProps, "message"> = {}
): void => {
  const dismissingAction = action && {
    label: action.label,
    onPress: () => {
      dismissToast();
      action.onPress();
    }
  };
  dismissToast();
  toast(<ToastCard message={message} tone={tone} action={dismissingAction} />, {
    duration: action ? DURATION_WITH_ACTION_MS : DURATION_MS
  });
};

export const showErrorToast = (error: unknown, messages?: ErrorMessages): void =>
  showToast(getErrorMessage(error, messages), { tone: "error" });
