import { configure, render, waitFor } from "@testing-library/react-native";

import type { FakePushGateway } from "../../dev/app/FakePushGateway";
import { NotificationOverlay } from "../../dev/app/NotificationOverlay";
import { pollCapturedPushes } from "../../dev/app/pollCapturedPushes";
import { FarpanelApp } from "../../src/ui/FarpanelApp";
import { registerCleanup } from "./cleanup";
import { createTestServices } from "./createTestServices";
import { MemoryStorage } from "./MemoryStorage";
import { NetworkSwitch } from "./NetworkSwitch";
import { getServerUrl } from "./serverUrls";
import { createStorageItems, type InstallOptions } from "./storageItems";
import { WAIT_TIMEOUT_MS, waitUntil } from "./waitUntil";

interface RenderAppOptions extends InstallOptions {
  readonly isOffline?: boolean;
  /** The storage of an earlier, unmounted app: launches the same install again. */
  readonly storage?: MemoryStorage;
  /** A gateway that already holds the tap that launches the app. */
  readonly pushGateway?: FakePushGateway;
}

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

// A real server sends events at any time, so the updates that they cause cannot be wrapped in act().
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

/** Launches the whole app, as one phone, against the real server. */
export async function renderApp(options: RenderAppOptions = {}) {
  const network = await NetworkSwitch.start(getServerUrl("API_URL"));
  registerCleanup(() => network.stop());
  const storage = options.storage ?? new MemoryStorage(createStorageItems(options));
  const services = createTestServices({ apiUrl: network.url, storage, pushGateway: options.pushGateway });
  const { pushGateway } = services;
  registerCleanup(pollCapturedPushes(getServerUrl("SIMULATOR_URL"), pushGateway));

  /** Resolves to the phone's push token once the server has it. */
  function waitForPushToken() {
    return waitUntil(() => {
      const registration = services.pushRegistrar.registration.get();
      return registration.status === "registered" ? registration.token : null;
    });
  }

  if (options.isOffline) network.disconnect();
  const view = render(
    <>
      <FarpanelApp services={services} />
      <NotificationOverlay gateway={pushGateway} />
    </>,
  );
  await waitFor(() => expect(view.toJSON()).not.toBeNull());
  return Object.assign(view, { services, storage, pushGateway, network, waitForPushToken });
}
