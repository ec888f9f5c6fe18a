import type { FormErrors } from "../../app/forms/submitErrors";

/** For a form that scrolls, in which an invalid field can be outside the viewport. */
export function getSaveErrorMessage<Values>({ fieldErrors, formError }: FormErrors<Values>): string | undefined {
  return Object.values(fieldErrors).some(Boolean) ? "Check the marked fields." : formError;
}
