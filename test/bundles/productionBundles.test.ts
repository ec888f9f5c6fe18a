import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, it } from "node:test";

import { REPOSITORY_ROOT } from "../support/serverProcess";

const outputDirectory = mkdtempSync(path.join(tmpdir(), "farpanel-bundles-"));

/** Returns the path, from the repository root, of every module in the platform's bundle. */
function listBundledModules(platform: string): string[] {
  const directory = path.join(outputDirectory, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), "utf8")).sources);
}

before(() => {
  // The Hermes compiler has no build for Linux on Arm, so the bundles stay JavaScript.
  execFileSync("npx", ["expo", "export", "--no-bytecode", "--source-maps", "--output-dir", outputDirectory], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_PUBLIC_API_URL: "https://farpanel.example.com" },
    stdio: "pipe",
  });
});

after(() => rmSync(outputDirectory, { recursive: true }));

for (const platform of ["android", "ios"]) {
  it(`builds the ${platform} bundle with the system's push gateway`, () => {
    assert.ok(listBundledModules(platform).includes("/src/protocol/push/SystemPushGateway.ts"));
  });

  it(`leaves dev/ and test/ out of the ${platform} bundle`, () => {
    const developmentModules = listBundledModules(platform).filter((source) => /^\/(dev|test)\//.test(source));

    assert.deepEqual(developmentModules, []);
  });
}
