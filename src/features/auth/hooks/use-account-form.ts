import { useFormik, type FormikContextType, type FormikValues } from "formik";
import { useState } from "react";
import type { AnyObjectSchema } from "yup";
import { describeAccountError } from "../utils/account-errors";

type Options<Values> = {
  initialValues: Values;
  validationSchema: AnyObjectSchema;
  onSubmit: (values: Values) => Promise<unknown>;
};

export type AccountForm<Values> = {
  formik: FormikContextType<Values>;
  /** A failure that belongs to no field, such as an unreachable server. */
  formError: string | undefined;
  submit: () => void;
  /** Runs a secondary request, and shows its failure as a failed submit would. */
  runRequest: (request: () => Promise<unknown>) => Promise<void>;
};

/** A formik form that keeps its values when the request fails, and shows the failure inline. */
export const useAccountForm = <Values extends FormikValues>({
  onSubmit,
  ...options
}: Options<Values>): AccountForm<Values> => {
  const [formError, setFormError] = useState<string>();

  const formik: FormikContextType<Values> = useFormik<Values>({
    ...options,
    onSubmit: (values) => runRequest(() => onSubmit(values))
  });

  async function runRequest(request: () => Promise<unknown>) {
    setFormError(undefined);
    try {
      await request();
    } catch (error) {
      const { field, message } = describeAccountError(error);
      if (field) formik.setFieldError(field, message);
      else setFormError(message);
    }
  }

  // The keyboard's return key stays active while the button is busy.
  const submit = () => {
    if (!formik.isSubmitting) void formik.submitForm();
  };

  return { formik, formError, submit, runRequest };
};
