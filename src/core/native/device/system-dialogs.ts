import { Platform } from "react-native";
import type { SystemDialogs } from "core/services/device";

let openDialogCount = 0;

/** Wrap every call that opens a picker or asks for a permission, so that the lock tolerates it. */
export const trackSystemDialog = async <Result>(
  openDialog: () => Promise<Result>
): Promise<Result> => {
  openDialogCount += 1;
  try {
    return await openDialog();
  } finally {
    openDialogCount -= 1;
  }
};

export const systemDialogs: SystemDialogs = {
  // On iOS a dialog leaves the app in the foreground, so the background always means leaving it.
  isOpen: () => Platform.OS === "android" && openDialogCount > 0
};
