import { changePassword, removeAvatar, setAvatar, updateProfile } from "shared/api/generated";
import { UPLOAD_OPTIONS } from "shared/api/upload";
import { selectOwnProfile } from "../session/selectors";
import { ownProfileReceived } from "../session/slice";
import type { AppThunk } from "../types";

type ProfileChanges = {
  displayName: string;
  phoneE164: string | null;
  /** A local URI replaces the photo, null removes it, and undefined keeps it. */
  photoUri?: string | null;
};

const uploadPhoto =
  (uri: string): AppThunk =>
  async (dispatch, _getState, { client, files }) => {
    const body = { file: await files.getUploadPart(uri) };
    const { data } = await setAvatar({ client, ...UPLOAD_OPTIONS, body });
    dispatch(ownProfileReceived(data));
  };

export const saveProfile =
  ({ displayName, phoneE164, photoUri }: ProfileChanges): AppThunk =>
  async (dispatch, getState, { client }) => {
    // The photo goes first: a saved name ends profile setup, which could not show a failure then.
    if (photoUri) {
      await dispatch(uploadPhoto(photoUri));
    } else if (photoUri === null && selectOwnProfile(getState())?.avatar_path) {
      dispatch(ownProfileReceived((await removeAvatar({ client })).data));
    }
    const body = { display_name: displayName, phone_e164: phoneE164 };
    dispatch(ownProfileReceived((await updateProfile({ client, body })).data));
  };

/** `currentPassword` is empty for an account that has only ever signed in by code. */
export const savePassword =
  (passwords: { currentPassword: string; newPassword: string }): AppThunk =>
  async (dispatch, _getState, { client }) => {
    const { data } = await changePassword({
      client,
      body: {
        current_password: passwords.currentPassword || null,
        new_password: passwords.newPassword
      }
    });
    dispatch(ownProfileReceived(data));
  };
