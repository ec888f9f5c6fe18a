import { setTimeout as sleep } from "node:timers/promises";

const POLL_INTERVAL_MS = 100;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  timeoutMs = 15_000,
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`getValue returned no truthy value within ${timeoutMs} ms: ${getValue.toString()}`);
}
