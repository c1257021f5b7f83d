import Mail from "lucide-react-native/icons/mail";
import { View } from "react-native";
import type { PageProps } from "core/navigation/routes";
import { getErrorCode } from "shared/api";
import { Button } from "shared/components/Button";
import { CODE_LENGTH, CodeField } from "shared/components/CodeField";
import { DetailHeader } from "shared/components/DetailHeader";
import { IconCircle } from "shared/components/IconCircle";
import { Notice } from "shared/components/Notice";
import { Text } from "shared/components/Text";
import { TextButton } from "shared/components/TextButton";
import { formatDuration } from "shared/utils/date-format";
import { AuthScreen } from "../components/AuthScreen";
import { useCodeEntry } from "../hooks/use-code-entry";
import { describeAccountError } from "../utils/account-errors";

export const CodeEntryPage = ({ route }: PageProps<"CodeEntry">) => {
  const entry = useCodeEntry(route.params);
  const errorCode = entry.error && getErrorCode(entry.error);
  const errorMessage = entry.error ? describeAccountError(entry.error).message : undefined;
  const isWaiting = entry.resendDelaySeconds > 0;

  return (
    <AuthScreen
      header={<DetailHeader hasDivider={false} />}
      emblem={<IconCircle icon={Mail} size={56} />}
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
        error={errorCode === "invalid_code" ? errorMessage : undefined}
      />
      <Notice
        tone="error"
        message={errorCode === "invalid_code" ? undefined : errorMessage}
        action={entry.alternativeAction}
      />
      <Button
        label="Confirm"
        disabled={entry.code.length < CODE_LENGTH}
        isBusy={entry.isSubmitting}
        onPress={() => entry.submitCode(entry.code)}
      />
      <View>
        <TextButton
          size="small"
          label={
            isWaiting
              ? `Send a new code in ${formatDuration(entry.resendDelaySeconds)}`
              : "Send a new code"
          }
          disabled={isWaiting || entry.isResending}
          onPress={entry.resendCode}
        />
        <Text variant="caption" color="textMuted" align="center">
          Nothing yet? Check your spam folder.
        </Text>
      </View>
    </AuthScreen>
  );
};
