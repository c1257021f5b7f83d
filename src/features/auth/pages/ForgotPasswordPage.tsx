import KeyRound from "lucide-react-native/icons/key-round";
import type { PageProps } from "core/navigation/routes";
import { AuthScreen } from "../components/AuthScreen";
import { NewCredentialsForm } from "../components/NewCredentialsForm";

export const ForgotPasswordPage = ({ route }: PageProps<"ForgotPassword">) => (
  <AuthScreen
    icon={KeyRound}
    title="Reset your password"
    subtitle="Choose a new one and confirm it with a code. Your other phones will be signed out."
  >
    <NewCredentialsForm
      purpose="resetPassword"
      initialEmail={route.params.email}
      passwordLabel="New password"
    />
  </AuthScreen>
);
