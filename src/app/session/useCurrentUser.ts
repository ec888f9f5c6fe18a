import { useQuery } from "@tanstack/react-query";

import { unwrapResponse } from "../../protocol/api/apiClient";
import type { User } from "../../protocol/api/types";
import { queryKeys } from "../query/queryKeys";
import { useServices } from "../services/ServicesProvider";
import { useSession } from "./useSession";

/** Returns the signed-in user or the guest. Every screen except Start, Sign in and Sign up has one. */
export function useCurrentUser(): User {
  const { api } = useServices();
  const { status, credentials } = useSession();
  const { data } = useQuery({ queryKey: queryKeys.currentUser, queryFn: () => unwrapResponse(api.GET("/api/v1/me")) });
  if (!credentials) throw new Error(`useCurrentUser requires credentials, but the session status is "${status}"`);
  return data ?? credentials.user;
}
