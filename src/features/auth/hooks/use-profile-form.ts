import { useState } from "react";
import { object, string } from "yup";
import { useRequestForm, type RequestForm } from "shared/hooks/use-request-form";
import { formatPhoneNumber, normalizePhoneNumber } from "shared/utils/phone-number";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { selectOwnProfile } from "store/session/selectors";
import { saveProfile } from "store/settings/profile-thunks";
import { describeAccountError, INVALID_PHONE_MESSAGE } from "../utils/account-errors";
import { nameSchema } from "../utils/validation";
import { usePhoneRegions } from "./use-phone-regions";

/** `photo` is the saved `avatar_path`, the URI of a newly picked image, or null. */
export type ProfileValues = { name: string; phone: string; photo: string | null };

export const useProfileForm = (onSaved?: () => void): RequestForm<ProfileValues> => {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectOwnProfile);
  const [initialPhoto] = useState(profile?.avatar_path ?? null);
  const regions = usePhoneRegions();

  return useRequestForm<ProfileValues>({
    initialValues: {
      name: profile?.display_name ?? "",
      phone: profile?.phone_e164 ? formatPhoneNumber(profile.phone_e164) : "",
      photo: initialPhoto
    },
    validationSchema: object({
      name: nameSchema,
      phone: string()
        .trim()
        .test(
          "phone",
          INVALID_PHONE_MESSAGE,
          (text) => !text || !!normalizePhoneNumber(text, regions)
        )
    }),
    describeError: describeAccountError,
    onSubmit: async ({ name, phone, photo }) => {
      const phoneE164 = normalizePhoneNumber(phone, regions);
      const photoUri = photo !== null && photo === initialPhoto ? undefined : photo;
      await dispatch(saveProfile({ displayName: name.trim(), phoneE164, photoUri }));
      onSaved?.();
    }
  });
};
