import type { QueryClient } from "@tanstack/react-query";

import type { ApiClient } from "../../protocol/api/apiClient";
import { LocalChannelTexts } from "../devices/LocalChannelTexts";
import { LiveConnection } from "../live/LiveConnection";
import { PushRegistrar } from "../push/PushRegistrar";
import { createQueryClient } from "../query/createQueryClient";
import { OfflineCache } from "../query/OfflineCache";
import { SessionManager } from "../session/SessionManager";
import { ServerClock } from "../time/ServerClock";
import type { Adapters } from "./Adapters";

export interface Services extends Adapters {
  readonly api: ApiClient;
  readonly queryClient: QueryClient;
  readonly sessionManager: SessionManager;
  readonly liveConnection: LiveConnection;
  readonly serverClock: ServerClock;
  readonly pushRegistrar: PushRegistrar;
  readonly localChannelTexts: LocalChannelTexts;
}

export function createServices(adapters: Adapters): Services {
  const { apiUrl, storage, crashReporter } = adapters;
  const queryClient = createQueryClient(crashReporter);
  const sessionManager = new SessionManager(adapters, new OfflineCache(queryClient, storage, crashReporter));
  const serverClock = new ServerClock();
  const liveConnection = new LiveConnection(apiUrl, sessionManager, queryClient, serverClock);
  return {
    ...adapters,
    api: sessionManager.api,
    queryClient,
    sessionManager,
    liveConnection,
    serverClock,
    pushRegistrar: new PushRegistrar(adapters, sessionManager, liveConnection.connection),
    localChannelTexts: new LocalChannelTexts(storage),
  };
}

/** Returns the function that stops them. */
export function startServices(services: Services): () => void {
  const { crashReporter, liveConnection, localChannelTexts, pushRegistrar, sessionManager } = services;
  localChannelTexts.loadTexts().catch((error: unknown) => crashReporter.recordError(error, "storage"));
  const stopFunctions = [liveConnection.start(), pushRegistrar.start(), sessionManager.start()];
  return () => stopFunctions.forEach((stop) => stop());
}
