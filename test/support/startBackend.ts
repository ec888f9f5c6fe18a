import { findFreePort, startServerProcess } from "./serverProcess";

/**
 * Starts the server and the simulator with a temporary database, and sets API_URL and SIMULATOR_URL. If both are
 * already set, the back end that they name is used instead. Resolves to the function that stops what was started.
 */
export async function startBackend(): Promise<() => Promise<void>> {
  if (process.env.API_URL && process.env.SIMULATOR_URL) return async () => undefined;

  const [apiPort, simulatorPort] = await Promise.all([findFreePort(), findFreePort()]);
  process.env.API_URL = `http://127.0.0.1:${apiPort}`;
  process.env.SIMULATOR_URL = `http://127.0.0.1:${simulatorPort}`;
  return startServerProcess({
    command: "server/.venv/bin/python",
    args: ["-m", "dev.server", "--temporary-database"],
    environment: { PYTHONPATH: "server", PYTHONUNBUFFERED: "1", API_PORT: apiPort, SIMULATOR_PORT: simulatorPort },
    readyText: "Farpanel dev server is ready",
  });
}
