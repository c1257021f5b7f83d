import type { ComponentProps } from "react";
import { FormTextField } from "shared/components/FormTextField";
import { PASSWORD_HINT } from "../utils/validation";

type Props = ComponentProps<typeof FormTextField> & { isNew?: boolean };

export const PasswordField = ({ isNew = false, ...props }: Props) => (
  <FormTextField
    secureTextEntry
    autoComplete={isNew ? "new-password" : "current-password"}
    autoCapitalize="none"
    autoCorrect={false}
    enterKeyHint="go"
    hint={isNew ? PASSWORD_HINT : undefined}
    {...props}
  />
);
