import { useFormik, type FormikContextType, type FormikValues } from "formik";
import { useState } from "react";
import { Keyboard } from "react-native";
import type { AnyObjectSchema } from "yup";
import { getErrorMessage } from "shared/api";

/** The user's words for a failure, and the form field that they belong to, if any. */
export type FormError = { message: string; field?: string };

type Options<Values> = {
  initialValues: Values;
  validationSchema: AnyObjectSchema;
  onSubmit: (values: Values) => Promise<unknown>;
  describeError?: (error: unknown) => FormError;
};

export type RequestForm<Values> = {
  formik: FormikContextType<Values>;
  /** A failure that belongs to no field, such as an unreachable server. */
  formError: string | undefined;
  submit: () => void;
  /** Runs a secondary request, and shows its failure as a failed submit would. */
  runRequest: (request: () => Promise<unknown>) => Promise<void>;
};

/** A formik form that keeps its values when the request fails, and shows the failure inline. */
export const useRequestForm = <Values extends FormikValues>({
  onSubmit,
  describeError = (error) => ({ message: getErrorMessage(error) }),
  ...options
}: Options<Values>): RequestForm<Values> => {
  const [formError, setFormError] = useState<string>();

  const reportFailure = async (
    request: () => Promise<unknown>,
    setFieldError: (field: string, message: string) => void
  ) => {
    setFormError(undefined);
    try {
      await request();
    } catch (error) {
      const { field, message } = describeError(error);
      if (field) setFieldError(field, message);
      else setFormError(message);
    }
  };

  const formik = useFormik<Values>({
    ...options,
    onSubmit: (values, { setFieldError }) => reportFailure(() => onSubmit(values), setFieldError)
  });

  return {
    formik,
    formError,
    submit: () => {
      // The keyboard's return key stays active while the button is busy.
      if (formik.isSubmitting) return;
      // On a small phone the keyboard would cover the errors of the other fields.
      Keyboard.dismiss();
      void formik.submitForm();
    },
    runRequest: (request) => reportFailure(request, formik.setFieldError)
  };
};
