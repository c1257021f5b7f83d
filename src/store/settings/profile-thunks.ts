import { changePassword, removeAvatar, setAvatar, updateProfile } from "shared/api/generated";
import { UPLOAD_OPTIONS } from "shared/api/upload";
import { selectOwnProfile } from "../session/selectors";
import { ownProfileReceived } from "../session/slice";
import type { AppThunk } from "../types";

type ProfileChanges = {
  displayName: string;
  phoneE164: string | null;
  /** The current `avatar_path` to keep the photo, a local URI to replace it, or null to remove it. */
  photo: string | null;
};

const uploadPhoto =
  (uri: string): AppThunk =>
  async (dispatch, _getState, { client, files }) => {
    const body = { file: await files.getUploadPart(uri) };
    const { data } = await setAvatar({ client, ...UPLOAD_OPTIONS, body });
    dispatch(ownProfileReceived(data));
  };

export const saveProfile =
  ({ displayName, phoneE164, photo }: ProfileChanges): AppThunk =>
  async (dispatch, getState, { client }) => {
    // The photo goes first: a saved name ends profile setup, which could not show a failure then.
    if (photo !== selectOwnProfile(getState())?.avatar_path) {
      if (photo) await dispatch(uploadPhoto(photo));
      else dispatch(ownProfileReceived((await removeAvatar({ client })).data));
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
