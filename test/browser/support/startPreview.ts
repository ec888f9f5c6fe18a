import { findFreePort, startServerProcess } from "../../support/serverProcess";
import { getServerUrl } from "../../support/serverUrls";

/**
 * Starts the app's browser preview for the running back end, and sets APP_URL. If that is already set, the preview
 * that it names is used instead. Resolves to the function that stops what was started.
 */
export async function startPreview(): Promise<() => Promise<void>> {
  if (process.env.APP_URL) return async () => undefined;

  const port = await findFreePort();
  process.env.APP_URL = `http://localhost:${port}`;
  return startServerProcess({
    command: "node_modules/.bin/expo",
    args: ["start", "dev/app", "--offline", "--port", port],
    environment: {
      CI: "1",
      EXPO_PUBLIC_API_PORT: new URL(getServerUrl("API_URL")).port,
      EXPO_PUBLIC_SIMULATOR_PORT: new URL(getServerUrl("SIMULATOR_URL")).port,
    },
    readyText: "Waiting on",
  });
}
