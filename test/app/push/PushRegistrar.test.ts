import { RETRY_DELAY_MS } from "../../../src/app/services/RetryingTask";
import { registerCleanup } from "../../support/cleanup";
import { createTestServices } from "../../support/createTestServices";
import { buildCredentials } from "../../support/factories";
import { MemoryStorage } from "../../support/MemoryStorage";
import { createStorageItems } from "../../support/storageItems";
import { failRequest, STUB_API_URL, stubApiRoutes } from "../../support/stubApiRoutes";

const REGISTERED = { status: "registered", token: "push-token-1" };

jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });

function createSignedInServices() {
  const postToken = jest.fn((): unknown => ({}));
  stubApiRoutes({ "POST /me/push-tokens": postToken });
  const storage = new MemoryStorage(createStorageItems({ push: { token: REGISTERED.token } }));
  const services = createTestServices({ apiUrl: STUB_API_URL, storage });
  services.sessionManager.session.set({ status: "signedIn", credentials: buildCredentials() });

  async function runRegistrar(durationMs: number) {
    registerCleanup(services.pushRegistrar.start());
    await jest.advanceTimersByTimeAsync(durationMs);
    return services.pushRegistrar.registration.get();
  }

  return { ...services, postToken, runRegistrar };
}

it("registers a token that the system fails to issue at first", async () => {
  const { pushGateway, runRegistrar } = createSignedInServices();
  jest.spyOn(pushGateway, "getToken").mockResolvedValueOnce(null);
  expect(await runRegistrar(RETRY_DELAY_MS)).toEqual(REGISTERED);
});

it("repeats a registration that did not reach the server", async () => {
  const { postToken, runRegistrar } = createSignedInServices();
  postToken.mockImplementationOnce(failRequest);
  await runRegistrar(RETRY_DELAY_MS);
  expect(postToken).toHaveBeenCalledTimes(2);
});

it("registers although the storage is full", async () => {
  const { storage, crashReporter, runRegistrar } = createSignedInServices();
  storage.isFull = true;
  crashReporter.recordError.mockImplementation(() => undefined);
  expect(await runRegistrar(0)).toEqual(REGISTERED);
});
