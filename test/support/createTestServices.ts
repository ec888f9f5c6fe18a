import { FakePushGateway } from "../../dev/app/FakePushGateway";
import { createServices } from "../../src/app/services/createServices";
import { registerCleanup } from "./cleanup";
import { MemoryStorage } from "./MemoryStorage";

interface TestServicesOptions {
  readonly apiUrl: string;
  readonly storage?: MemoryStorage;
  readonly pushGateway?: FakePushGateway;
}

/** Creates the app's services over fakes, without starting them. */
export function createTestServices({
  apiUrl,
  storage = new MemoryStorage(),
  pushGateway = new FakePushGateway(storage),
}: TestServicesOptions) {
  const crashReporter = { recordError: jest.fn((error: unknown) => console.error(error)) };
  const services = createServices({ apiUrl, storage, pushGateway, crashReporter });

  // A finite gcTime starts timers that keep Jest from exiting.
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  registerCleanup(() => services.queryClient.clear());
  return { ...services, storage, pushGateway, crashReporter };
}
