import { FormikProvider } from "formik";
import { useRef } from "react";
import type { TextInput } from "react-native";
import { object } from "yup";
import { Button } from "shared/components/Button";
import { Notice } from "shared/components/Notice";
import { useRequestForm } from "shared/hooks/use-request-form";
import { useCodeRequest } from "../hooks/use-code-request";
import { describeAccountError } from "../utils/account-errors";
import { emailSchema, newPasswordSchema } from "../utils/validation";
import { EmailField } from "./EmailField";
import { PasswordField } from "./PasswordField";

const validationSchema = object({ email: emailSchema, password: newPasswordSchema });

type Props = { purpose: "signUp" | "resetPassword"; initialEmail: string; passwordLabel: string };

/** Takes an email and a new password, which take effect once the emailed code is entered. */
export const NewCredentialsForm = ({ purpose, initialEmail, passwordLabel }: Props) => {
  const sendCode = useCodeRequest();
  const passwordRef = useRef<TextInput>(null);
  const { formik, formError, submit } = useRequestForm({
    initialValues: { email: initialEmail, password: "" },
    validationSchema,
    describeError: describeAccountError,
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
