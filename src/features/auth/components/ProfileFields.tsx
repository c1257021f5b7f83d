import { FormikProvider } from "formik";
import { useRef } from "react";
import type { TextInput } from "react-native";
import { FormTextField } from "shared/components/FormTextField";
import { PhotoField } from "shared/components/PhotoField";
import type { RequestForm } from "shared/hooks/use-request-form";
import { useAppSelector } from "store/hooks";
import { selectAccountId } from "store/session/selectors";
import type { ProfileValues } from "../hooks/use-profile-form";
import { MAX_NAME_LENGTH } from "../utils/validation";

export const ProfileFields = ({ form }: { form: RequestForm<ProfileValues> }) => {
  const { values, setFieldValue } = form.formik;
  const accountId = useAppSelector(selectAccountId);
  const phoneRef = useRef<TextInput>(null);
  return (
    <FormikProvider value={form.formik}>
      <PhotoField
        id={accountId ?? ""}
        name={values.name}
        menuTitle="Profile photo"
        value={values.photo}
        onChange={(uri) => setFieldValue("photo", uri)}
      />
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
        hint="Lets people find you by your number."
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormikProvider>
  );
};
