import { execSync } from "node:child_process";

import { chromium } from "playwright-core";

import { startBackend } from "../../support/startBackend";
import { startPreview } from "./startPreview";

/** Starts the back end, the preview and Chromium. */
export async function startBrowserEnvironment() {
  const executablePath = process.env.CHROMIUM_PATH ?? execSync("command -v chromium", { encoding: "utf8" }).trim();
  const stopBackend = await startBackend();
  const stopPreview = await startPreview();
  const browser = await chromium.launch({ executablePath });

  async function stop() {
    await browser.close();
    await Promise.all([stopPreview(), stopBackend()]);
  }

  return { browser, stop };
}
