import { CodeEntryPage } from "features/auth/pages/CodeEntryPage";
import { ForgotPasswordPage } from "features/auth/pages/ForgotPasswordPage";
import { ProfileSetupPage } from "features/auth/pages/ProfileSetupPage";
import { SignInPage } from "features/auth/pages/SignInPage";
import { SignUpPage } from "features/auth/pages/SignUpPage";
import { Stack } from "../stack";

export const signedOutScreens = (
  <Stack.Group>
    <Stack.Screen
      name="SignIn"
      component={SignInPage}
      options={{ animationTypeForReplace: "pop" }}
    />
    <Stack.Screen name="SignUp" component={SignUpPage} />
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordPage} />
    <Stack.Screen name="CodeEntry" component={CodeEntryPage} />
  </Stack.Group>
);

export const profileSetupScreens = (
  <Stack.Group>
    <Stack.Screen name="ProfileSetup" component={ProfileSetupPage} />
  </Stack.Group>
);
