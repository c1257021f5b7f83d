import Mail from "lucide-react-native/icons/mail";
import { View } from "react-native";
import type { PageProps } from "core/navigation/routes";
import { getErrorCode } from "shared/api";
import { Button } from "shared/components/Button";
import { CODE_LENGTH, CodeField } from "shared/components/CodeField";
import { Notice } from "shared/components/Notice";
import { Text } from "shared/components/Text";
import { TextButton } from "shared/components/TextButton";
import { formatDuration } from "shared/utils/date-format";
import { AuthScreen } from "../components/AuthScreen";
import { useCodeEntry } from "../hooks/use-code-entry";
import { describeAccountError } from "../utils/account-errors";

export const CodeEntryPage = ({ route }: PageProps<"CodeEntry">) => {
  const entry = useCodeEntry(route.params);
  const isCodeWrong = entry.error !== null && getErrorCode(entry.error) === "invalid_code";
  const errorMessage = entry.error ? describeAccountError(entry.error).message : undefined;
  const isResendDelayed = entry.resendDelaySeconds > 0;

  return (
    <AuthScreen
      icon={Mail}
      title="Check your email"
      subtitle={
        <>
          Enter the {CODE_LENGTH}-digit code we sent to{"\n"}
          <Text weight="medium">{route.params.email}</Text>
        </>
      }
    >
      <CodeField
        value={entry.code}
        onChange={entry.changeCode}
        onComplete={entry.submitCode}
        error={isCodeWrong ? errorMessage : undefined}
      />
      <Notice tone="error" message={isCodeWrong ? undefined : errorMessage} />
      <Button
        label="Confirm"
        onPress={() => entry.submitCode(entry.code)}
        {...entry.alternativeAction}
        disabled={entry.code.length < CODE_LENGTH}
        isBusy={entry.isSubmitting}
      />
      <View>
        <TextButton
          size="small"
          label={
            isResendDelayed
              ? `Send a new code in ${formatDuration(entry.resendDelaySeconds)}`
              : "Send a new code"
          }
          disabled={isResendDelayed || entry.isResending}
          onPress={entry.resendCode}
        />
        <Text variant="caption" color="textMuted" align="center">
          Nothing yet? Check your spam folder.
        </Text>
      </View>
    </AuthScreen>
  );
};
