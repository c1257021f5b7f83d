import { useMutation } from "@tanstack/react-query";
import { useCountDown } from "ahooks";
import { useState } from "react";
import type { CodeRequest } from "core/navigation/routes/auth";
import { getErrorCode, useApiClient, type ApiClient } from "shared/api";
import { requestCode, resetPassword, signUp, verifyCode } from "shared/api/generated";
import { showToast } from "shared/utils/toast";
import { useAppDispatch } from "store/hooks";
import { startSession } from "store/session/thunks";

const RESEND_DELAY_MS = 30_000;

type Submission = CodeRequest & { code: string };

const redeemCode = (client: ApiClient, request: Submission) => {
  const { email, code } = request;
  if (request.purpose === "signIn") return verifyCode({ client, body: { email, code } });
  const body = { email, code, password: request.password };
  return request.purpose === "signUp" ? signUp({ client, body }) : resetPassword({ client, body });
};

/** These two failures leave the code valid, so it can complete the other purpose instead. */
const getAlternative = (failed: Submission, errorCode: string) => {
  if (failed.purpose === "signIn") return undefined;
  if (errorCode === "email_taken") return { ...failed, purpose: "signIn" as const };
  if (errorCode === "account_not_found") return { ...failed, purpose: "signUp" as const };
  return undefined;
};

type CodeEntry = {
  code: string;
  changeCode: (code: string) => void;
  submitCode: (code: string) => void;
  isSubmitting: boolean;
  error: Error | null;
  /** Replaces Confirm, which would fail again. */
  alternativeAction?: { label: string; onPress: () => void };
  resendCode: () => void;
  isResending: boolean;
  resendDelaySeconds: number;
};

export const useCodeEntry = (request: CodeRequest): CodeEntry => {
  const client = useApiClient();
  const dispatch = useAppDispatch();
  const [code, setCode] = useState("");
  const [error, setError] = useState<Error | null>(null);
  const [resendTimeMs, setResendTimeMs] = useState(() => Date.now() + RESEND_DELAY_MS);
  const [resendDelayMs] = useCountDown({ targetDate: resendTimeMs });

  const submission = useMutation({
    // The cache would keep the password for minutes after the screen has closed.
    gcTime: 0,
    mutationFn: async (attempt: Submission) => {
      const { data } = await redeemCode(client, attempt);
      await dispatch(startSession(data));
      if (attempt.purpose === "resetPassword") showToast("Password changed", { tone: "success" });
    },
    onMutate: () => setError(null),
    onError: (failure) => {
      // After any other failure the code is still good, so it stays for another try.
      if (getErrorCode(failure) === "invalid_code") setCode("");
      setError(failure);
    }
  });

  const resend = useMutation({
    mutationFn: () => requestCode({ client, body: { email: request.email } }),
    onMutate: () => setError(null),
    onError: setError,
    onSuccess: () => {
      setCode("");
      setResendTimeMs(Date.now() + RESEND_DELAY_MS);
      showToast("We sent you a new code", { tone: "success" });
    }
  });

  const alternative = error ? getAlternative({ ...request, code }, getErrorCode(error)) : undefined;

  return {
    code,
    changeCode: (enteredCode) => {
      if (submission.isPending) return;
      setCode(enteredCode);
      setError(null);
    },
    submitCode: (enteredCode) => {
      if (!submission.isPending) submission.mutate({ ...request, code: enteredCode });
    },
    isSubmitting: submission.isPending,
    error,
    alternativeAction: alternative && {
      label: alternative.purpose === "signIn" ? "Sign in to this account" : "Create an account",
      onPress: () => submission.mutate(alternative)
    },
    resendCode: () => resend.mutate(),
    isResending: resend.isPending,
    resendDelaySeconds: Math.round(resendDelayMs / 1_000)
  };
};
