import { setAppState } from "../../support/appState";
import { registerCleanup } from "../../support/cleanup";
import { createTestServices } from "../../support/createTestServices";
import { buildCredentials } from "../../support/factories";
import { advanceTime } from "../../support/fakeTimerActions";
import { STUB_API_URL } from "../../support/stubApiRoutes";
import { stubLiveChannel } from "../../support/stubLiveChannel";

jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });

it("connects when it restarts after a resume that happened while it was stopped", async () => {
  stubLiveChannel();
  const { liveConnection, sessionManager } = createTestServices({ apiUrl: STUB_API_URL });
  sessionManager.session.set({ status: "signedIn", credentials: buildCredentials() });
  const stopConnection = liveConnection.start();
  await setAppState("background");
  stopConnection();
  await setAppState("active");

  registerCleanup(liveConnection.start());
  await advanceTime();

  expect(liveConnection.connection.get().status).toBe("live");
});
