import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import type { PageProps } from "core/navigation/routes";
import { AuthScreen } from "../components/AuthScreen";
import { NewCredentialsForm } from "../components/NewCredentialsForm";

export const SignUpPage = ({ route }: PageProps<"SignUp">) => (
  <AuthScreen
    icon={UserRoundPlus}
    title="Create your account"
    subtitle="We’ll email you a code to confirm that the address is yours."
  >
    <NewCredentialsForm
      purpose="signUp"
      initialEmail={route.params.email}
      passwordLabel="Choose a password"
    />
  </AuthScreen>
);
