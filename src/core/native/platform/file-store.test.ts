import { UPLOAD_OPTIONS } from "shared/api/upload";
import { createFileStore } from "./file-store";

const mockFileUris = new Set<string>();

jest.mock("expo-file-system", () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | { uri: string })[]) {
      this.uri = parts.map((part) => (typeof part === "string" ? part : part.uri)).join("/");
    }
    get exists() {
      return mockFileUris.has(this.uri);
    }
    create() {}
    async copy(destination: { uri: string }) {
      mockFileUris.add(destination.uri);
    }
    delete() {
      if (!mockFileUris.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }
  }
  return { Directory: Entry, File: Entry, Paths: { document: "file:///documents" } };
});

beforeEach(() => mockFileUris.clear());

it("copies a photo out of the picker's cache", async () => {
  const files = createFileStore();
  await files.save("a.jpg", "file:///cache/picked.jpg");

  expect([...mockFileUris]).toEqual(["file:///documents/outbox/a.jpg"]);
  expect(files.getUri("a.jpg")).toBe("file:///documents/outbox/a.jpg");
});

it("tolerates removing a file twice", async () => {
  const files = createFileStore();
  await files.save("a.jpg", "file:///cache/picked.jpg");
  await files.remove("a.jpg");
  await files.remove("a.jpg");

  expect(mockFileUris.size).toBe(0);
});

it("hands FormData the file's descriptor, not its JSON text", async () => {
  const append = jest.spyOn(FormData.prototype, "append").mockImplementation(() => {});
  const file = await createFileStore().getUploadPart("file:///a.jpg");
  UPLOAD_OPTIONS.bodySerializer({ file, reply_to_id: undefined });

  expect(append.mock.calls).toEqual([
    ["file", { uri: "file:///a.jpg", name: "photo.jpg", type: "image/jpeg" }]
  ]);
});
