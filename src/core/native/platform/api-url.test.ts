import { parseApiUrl } from "./api-url";

it("removes trailing slashes", () => {
  expect(parseApiUrl("https://chat.test/api/", { isRelease: true })).toBe("https://chat.test/api");
});

it("accepts HTTP in a development build", () => {
  expect(parseApiUrl("http://192.168.1.2:8000", { isRelease: false })).toBe(
    "http://192.168.1.2:8000"
  );
});

it.each([undefined, "", "chat.test", "http://chat.test"])(
  "refuses %p in a release build",
  (url) => {
    expect(() => parseApiUrl(url, { isRelease: true })).toThrow("EXPO_PUBLIC_API_URL");
  }
);
