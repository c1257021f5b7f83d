import { FormTextField } from "shared/components/FormTextField";

export const EmailField = ({ onSubmitEditing }: { onSubmitEditing: () => void }) => (
  <FormTextField
    name="email"
    label="Email"
    placeholder="you@example.com"
    inputMode="email"
    autoComplete="email"
    textContentType="username"
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="next"
    submitBehavior="submit"
    onSubmitEditing={onSubmitEditing}
  />
);
