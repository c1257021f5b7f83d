import {
  createFakeHttp,
  failWith,
  failWithNetworkError,
  HttpFailure,
  type FakeRequest
} from "testing/fake-http";
import { createSignInResponse, OWN_PROFILE } from "testing/store";
import { createApi, toCredentials } from "./api";
import { getProfile, logIn } from "./generated";

const requireNewToken = ({ authorization }: FakeRequest) => {
  if (authorization !== "Bearer access-1") throw new HttpFailure(401, "token_expired");
  return OWN_PROFILE;
};

const createExpiredSession = () => {
  const http = createFakeHttp();
  const callbacks = { onRefresh: jest.fn(async () => {}), onRevoke: jest.fn() };
  const api = createApi({ baseUrl: "https://api.test", adapter: http.adapter, ...callbacks });
  api.setCredentials(toCredentials(createSignInResponse(0)));
  http.on("GET /profile", requireNewToken);
  http.on("POST /auth/refresh", () => createSignInResponse(1));
  return { api, http, ...callbacks, fetchProfile: () => getProfile({ client: api.client }) };
};

it("refreshes once for three requests that get 401 together", async () => {
  const { http, fetchProfile } = createExpiredSession();
  const responses = await Promise.all([fetchProfile(), fetchProfile(), fetchProfile()]);

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(http.getRequests("POST /auth/refresh")).toHaveLength(1);
});

it("saves a rotated token before using it", async () => {
  const { http, onRefresh, fetchProfile } = createExpiredSession();
  let requestCountAtSave = 0;
  onRefresh.mockImplementation(async () => {
    requestCountAtSave = http.getRequests("GET /profile").length;
  });
  await fetchProfile();

  expect(requestCountAtSave).toBe(1);
});

it("sends the old refresh token again after a lost response", async () => {
  const { http, fetchProfile } = createExpiredSession();
  http.on("POST /auth/refresh", failWithNetworkError);
  await fetchProfile().catch(() => undefined);
  http.on("POST /auth/refresh", () => createSignInResponse(1));
  await fetchProfile();

  expect(http.getRequests("POST /auth/refresh").map(({ body }) => body)).toEqual([
    { refresh_token: "refresh-0" },
    { refresh_token: "refresh-0" }
  ]);
});

it.each([
  ["is unreachable", failWithNetworkError, "network_error"],
  ["gets a 5xx", failWith(503, "unavailable"), "unavailable"]
])("keeps the session when the refresh %s", async (_name, handler, code) => {
  const { http, onRevoke, fetchProfile } = createExpiredSession();
  http.on("POST /auth/refresh", handler);

  await expect(fetchProfile()).rejects.toMatchObject({ code });
  expect(onRevoke).not.toHaveBeenCalled();
});

it("reports the code of a refresh that gets 401", async () => {
  const { http, onRevoke, fetchProfile } = createExpiredSession();
  http.on("POST /auth/refresh", failWith(401, "device_revoked"));

  await expect(fetchProfile()).rejects.toMatchObject({ code: "session_ended" });
  expect(onRevoke).toHaveBeenCalledWith(expect.objectContaining({ code: "device_revoked" }));
});

it("retries a request only once", async () => {
  const { http, fetchProfile } = createExpiredSession();
  http.on("GET /profile", failWith(401, "invalid_token"));

  await expect(fetchProfile()).rejects.toMatchObject({ status: 401 });
  expect(http.getRequests("GET /profile")).toHaveLength(2);
});

it("sends no token to a route that needs none", async () => {
  const { api, http } = createExpiredSession();
  http.on("POST /auth/login", () => createSignInResponse());
  await logIn({ client: api.client, body: { email: "ana@example.com", password: "password" } });

  expect(http.getRequests("POST /auth/login")[0]?.authorization).toBeUndefined();
});
