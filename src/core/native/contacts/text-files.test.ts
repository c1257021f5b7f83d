import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { createNativeTextFiles } from "./text-files";

const mockFiles = new Map<string, string>();

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: jest.fn((...segments: string[]) => {
    const uri = segments.join("/");
    return {
      uri,
      size: mockFiles.get(uri)?.length,
      create: jest.fn(),
      write: (text: string) => mockFiles.set(uri, text),
      text: async () => mockFiles.get(uri)
    };
  })
}));

const textFiles = createNativeTextFiles();

it("shares a file that holds the text", async () => {
  await textFiles.shareJson("export.json", "{}");
  const [uri = ""] = jest.mocked(shareAsync).mock.lastCall ?? [];
  expect(mockFiles.get(uri)).toBe("{}");
});

it("reads the picked file", async () => {
  const asset = { uri: "file:///picked.json", name: "picked.json", lastModified: 0 };
  mockFiles.set(asset.uri, "[]");
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const file = await textFiles.pickFile();
  expect([file?.byteCount, await file?.readText()]).toEqual([2, "[]"]);
});

it("resolves to null when the picker is cancelled", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await textFiles.pickFile()).toBeNull();
});
