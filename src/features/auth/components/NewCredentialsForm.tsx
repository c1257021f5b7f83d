import { FormikProvider } from "formik";
import { useRef } from "react";
import type { TextInput } from "react-native";
import { object } from "yup";
import { Button } from "shared/components/Button";
import { Notice } from "shared/components/Notice";
import { useAccountForm } from "../hooks/use-account-form";
import { useCodeRequest } from "../hooks/use-code-request";
import { emailSchema, newPasswordSchema } from "../utils/validation";
import { EmailField } from "./EmailField";
import { PasswordField } from "./PasswordField";

const validationSchema = object({ email: emailSchema, password: newPasswordSchema });

type Props = { purpose: "signUp" | "resetPassword"; initialEmail: string; passwordLabel: string };

/** Takes an email and a new password, which take effect once the emailed code is entered. */
export const NewCredentialsForm = ({ purpose, initialEmail, passwordLabel }: Props) => {
  const sendCode = useCodeRequest();
  const passwordRef = useRef<TextInput>(null);
  const { formik, formError, submit } = useAccountForm({
    initialValues: { email: initialEmail, password: "" },
    validationSchema,
    onSubmit: (values) => sendCode({ purpose, ...values })
  });

  return (
    <FormikProvider value={formik}>
      <EmailField onSubmitEditing={() => passwordRef.current?.focus()} />
      <PasswordField
        isNew
        ref={passwordRef}
        name="password"
        label={passwordLabel}
        onSubmitEditing={submit}
      />
      <Notice tone="error" message={formError} />
      <Button label="Continue" isBusy={formik.isSubmitting} onPress={submit} />
    </FormikProvider>
  );
};
