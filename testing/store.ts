import type { SignInResponse } from "shared/api/generated";
import type { OwnProfile } from "shared/api/models";
import { createAppStore, type AppStore } from "store/create-store";
import { startSession } from "store/session/thunks";
import { createFakeHttp } from "./fake-http";
import { createFakeServices } from "./services";

export const OWN_PROFILE: OwnProfile = {
  id: "ana",
  email: "ana@example.com",
  display_name: "Ana Reyes",
  avatar_path: null,
  masked_email: "a***@example.com",
  has_password: true,
  created_at: "2027-01-01T00:00:00Z",
  phone_e164: null
};

const openStores: AppStore[] = [];

afterEach(() => openStores.splice(0).forEach((store) => store.stop()));

export const createSignInResponse = (generation = 0, profile = OWN_PROFILE): SignInResponse => ({
  access_token: `access-${generation}`,
  refresh_token: `refresh-${generation}`,
  expires_in_seconds: 900,
  profile
});

export const signInAs = (store: AppStore, profile = OWN_PROFILE): Promise<void> =>
  store.dispatch(startSession(createSignInResponse(0, profile)));

/** Starts a real store on fakes. Passing the `services` of a stopped store simulates a restart. */
export const createTestStore = async ({
  services = createFakeServices(),
  http = createFakeHttp(),
  isSignedIn = true
} = {}) => {
  const store = createAppStore(services, http.adapter);
  openStores.push(store);
  await store.start();
  if (isSignedIn && !store.getState().session.accountId) await signInAs(store);
  return { store, services, http };
};

export type TestContext = Awaited<ReturnType<typeof createTestStore>>;
