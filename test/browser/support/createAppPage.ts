import type { Browser, Page, WebSocketRoute } from "playwright-core";

import { getServerUrl } from "../../support/serverUrls";
import { createStorageItems, type InstallOptions } from "../../support/storageItems";

const ACTION_TIMEOUT_MS = 20_000;
// The first request makes Metro build the bundle.
const LAUNCH_TIMEOUT_MS = 180_000;

export interface AppPage {
  readonly page: Page;
  /** Uncaught errors and `console.error` calls, except failed requests. */
  readonly errorMessages: readonly string[];
  /** Loads the app. Register any `page.route` handler first. */
  readonly launchApp: (options?: InstallOptions) => Promise<void>;
  /** Cuts HTTP and the live channel, like airplane mode. */
  readonly disconnectNetwork: () => Promise<void>;
}

/** Opens a phone-sized page with its own empty storage. */
export async function createAppPage(browser: Browser): Promise<AppPage> {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    colorScheme: "dark",
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  async function launchApp(options: InstallOptions = {}) {
    // A reload keeps what the app has stored since.
    await page.addInitScript((items) => {
      if (localStorage.length === 0) Object.assign(localStorage, items);
    }, createStorageItems(options));
    await page.goto(getServerUrl("APP_URL"), { timeout: LAUNCH_TIMEOUT_MS });
    await page.getByRole("button").first().waitFor();
  }

  // Metro would reload the page whenever a source file is saved.
  await page.routeWebSocket(
    (url) => url.port === new URL(getServerUrl("APP_URL")).port,
    () => undefined,
  );
  return {
    page,
    launchApp,
    errorMessages: collectErrorMessages(page),
    disconnectNetwork: await interceptNetwork(page),
  };
}

function collectErrorMessages(page: Page) {
  const errorMessages: string[] = [];
  page.on("pageerror", (error) => errorMessages.push(error.message));
  page.on("console", (message) => {
    if (message.type() === "error" && !message.text().startsWith("Failed to load resource"))
      errorMessages.push(message.text());
  });
  return errorMessages;
}

/** Resolves to the function that disconnects the page from the server. */
async function interceptNetwork(page: Page) {
  const sockets: WebSocketRoute[] = [];
  let isConnected = true;
  await page.routeWebSocket(/socket\.io/, async (socket) => {
    if (isConnected) sockets.push(socket, socket.connectToServer());
    else await socket.close();
  });

  return async () => {
    isConnected = false;
    await page.route("**/api/v1/**", (route) => route.abort("internetdisconnected"));
    await Promise.all(sockets.map((socket) => socket.close()));
  };
}
