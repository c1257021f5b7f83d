import { setStringAsync } from "expo-clipboard";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Linking, Share } from "react-native";
import type { Clipboard, Links, Sharing } from "core/services/device";

export const clipboard: Clipboard = {
  copyText: async (text) => {
    await setStringAsync(text);
  }
};

export const sharing: Sharing = {
  shareText: async (message) => {
    await Share.share({ message });
  },
  shareImage: async ({ url, headers }) => {
    // One name, so that shared photos do not accumulate in the cache.
    const destination = new File(Paths.cache, "Kithline photo.jpg");
    const { uri } = await File.downloadFileAsync(url, destination, { headers, idempotent: true });
    await shareAsync(uri, { mimeType: "image/jpeg", UTI: "public.jpeg" });
  }
};

export const links: Links = {
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings()
};
