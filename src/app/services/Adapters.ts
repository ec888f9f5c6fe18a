import type { CrashReporter } from "../../protocol/crash/CrashReporter";
import type { PushGateway } from "../../protocol/push/PushGateway";
import type { KeyValueStorage } from "../../storage/KeyValueStorage";

/** What an entry point supplies. */
export interface Adapters {
  readonly apiUrl: string;
  readonly storage: KeyValueStorage;
  readonly pushGateway: PushGateway;
  readonly crashReporter: CrashReporter;
}
