import { mkdir, rmdir } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { waitUntil } from "./waitUntil";

const LOCK_TIMEOUT_MS = 300_000;
// The workers of one Jest run have the same parent process.
const LOCK_DIRECTORY = path.join(tmpdir(), `farpanel-test-device-${process.ppid}.lock`);

async function tryAcquireLock() {
  try {
    await mkdir(LOCK_DIRECTORY);
    return true;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "EEXIST") return false;
    throw error;
  }
}

/** A server has one test device, so the test files that command it call this to run one at a time. */
export function lockTestDevice() {
  beforeAll(() => waitUntil(tryAcquireLock, LOCK_TIMEOUT_MS), LOCK_TIMEOUT_MS);
  afterAll(() => rmdir(LOCK_DIRECTORY));
}
