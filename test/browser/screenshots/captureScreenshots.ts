import assert from "node:assert/strict";
import { readdir, rm } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import type { Browser, Page } from "playwright-core";

import { REPOSITORY_ROOT } from "../../support/serverProcess";
import { setColorScheme, shareColorSchemeQuery } from "../support/colorScheme";
import { createAppPage } from "../support/createAppPage";
import { startBrowserEnvironment } from "../support/startBrowserEnvironment";
import type { Scene } from "./Scene";

const SCENE_DIRECTORY = path.join(__dirname, "scenes");
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, "screenshots");
const LAYOUT_DELAY_MS = 400;
const WORKER_COUNT = 2;

const VARIANTS = [
  { name: "dark-390", colorScheme: "dark", viewport: { width: 390, height: 844 } },
  { name: "light-390", colorScheme: "light", viewport: { width: 390, height: 844 } },
  { name: "light-320", colorScheme: "light", viewport: { width: 320, height: 640 } },
  { name: "dark-320", colorScheme: "dark", viewport: { width: 320, height: 640 } },
] as const;

type Variant = (typeof VARIANTS)[number];

async function loadScenes(nameFilter: string) {
  const fileNames = await readdir(SCENE_DIRECTORY);
  const modules: { scenes: Scene[] }[] = await Promise.all(
    fileNames.map((fileName) => import(path.join(SCENE_DIRECTORY, fileName))),
  );
  const scenes = modules.flatMap((module) => module.scenes).filter(({ name }) => name.includes(nameFilter));
  if (scenes.length === 0) throw new Error(`No scene name contains "${nameFilter}"`);
  return scenes;
}

function findVariant(variantName: string) {
  const variant = VARIANTS.find(({ name }) => name === variantName);
  if (!variant) throw new Error(`--variants takes ${VARIANTS.map(({ name }) => name).join()}, not "${variantName}"`);
  return variant;
}

/** Playwright retries a click that `LayoutShiftGuard` blocks by scrolling every ancestor, even those that clip. */
function resetScrollOffsets(page: Page) {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll("*")) Object.assign(element, { scrollLeft: 0, scrollTop: 0 });
  });
}

async function captureScene(browser: Browser, scene: Scene, variants: readonly Variant[]) {
  const appPage = await createAppPage(browser);
  const { page } = appPage;
  const getImagePath = (suffix: string) => path.join(OUTPUT_DIRECTORY, `${scene.name}.${suffix}.png`);
  try {
    await rm(getImagePath("failure"), { force: true });
    await shareColorSchemeQuery(page);
    await scene.arrange(appPage);
    await resetScrollOffsets(page);
    for (const { name, colorScheme, viewport } of variants) {
      await page.setViewportSize(viewport);
      await setColorScheme(page, colorScheme);
      await scene.beforeCapture?.(appPage);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({ path: getImagePath(name) });
    }
    if (!scene.expectsPageError) assert.deepEqual(appPage.errorMessages, [], "The page reported errors");
    console.log(`Captured ${scene.name}`);
  } catch (error) {
    process.exitCode = 1;
    console.error(`Failed ${scene.name}; the page is in ${getImagePath("failure")}\n`, error);
    await page.screenshot({ path: getImagePath("failure") });
  } finally {
    await page.unrouteAll({ behavior: "ignoreErrors" });
    await page.close();
  }
}

async function main() {
  const { values, positionals } = parseArgs({ options: { variants: { type: "string" } }, allowPositionals: true });
  const variants = values.variants?.split(",").map(findVariant) ?? VARIANTS;
  const scenes = await loadScenes(positionals[0] ?? "");

  const { browser, stop } = await startBrowserEnvironment();
  try {
    // The workers share one iterator, so each scene goes to one of them.
    const sceneIterator = scenes.values();
    await Promise.all(
      Array.from({ length: WORKER_COUNT }, async () => {
        for (const scene of sceneIterator) await captureScene(browser, scene, variants);
      }),
    );
  } finally {
    await stop();
  }
}

void main();
