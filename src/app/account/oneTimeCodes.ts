import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useServices } from "../services/ServicesProvider";

export const CODE_RESEND_DELAY_SECONDS = 30;

/** A code that has reached its attempt limit expires before the limit resets, so waiting does not help. */
export const CODE_ERROR_MESSAGES = { rateLimited: "Too many wrong tries. Send a new code." };

/** Sends a code to the given address, and invalidates the previous one. */
export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  const { api } = useServices();
  return useMutation({ mutationFn: (email: string) => api.POST("/api/v1/auth/request-code", { body: { email } }) });
}
