import { setTimeout as sleep } from "node:timers/promises";

/** Covers a command's 10 s deadline on a busy machine. */
export const WAIT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 100;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  timeoutMs = WAIT_TIMEOUT_MS,
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`getValue returned no truthy value within ${timeoutMs} ms: ${getValue.toString()}`);
}
