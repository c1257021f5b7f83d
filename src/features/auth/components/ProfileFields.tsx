import { FormikProvider } from "formik";
import { useRef } from "react";
import type { TextInput } from "react-native";
import { FormTextField } from "shared/components/FormTextField";
import type { AccountForm } from "../hooks/use-account-form";
import type { ProfileValues } from "../hooks/use-profile-form";
import { MAX_NAME_LENGTH } from "../utils/validation";
import { ProfilePhotoField } from "./ProfilePhotoField";

export const ProfileFields = ({ form }: { form: AccountForm<ProfileValues> }) => {
  const phoneRef = useRef<TextInput>(null);
  return (
    <FormikProvider value={form.formik}>
      <ProfilePhotoField />
      <FormTextField
        name="name"
        label="Name"
        placeholder="Your name"
        characterLimit={MAX_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneRef.current?.focus()}
      />
      <FormTextField
        ref={phoneRef}
        name="phone"
        label="Phone (optional)"
        placeholder="Your number"
        hint="People who have your number can find you."
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormikProvider>
  );
};
