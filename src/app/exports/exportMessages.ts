import { ApiError } from "../../protocol/api/ApiError";
import { getErrorMessage } from "../errors/errorMessages";

/** Assigns the failure to create an export to the period field or to the whole form. */
export function getCreationErrors(error: Error | null): { periodError?: string; formError?: string } {
  if (!error) return {};
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : {};
  if (fieldErrors.from || fieldErrors.to) return { periodError: "These dates can’t be exported. Choose fewer days." };
  if (fieldErrors.timeZone) {
    return { formError: "Your phone’s time zone isn’t recognized. Choose a city in its date and time settings." };
  }
  return { formError: getErrorMessage(error) };
}

export function getOpenErrorMessage(error: Error): string {
  return error instanceof ApiError ? getErrorMessage(error) : "This phone has no browser that can open the file.";
}
