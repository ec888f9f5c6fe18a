import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { type ApiClient, unwrapResponse } from "../../protocol/api/apiClient";
import type { Credentials, Schemas } from "../../protocol/api/types";
import { useServices } from "../services/ServicesProvider";

export function useSignUp(): UseMutationResult<void, Error, Schemas["SignUpRequest"]> {
  return useSessionMutation((api, body) => unwrapResponse(api.POST("/api/v1/auth/sign-up", { body })));
}

export function useSignInWithPassword(): UseMutationResult<void, Error, Schemas["SignInRequest"]> {
  return useSessionMutation((api, body) => unwrapResponse(api.POST("/api/v1/auth/sign-in", { body })));
}

export function useSignInWithCode(): UseMutationResult<void, Error, Schemas["VerifyCodeRequest"]> {
  return useSessionMutation((api, body) => unwrapResponse(api.POST("/api/v1/auth/verify-code", { body })));
}

function useSessionMutation<Body>(
  fetchCredentials: (api: ApiClient, body: Body) => Promise<Credentials>,
): UseMutationResult<void, Error, Body> {
  const { api, sessionManager } = useServices();
  return useMutation({ mutationFn: async (body: Body) => sessionManager.signIn(await fetchCredentials(api, body)) });
}
