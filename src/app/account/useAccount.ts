import type { User } from "../../protocol/api/types";
import { useCurrentUser } from "../session/useCurrentUser";

export type Account = User & { readonly email: string };

/** Returns the current user on a screen that a guest cannot open. */
export function useAccount(): Account {
  const user = useCurrentUser();
  if (user.email === null) throw new Error("useAccount requires a signed-in user, but email is null");
  return { ...user, email: user.email };
}
