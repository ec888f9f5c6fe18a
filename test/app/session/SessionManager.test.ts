import { storageKeys } from "../../../src/storage/storageKeys";
import { registerCleanup } from "../../support/cleanup";
import { createTestServices } from "../../support/createTestServices";
import { buildCredentials } from "../../support/factories";
import { MemoryStorage } from "../../support/MemoryStorage";
import { createStorageItems } from "../../support/storageItems";
import { STUB_API_URL, stubApiRoutes } from "../../support/stubApiRoutes";

const SIGNED_IN_ITEMS = createStorageItems({ account: { credentials: buildCredentials() } });

jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });

async function startSession(storage: MemoryStorage) {
  const { sessionManager, crashReporter } = createTestServices({ apiUrl: STUB_API_URL, storage });
  crashReporter.recordError.mockImplementation(() => undefined);
  registerCleanup(sessionManager.start());
  await jest.advanceTimersByTimeAsync(0);
  return sessionManager;
}

function createFullStorage(items?: Record<string, string>) {
  const storage = new MemoryStorage(items);
  storage.isFull = true;
  return storage;
}

it("restores the session although the offline cache is corrupt", async () => {
  const snapshot = JSON.stringify({ version: 1, userId: "user-1", queries: [null] });

  const { session } = await startSession(
    new MemoryStorage({ ...SIGNED_IN_ITEMS, [storageKeys.offlineCache]: snapshot }),
  );

  expect(session.get().status).toBe("signedIn");
});

it("signs in although the storage is full", async () => {
  const sessionManager = await startSession(createFullStorage());

  await sessionManager.signIn(buildCredentials());

  expect(sessionManager.session.get().status).toBe("signedIn");
});

it("revokes the token of a sign-out although the storage is full", async () => {
  const revokeToken = jest.fn(() => ({}));
  stubApiRoutes({ "POST /auth/sign-out": revokeToken });
  const sessionManager = await startSession(createFullStorage(SIGNED_IN_ITEMS));

  await sessionManager.signOut();
  await jest.advanceTimersByTimeAsync(0);

  expect(revokeToken).toHaveBeenCalledTimes(1);
});
