import type { FileStore, KeyValueStorage } from "core/services/platform";

export const createLocalStorage = (prefix: string): KeyValueStorage => ({
  getItem: async (key) => localStorage.getItem(prefix + key),
  setItem: async (key, value) => localStorage.setItem(prefix + key, value),
  removeItem: async (key) => localStorage.removeItem(prefix + key)
});

const readAsDataUrl = (blob: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

const fetchBlob = async (uri: string) => (await fetch(uri)).blob();

const getUri = (name: string) => localStorage.getItem(`file:${name}`) ?? "data:,";

/** A blob URL dies with its page, so files are kept as data URLs. */
export const fileStore: FileStore = {
  save: async (name, sourceUri) =>
    localStorage.setItem(`file:${name}`, await readAsDataUrl(await fetchBlob(sourceUri))),
  getUri,
  getUploadPart: fetchBlob,
  remove: async (name) => localStorage.removeItem(`file:${name}`),
  clearImageCache: async () => {}
};
