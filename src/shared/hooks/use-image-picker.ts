import { useCallback } from "react";
import { useDrawer } from "core/drawer";
import { useServices } from "core/services";
import type { ImagePickOptions, PickedImage } from "core/services/device";
import { showToast } from "shared/utils/toast";

/** Picks images and explains any failure to the user. The result is empty unless some were picked. */
export const useImagePicker = (): ((options: ImagePickOptions) => Promise<PickedImage[]>) => {
  const { imagePicker, links } = useServices();
  const { confirm } = useDrawer();

  return useCallback(
    async (options) => {
      const result = await imagePicker.pickImages(options).catch(() => null);
      if (result?.status === "picked") return result.images;

      if (!result) {
        showToast("That photo couldn’t be opened. Try another one.", { tone: "error" });
      } else if (result.status === "unavailable") {
        showToast("The camera isn’t available.", { tone: "error" });
      } else if (result.status === "denied") {
        const shouldOpenSettings = await confirm({
          title: options.source === "camera" ? "Allow camera access" : "Allow photo access",
          message:
            "Access is turned off for Kithline. You can turn it on in your phone’s settings.",
          confirmLabel: "Open Settings",
          cancelLabel: "Not now"
        });
        if (shouldOpenSettings) await links.openSystemSettings();
      }
      return [];
    },
    [imagePicker, links, confirm]
  );
};
