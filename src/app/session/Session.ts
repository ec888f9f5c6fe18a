import type { Credentials } from "../../protocol/api/types";

export type Session =
  /** "anonymous" is a launch with no stored account, and "signedOut" follows the user's own sign-out. */
  | { readonly status: "restoring" | "anonymous" | "signedOut"; readonly credentials?: never }
  /** The server refused the account's token. Unlike after a sign-out, the account's alarm pushes can continue. */
  | { readonly status: "expired"; readonly email: string | undefined; readonly credentials?: never }
  | { readonly status: "guest" | "signedIn"; readonly credentials: Credentials };
