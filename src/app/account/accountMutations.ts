import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { type ApiClient, unwrapResponse } from "../../protocol/api/apiClient";
import { hasErrorCode } from "../../protocol/api/ApiError";
import type { Schemas, User } from "../../protocol/api/types";
import { queryKeys } from "../query/queryKeys";
import { refreshQueries } from "../query/refreshQueries";
import { useServices } from "../services/ServicesProvider";

export function useUpdateAccount(): UseMutationResult<User, Error, Schemas["UpdateAccountRequest"]> {
  return useUserMutation((api, body) => unwrapResponse(api.PATCH("/api/v1/me", { body })));
}

export function useChangePassword(): UseMutationResult<User, Error, Schemas["ChangePasswordRequest"]> {
  return useUserMutation((api, body) => unwrapResponse(api.PUT("/api/v1/me/password", { body })));
}

export function useConfirmEmail(): UseMutationResult<User, Error, Schemas["ConfirmEmailRequest"]> {
  return useUserMutation((api, body) => unwrapResponse(api.POST("/api/v1/me/email-confirmation", { body })));
}

export function useDeleteAccount(): UseMutationResult<unknown, Error, Schemas["DeleteAccountRequest"]> {
  const { queryClient, sessionManager } = useServices();
  return useMutation({
    mutationFn: (body) => sessionManager.deleteAccount(body),
    onError: async (error) => {
      if (hasErrorCode(error, "ownedDevicesUnconfirmed")) await refreshQueries(queryClient, queryKeys.ownedDevices);
    },
  });
}

/** Takes this phone's push token. */
export function useSendTestNotification(): UseMutationResult<unknown, Error, string> {
  const { api } = useServices();
  return useMutation({ mutationFn: (token) => api.POST("/api/v1/me/test-notification", { body: { token } }) });
}

function useUserMutation<Body>(
  sendRequest: (api: ApiClient, body: Body) => Promise<User>,
): UseMutationResult<User, Error, Body> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (body: Body) => sendRequest(api, body),
    // Caching the response instead could write this user into the cache of an account that has signed in since.
    onSuccess: () => refreshQueries(queryClient, queryKeys.currentUser),
  });
}
