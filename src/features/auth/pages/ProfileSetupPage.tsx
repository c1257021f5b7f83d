import { Button } from "shared/components/Button";
import { Notice } from "shared/components/Notice";
import { TextButton } from "shared/components/TextButton";
import { TopBar } from "shared/components/TopBar";
import { AuthScreen } from "../components/AuthScreen";
import { ProfileFields } from "../components/ProfileFields";
import { useProfileForm } from "../hooks/use-profile-form";
import { useSignOut } from "../hooks/use-sign-out";

export const ProfileSetupPage = () => {
  const form = useProfileForm();
  const confirmSignOut = useSignOut({
    title: "Sign out?",
    message: "You can finish your profile the next time you sign in."
  });

  return (
    <AuthScreen
      header={
        <TopBar trailing={<TextButton size="small" label="Sign out" onPress={confirmSignOut} />} />
      }
      title="Set up your profile"
      subtitle="This is how people will see you."
    >
      <ProfileFields form={form} />
      <Notice tone="error" message={form.formError} />
      <Button label="Start chatting" isBusy={form.formik.isSubmitting} onPress={form.submit} />
    </AuthScreen>
  );
};
