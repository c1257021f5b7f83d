import { FormikProvider } from "formik";
import { useRef } from "react";
import type { TextInput } from "react-native";
import { object, string } from "yup";
import type { PageProps } from "core/navigation/routes";
import { PasswordField } from "features/auth/components/PasswordField";
import { describeAccountError } from "features/auth/utils/account-errors";
import { newPasswordSchema } from "features/auth/utils/validation";
import { Button } from "shared/components/Button";
import { DetailHeader } from "shared/components/DetailHeader";
import { FormScreen } from "shared/components/FormScreen";
import { Notice } from "shared/components/Notice";
import { Text } from "shared/components/Text";
import { useDiscardGuard } from "shared/hooks/use-discard-guard";
import { useRequestForm } from "shared/hooks/use-request-form";
import { showToast } from "shared/utils/toast";
import { useAppDispatch, useAppSelector } from "store/hooks";
import { selectOwnProfile } from "store/session/selectors";
import { savePassword } from "store/settings/profile-thunks";

export const ChangePasswordPage = ({ navigation }: PageProps<"ChangePassword">) => {
  const dispatch = useAppDispatch();
  const hasPassword = useAppSelector(selectOwnProfile)?.has_password ?? true;
  const newPasswordRef = useRef<TextInput>(null);

  const { formik, formError, submit } = useRequestForm({
    initialValues: { currentPassword: "", newPassword: "" },
    validationSchema: object({
      currentPassword: hasPassword ? string().required("Enter your current password.") : string(),
      newPassword: newPasswordSchema
    }),
    describeError: describeAccountError,
    onSubmit: handleSubmit
  });
  const allowLeaving = useDiscardGuard(formik.dirty);

  async function handleSubmit(passwords: { currentPassword: string; newPassword: string }) {
    await dispatch(savePassword(passwords));
    showToast("Password saved", { tone: "success" });
    allowLeaving();
    navigation.goBack();
  }

  return (
    <FormScreen
      header={<DetailHeader title={hasPassword ? "Change password" : "Set a password"} />}
      footer={
        <>
          <Notice tone="error" message={formError} />
          <Button label="Save password" isBusy={formik.isSubmitting} onPress={submit} />
        </>
      }
    >
      <Text color="textMuted">
        Your other phones will be signed out. You can always sign in with an emailed code instead.
      </Text>
      <FormikProvider value={formik}>
        {hasPassword && (
          <PasswordField
            name="currentPassword"
            label="Current password"
            hint="Forgot it? Sign out and reset it by email."
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => newPasswordRef.current?.focus()}
          />
        )}
        <PasswordField
          isNew
          ref={newPasswordRef}
          name="newPassword"
          label="New password"
          onSubmitEditing={submit}
        />
      </FormikProvider>
    </FormScreen>
  );
};
