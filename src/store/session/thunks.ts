import { toCredentials, type Credentials } from "shared/api/api";
import { deleteAccount as requestAccountDeletion, type SignInResponse } from "shared/api/generated";
import type { OwnProfile } from "shared/api/models";
import { toastRequested } from "../toast";
import type { AppThunk } from "../types";
import { sessionNotFound, signedIn, signedOut, signOutStarted } from "./actions";
import { eraseCredentials, loadCredentials, saveCredentials } from "./credentials";
import { ownProfileReceived } from "./slice";

/** The 401 codes that mean the owner no longer wants the account's data on this phone. */
const ERASURE_MESSAGES: Record<string, string> = {
  device_revoked: "This phone was signed out from another device.",
  account_deleted: "This account was deleted."
};
const EXPIRY_MESSAGE = "You’ve been signed out. Sign in again to continue.";

const openSession =
  (credentials: Credentials, profile?: OwnProfile): AppThunk =>
  async (dispatch, _getState, { api, persistence }) => {
    await persistence.openAccount(credentials.accountId);
    api.setCredentials(credentials);
    if (profile) dispatch(ownProfileReceived(profile));
    dispatch(signedIn({ accountId: credentials.accountId }));
  };

const closeSession =
  ({ isErased }: { isErased: boolean }): AppThunk =>
  async (dispatch, _getState, { api, files, persistence, queryClient, secureStorage }) => {
    const accountId = api.getCredentials()?.accountId;
    if (!accountId) return;
    api.setCredentials(null);
    dispatch(signOutStarted({ isErased }));
    const lastWrite = persistence.closeAccount();
    dispatch(signedOut({ accountId, isErased }));
    queryClient.clear();
    await lastWrite;
    // The tokens go last, so that a launch after an interruption finishes the sign-out.
    await persistence.clearAccount(accountId, { isErased });
    await Promise.all([eraseCredentials(secureStorage), files.clearImageCache()]);
  };

export const restoreSession =
  (): AppThunk =>
  async (dispatch, _getState, { api, persistence, revocations, secureStorage }) => {
    const [credentials, { unreadableNames }] = await Promise.all([
      loadCredentials(secureStorage),
      persistence.openDevice()
    ]);
    if (!credentials) return void dispatch(sessionNotFound());

    // The default settings have no lock, so opening the session would bypass the user's PIN.
    const isLockLost =
      unreadableNames.includes("settings") && (await secureStorage.getItem("pin-hash")) !== null;
    const isSignOutUnfinished = await revocations.has(credentials);
    if (!isLockLost && !isSignOutUnfinished) return dispatch(openSession(credentials));

    await persistence.openAccount(credentials.accountId);
    api.setCredentials(credentials);
    await dispatch(signOut());
  };

/** Takes the response of any sign-in, sign-up or password reset request. */
export const startSession =
  (response: SignInResponse): AppThunk =>
  async (dispatch, _getState, { secureStorage }) => {
    const credentials = toCredentials(response);
    await saveCredentials(secureStorage, credentials);
    await dispatch(openSession(credentials, response.profile));
  };

/** Works offline. */
export const signOut =
  (): AppThunk =>
  async (dispatch, _getState, { api, revocations }) => {
    const credentials = api.getCredentials();
    if (!credentials) return;
    await revocations.add(credentials);
    await dispatch(closeSession({ isErased: false }));
    void revocations.flush();
  };

export const deleteAccount =
  (): AppThunk =>
  async (dispatch, _getState, { client }) => {
    await requestAccountDeletion({ client });
    await dispatch(closeSession({ isErased: true }));
  };

export const endRevokedSession =
  (errorCode: string): AppThunk =>
  async (dispatch) => {
    const erasureMessage = ERASURE_MESSAGES[errorCode];
    await dispatch(closeSession({ isErased: erasureMessage !== undefined }));
    dispatch(toastRequested({ message: erasureMessage ?? EXPIRY_MESSAGE }));
  };
