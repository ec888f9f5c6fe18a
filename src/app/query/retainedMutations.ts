import { type MutationKey, type MutationState, type QueryClient, useMutationState } from "@tanstack/react-query";

/** The state of a mutation with an infinite `gcTime`, which outlives its screen and ends with the session. */
export function useRetainedMutationState<Data, Variables>(
  mutationKey: MutationKey,
): MutationState<Data, Error, Variables> | undefined {
  return useMutationState<MutationState<Data, Error, Variables>>({ filters: { mutationKey } }).at(-1);
}

export function removeRetainedMutations(queryClient: QueryClient, mutationKey: MutationKey): void {
  const mutationCache = queryClient.getMutationCache();
  for (const mutation of mutationCache.findAll({ mutationKey })) mutationCache.remove(mutation);
}
