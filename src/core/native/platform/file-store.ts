import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import type { FileStore } from "core/services/platform";

export const createFileStore = (): FileStore => {
  const directory = new Directory(Paths.document, "outbox");
  const getFile = (name: string) => new File(directory, name);

  return {
    save: async (name, sourceUri) => {
      directory.create({ idempotent: true });
      await new File(sourceUri).copy(getFile(name));
    },
    getUri: (name) => getFile(name).uri,
    // React Native's FormData streams a file that is described this way.
    getUploadPart: async (uri) =>
      ({ uri, name: "photo.jpg", type: "image/jpeg" }) as unknown as Blob,
    remove: async (name) => {
      const file = getFile(name);
      if (file.exists) file.delete();
    },
    clearImageCache: async () => {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    }
  };
};
