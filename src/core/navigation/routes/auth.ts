/** What the emailed code completes. Navigation state is never persisted or logged. */
export type CodeRequest =
  | { purpose: "signIn"; email: string }
  | { purpose: "signUp" | "resetPassword"; email: string; password: string };

export type AuthRoutes = {
  SignIn: undefined;
  SignUp: { email: string };
  ForgotPassword: { email: string };
  CodeEntry: CodeRequest;
  ProfileSetup: undefined;
};
