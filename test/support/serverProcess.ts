import { spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import path from "node:path";

import { waitUntil } from "./waitUntil";

export const REPOSITORY_ROOT = path.resolve(__dirname, "../..");

const START_TIMEOUT_MS = 180_000;

interface ServerProcessOptions {
  readonly command: string;
  readonly args: readonly string[];
  readonly environment: Readonly<Record<string, string>>;
  /** The output that the process prints once it accepts requests. */
  readonly readyText: string;
}

export async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return String(port);
}

/** Resolves, once the process is ready, to the function that stops it. */
export async function startServerProcess({ command, args, environment, readyText }: ServerProcessOptions) {
  const child = spawn(path.join(REPOSITORY_ROOT, command), args, {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...environment },
  });
  const exitEvent = once(child, "exit");
  process.once("exit", () => child.kill());
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk));

  await waitUntil(() => output.includes(readyText) || child.exitCode !== null, START_TIMEOUT_MS);
  if (child.exitCode !== null) throw new Error(`${command} exited with status ${child.exitCode}:\n${output}`);

  return async () => {
    child.kill();
    await exitEvent;
  };
}
