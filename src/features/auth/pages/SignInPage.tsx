import { FormikProvider } from "formik";
import Mail from "lucide-react-native/icons/mail";
import { useRef } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import type { PageProps } from "core/navigation/routes";
import { spacing } from "core/theme";
import { BrandMark } from "shared/components/BrandMark";
import { Button } from "shared/components/Button";
import { Notice } from "shared/components/Notice";
import { Text } from "shared/components/Text";
import { TextButton } from "shared/components/TextButton";
import { useIsCompactHeight } from "shared/hooks/use-is-compact-height";
import { AuthScreen } from "../components/AuthScreen";
import { EmailField } from "../components/EmailField";
import { GridBackground } from "../components/GridBackground";
import { PasswordField } from "../components/PasswordField";
import { useSignInForm } from "../hooks/use-sign-in-form";

export const SignInPage = ({ navigation }: PageProps<"SignIn">) => {
  const { formik, formError, submit, sendSignInCode, isSendingCode } = useSignInForm();
  const passwordRef = useRef<TextInput>(null);
  const isCompact = useIsCompactHeight();
  const { email } = formik.values;

  return (
    <AuthScreen
      header={<GridBackground />}
      logo={
        <View style={isCompact ? styles.compactMark : styles.mark}>
          <BrandMark />
        </View>
      }
      title="Welcome to Kithline"
      subtitle={!isCompact && "Chats, calls and plans with your people."}
    >
      <FormikProvider value={formik}>
        <EmailField onSubmitEditing={() => passwordRef.current?.focus()} />
        <View>
          <PasswordField
            ref={passwordRef}
            name="password"
            label="Password"
            placeholder="Your password"
            onSubmitEditing={submit}
          />
          <TextButton
            size="small"
            label="Forgot password?"
            onPress={() => navigation.navigate("ForgotPassword", { email })}
            style={styles.forgotPassword}
          />
        </View>
      </FormikProvider>
      <View style={styles.actions}>
        <Notice tone="error" message={formError} />
        <Button label="Sign in" isBusy={formik.isSubmitting} onPress={submit} />
        <Button
          label="Send code instead"
          variant="secondary"
          icon={Mail}
          isBusy={isSendingCode}
          onPress={sendSignInCode}
        />
      </View>
      <View style={styles.signUp}>
        <Text variant="label" color="textMuted">
          New here?
        </Text>
        <TextButton
          size="small"
          label="Create an account"
          onPress={() => navigation.navigate("SignUp", { email })}
        />
      </View>
    </AuthScreen>
  );
};

const styles = StyleSheet.create({
  mark: { marginTop: 76 },
  compactMark: { marginTop: spacing.md },
  forgotPassword: { alignSelf: "flex-end", marginBottom: -spacing.xs },
  actions: { gap: spacing.lg },
  signUp: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.xs,
    marginTop: "auto"
  }
});
