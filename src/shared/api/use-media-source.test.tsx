import { act, renderHook } from "@testing-library/react-native";
import { createSignInResponse } from "testing/store";
import { createApi, toCredentials } from "./api";
import { ApiProvider } from "./api-context";
import { useMediaSource } from "./use-media-source";

const renderSource = (path: string) => {
  const api = createApi({ baseUrl: "https://api.test", onRefresh: jest.fn(), onRevoke: jest.fn() });
  api.setCredentials(toCredentials(createSignInResponse(0)));
  const { result } = renderHook(() => useMediaSource(path), {
    wrapper: ({ children }) => <ApiProvider value={api}>{children}</ApiProvider>
  });
  return { api, result };
};

it("fetches a stored image with the token", () => {
  expect(renderSource("photos/a.jpg").result.current).toMatchObject({
    uri: "https://api.test/media/photos/a.jpg",
    headers: { Authorization: "Bearer access-0" }
  });
});

it("keeps the cache key when the token changes", () => {
  const { api, result } = renderSource("photos/a.jpg");
  act(() => api.setCredentials(toCredentials(createSignInResponse(1))));

  expect(result.current).toMatchObject({
    headers: { Authorization: "Bearer access-1" },
    cacheKey: "photos/a.jpg"
  });
});

it("never attaches the token to another address", () => {
  expect(renderSource("file:///picked.jpg").result.current).toEqual({ uri: "file:///picked.jpg" });
});
