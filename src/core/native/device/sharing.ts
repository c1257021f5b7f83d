import { setStringAsync } from "expo-clipboard";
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
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType })
};

export const links: Links = {
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings()
};
