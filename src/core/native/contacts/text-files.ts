import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { TextFiles } from "core/services/contacts";
import { trackSystemDialog } from "../device/system-dialogs";

export const createNativeTextFiles = (): TextFiles => ({
  shareJson: async (fileName, text) => {
    // Android resolves shareAsync before the receiving app has read the file, so it stays in
    // the cache directory until the next export replaces it.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await trackSystemDialog(() =>
      shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" })
    );
  },

  pickFile: async () => {
    // No type filter: mail and cloud storage apps often report JSON as application/octet-stream.
    const { assets } = await trackSystemDialog(() =>
      getDocumentAsync({ copyToCacheDirectory: true })
    );
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { byteCount: file.size, readText: () => file.text() };
  }
});
