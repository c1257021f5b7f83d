import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import type { PageProps } from "core/navigation/routes";
import { DetailHeader } from "shared/components/DetailHeader";
import { IconCircle } from "shared/components/IconCircle";
import { AuthScreen } from "../components/AuthScreen";
import { NewCredentialsForm } from "../components/NewCredentialsForm";

export const SignUpPage = ({ route }: PageProps<"SignUp">) => (
  <AuthScreen
    header={<DetailHeader hasDivider={false} />}
    emblem={<IconCircle icon={UserRoundPlus} size={56} />}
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
