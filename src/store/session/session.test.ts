import { getProfile } from "shared/api/generated";
import { createChatStore, FakeChat, settleStore } from "testing/fake-chat";
import { failWith, failWithNetworkError, HttpFailure } from "testing/fake-http";
import { createSignInResponse, createTestStore, OWN_PROFILE, signInAs } from "testing/store";
import { selectIsConnected } from "../connection/selectors";
import { selectAllConversations } from "../conversations/selectors";
import { selectDraftText } from "../drafts/selectors";
import { setDraft } from "../drafts/slice";
import { sendMessage } from "../messages/sending";
import { selectUnsentCount } from "../outbox/selectors";
import { PERSISTED_SLICES } from "../registry";
import { selectOwnProfile, selectSessionStatus } from "./selectors";
import { deleteAccount, signOut } from "./thunks";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const BEN = { ...OWN_PROFILE, id: "ben", display_name: "Ben" };

/** Ana is signed in, with a cached chat and a draft. */
const startSession = async () => {
  const chat = new FakeChat();
  chat.addMessage();
  const context = await createChatStore(chat);
  context.store.dispatch(setDraft({ conversationId: "chat", text: "Unfinished" }));
  await context.store.dependencies.persistence.flush();
  const getStoredScopes = () => {
    const keys = [...context.services.storage.items.keys()].filter((key) => key.includes(":ana:"));
    const scopes = keys.map(
      (key) => PERSISTED_SLICES.find(({ name }) => key.endsWith(`:${name}`))?.scope ?? key
    );
    return [...new Set(scopes)];
  };
  return { ...context, getStoredScopes };
};

describe("at launch", () => {
  it("is signed out without stored tokens", async () => {
    const { store } = await createTestStore({ isSignedIn: false });

    expect(selectSessionStatus(store.getState())).toBe("signedOut");
  });

  it("restores the session and the cached chats without a network", async () => {
    const { store: previous, services } = await startSession();
    previous.stop();
    services.network.setOnline(false);
    const { store } = await createTestStore({ services, isSignedIn: false });

    expect(selectOwnProfile(store.getState())).toEqual(OWN_PROFILE);
    expect(selectAllConversations(store.getState())).toHaveLength(1);
  });

  it("signs out when the settings of a locked app are unreadable", async () => {
    const { store: previous, services } = await startSession();
    previous.stop();
    await services.secureStorage.setItem("pin-hash", "hash");
    await services.storage.setItem("kithline:settings", "{truncated");
    const { store } = await createTestStore({ services, isSignedIn: false });

    expect(selectSessionStatus(store.getState())).toBe("signedOut");
  });

  it("finishes a sign-out that was interrupted", async () => {
    const { store: previous, services, getStoredScopes } = await startSession();
    const { api, revocations } = previous.dependencies;
    await revocations.add(api.getCredentials()!);
    previous.stop();
    const { store } = await createTestStore({ services, isSignedIn: false });

    expect(selectSessionStatus(store.getState())).toBe("signedOut");
    expect(getStoredScopes()).toEqual(["account"]);
  });
});

it("asks for a profile when the account has no name", async () => {
  const { store } = await createTestStore({ isSignedIn: false });
  await signInAs(store, { ...OWN_PROFILE, display_name: "" });

  expect(selectSessionStatus(store.getState())).toBe("needsProfile");
});

it("keeps tokens out of the state and of plain storage", async () => {
  const { store, services } = await startSession();

  expect(JSON.stringify([store.getState(), ...services.storage.items])).not.toMatch(
    /access-0|refresh-0/
  );
});

describe("the socket's token", () => {
  it("is refreshed before reconnecting when it expired offline", async () => {
    const { store, services, http } = await startSession();
    services.network.setOnline(false);
    services.socketServer.isTokenValid = (token) => token === "access-1";
    http.on("POST /auth/refresh", () => createSignInResponse(1));
    services.network.setOnline(true);
    await settleStore();

    expect(selectIsConnected(store.getState())).toBe(true);
  });

  it("is renewed before it expires", async () => {
    const { services, http } = await startSession();
    http.on("POST /auth/refresh", () => createSignInResponse(1));
    await jest.advanceTimersByTimeAsync(899_000);

    expect(services.socketServer.received).toContainEqual({
      name: "connection:renew",
      payload: { token: "access-1" }
    });
  });
});

describe("signing out", () => {
  it("shows the next account nothing of the previous one", async () => {
    const { store, services } = await startSession();
    services.network.setOnline(false);
    await store.dispatch(sendMessage({ conversationId: "chat", body: "Private" }));
    await store.dispatch(signOut());
    await signInAs(store, BEN);

    expect(selectUnsentCount(store.getState())).toBe(0);
    expect(JSON.stringify(store.getState())).not.toMatch(/Private|Unfinished|Message 1/);
  });

  it("returns the kept data to its account", async () => {
    const { store } = await startSession();
    await store.dispatch(signOut());
    await signInAs(store, BEN);
    await store.dispatch(signOut());
    await signInAs(store);

    expect(selectDraftText(store.getState(), "chat")).toBe("Unfinished");
  });

  it("leaves no cache behind, even with a write pending", async () => {
    const { store, services, getStoredScopes } = await startSession();
    services.socketServer.emit("profile:updated", BEN);
    store.dependencies.queryClient.setQueryData(["calendar"], "Dentist");
    await store.dispatch(signOut());
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getStoredScopes()).toEqual(["account"]);
  });

  it("rejects a response that arrives after it", async () => {
    const { store, http } = await startSession();
    http.on("GET /profile", async () => {
      await store.dispatch(signOut());
      return OWN_PROFILE;
    });

    await expect(getProfile({ client: store.dependencies.client })).rejects.toMatchObject({
      code: "session_ended"
    });
  });

  it("revokes the device once the network returns, with a refreshed token", async () => {
    const { store, services, http } = await startSession();
    services.network.setOnline(false);
    http.on("POST /auth/logout", failWithNetworkError);
    await store.dispatch(signOut());
    await settleStore();
    http.on("POST /auth/refresh", () => createSignInResponse(1));
    http.on("POST /auth/logout", ({ authorization }) => {
      if (authorization !== "Bearer access-1") throw new HttpFailure(401, "token_expired");
    });
    services.network.setOnline(true);
    await settleStore();

    expect(http.getRequests("POST /auth/logout").at(-1)?.authorization).toBe("Bearer access-1");
    expect([...services.secureStorage.items.values()].join()).not.toContain("refresh-");
  });
});

describe("a session that the server ends", () => {
  it.each([
    ["device_revoked", []],
    ["account_deleted", []],
    ["signed_out", ["account"]]
  ])("with %s leaves the scopes %j", async (code, expectedScopes) => {
    const { store, services, http, getStoredScopes } = await startSession();
    http.on("POST /auth/refresh", failWith(401, code));
    services.socketServer.reject();
    await settleStore();

    expect(selectSessionStatus(store.getState())).toBe("signedOut");
    expect(getStoredScopes()).toEqual(expectedScopes);
  });
});

describe("deleting the account", () => {
  it("erases its data and tokens", async () => {
    const { store, services, http, getStoredScopes } = await startSession();
    http.on("DELETE /account", () => undefined);
    await store.dispatch(deleteAccount());

    expect(getStoredScopes()).toEqual([]);
    expect(services.secureStorage.items.has("session")).toBe(false);
  });

  it("stays signed in when the request fails", async () => {
    const { store, http } = await startSession();
    http.on("DELETE /account", failWith(503, "unavailable"));

    await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({ status: 503 });
    expect(selectSessionStatus(store.getState())).toBe("signedIn");
  });
});
