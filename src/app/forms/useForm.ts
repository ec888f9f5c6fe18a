import { useRef, useState } from "react";

import { reportUnexpectedError } from "../errors/reportUnexpectedError";
import { useServices } from "../services/ServicesProvider";
import { type FieldErrors, type FormErrors, getSubmitErrors, type SubmitErrorOptions } from "./submitErrors";

interface FormOptions<Values> extends SubmitErrorOptions<NoInfer<Values>> {
  /** Read on the first render only, so that a refetch never replaces typed text. */
  readonly initialValues: Values;
  /** Returns a message for each invalid field, and undefined for a valid one. */
  readonly validate?: (values: Values) => FieldErrors<Values>;
  readonly onSubmit: (values: Values) => Promise<unknown>;
}

type TextFieldName<Values> = { [Name in keyof Values]: string extends Values[Name] ? Name : never }[keyof Values];

export interface Form<Values> extends FormErrors<Values> {
  readonly values: Values;
  readonly isSubmitting: boolean;
  /** False while submitting, so that `onSubmit` can leave the screen. */
  readonly hasUnsavedChanges: boolean;
  readonly setValue: <Name extends keyof Values>(name: Name, value: Values[Name]) => void;
  readonly getFieldProps: (name: TextFieldName<Values>) => {
    readonly value: string;
    readonly error: string | undefined;
    readonly onChangeText: (text: string) => void;
  };
  /** Never rejects: a failure appears in `fieldErrors` or `formError`. */
  readonly submit: () => Promise<void>;
}

export function useForm<Values extends object>(options: FormOptions<Values>): Form<Values> {
  const { crashReporter } = useServices();
  const [savedValues, setSavedValues] = useState(options.initialValues);
  const [values, setValues] = useState(savedValues);
  const [errors, setErrors] = useState<FormErrors<Values>>({ fieldErrors: {} });
  const [isSubmitting, setIsSubmitting] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isSubmittingRef = useRef(false);

  function setValue(name: keyof Values, value: unknown): void {
    setValues((currentValues) => ({ ...currentValues, [name]: value }));
    setErrors(({ fieldErrors }) => ({ fieldErrors: { ...fieldErrors, [name]: undefined } }));
  }

  async function submit(): Promise<void> {
    if (isSubmittingRef.current) return;
    const fieldErrors = options.validate?.(values) ?? {};
    setErrors({ fieldErrors });
    if (Object.values(fieldErrors).some(Boolean)) return;

    isSubmittingRef.current = true;
    setIsSubmitting(true);
    try {
      await options.onSubmit(values);
      setSavedValues(values);
    } catch (error) {
      reportUnexpectedError(crashReporter, error, "form");
      setErrors(getSubmitErrors(error, values, options));
    } finally {
      isSubmittingRef.current = false;
      setIsSubmitting(false);
    }
  }

  return {
    ...errors,
    values,
    isSubmitting,
    hasUnsavedChanges: !isSubmitting && JSON.stringify(values) !== JSON.stringify(savedValues),
    setValue,
    getFieldProps: (name) => ({
      value: String(values[name]),
      error: errors.fieldErrors[name],
      onChangeText: (text) => setValue(name, text),
    }),
    submit,
  };
}
