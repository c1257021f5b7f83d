import { toast } from "@backpackapp-io/react-native-toast";
import { ToastCard, type ToastCardProps } from "shared/components/ToastCard";

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 7_000;

// With one id, a new toast replaces the one on screen.
const TOAST_ID = "toast";

export const dismissToast = (): void => toast.remove();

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
  toast(<ToastCard message={message} tone={tone} action={dismissingAction} />, {
    id: TOAST_ID,
    duration: action ? DURATION_WITH_ACTION_MS : DURATION_MS
  });
};
