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

const redeemCode = (client: ApiClient, request: CodeRequest, code: string) => {
  const { email } = request;
  if (request.purpose === "signIn") return verifyCode({ client, body: { email, code } });
  const body = { email, code, password: request.password };
  return request.purpose === "signUp" ? signUp({ client, body }) : resetPassword({ client, body });
};

type CodeEntry = {
  code: string;
  changeCode: (code: string) => void;
  submitCode: (code: string) => void;
  isSubmitting: boolean;
  error: Error | null;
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
    mutationFn: async (enteredCode: string) => {
      const { data } = await redeemCode(client, request, enteredCode);
      await dispatch(startSession(data));
      if (request.purpose === "resetPassword") showToast("Password changed", { tone: "success" });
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

  return {
    code,
    changeCode: (enteredCode) => {
      if (submission.isPending) return;
      setCode(enteredCode);
      setError(null);
    },
    submitCode: (enteredCode) => {
      if (!submission.isPending) submission.mutate(enteredCode);
    },
    isSubmitting: submission.isPending,
    error,
    resendCode: () => resend.mutate(),
    isResending: resend.isPending,
    resendDelaySeconds: Math.round(resendDelayMs / 1_000)
  };
};
