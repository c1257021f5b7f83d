import { useState } from "react";
import { object, string } from "yup";
import { useApiClient } from "shared/api";
import { logIn } from "shared/api/generated";
import { useRequestForm, type RequestForm } from "shared/hooks/use-request-form";
import { useAppDispatch } from "store/hooks";
import { startSession } from "store/session/thunks";
import { describeAccountError } from "../utils/account-errors";
import { emailSchema } from "../utils/validation";
import { useCodeRequest } from "./use-code-request";

const validationSchema = object({
  email: emailSchema,
  password: string().required("Enter your password.")
});

type SignInForm = RequestForm<{ email: string; password: string }> & {
  /** Needs only the email. */
  sendSignInCode: () => Promise<void>;
  isSendingCode: boolean;
};

export const useSignInForm = (): SignInForm => {
  const client = useApiClient();
  const dispatch = useAppDispatch();
  const sendCode = useCodeRequest();
  const [isSendingCode, setIsSendingCode] = useState(false);

  const form = useRequestForm({
    initialValues: { email: "", password: "" },
    validationSchema,
    describeError: describeAccountError,
    onSubmit: async ({ email, password }) => {
      const { data } = await logIn({ client, body: { email: email.trim(), password } });
      await dispatch(startSession(data));
    }
  });

  const sendSignInCode = async () => {
    const { email } = form.formik.values;
    await form.formik.setTouched({ email: true });
    if (!emailSchema.isValidSync(email)) return;
    setIsSendingCode(true);
    await form.runRequest(() => sendCode({ purpose: "signIn", email }));
    setIsSendingCode(false);
  };

  return { ...form, sendSignInCode, isSendingCode };
};
