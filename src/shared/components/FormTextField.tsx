import { useField } from "formik";
import { TextField, type TextFieldProps } from "./TextField";

type Props = Omit<TextFieldProps, "value" | "onChangeText" | "onBlur" | "error"> & { name: string };

/**
 * A text field bound to the enclosing formik form. Its error shows from the first submit on:
 * an error that appeared on blur would move the button under the finger that is pressing it.
 */
export const FormTextField = ({ name, ...props }: Props) => {
  const [{ value }, { touched, error }, { setValue }] = useField<string>(name);
  return (
    <TextField
      {...props}
      value={value}
      onChangeText={(text) => void setValue(text)}
      error={touched ? error : undefined}
    />
  );
};
