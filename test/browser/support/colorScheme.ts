import type { Page } from "playwright-core";

const DARK_SCHEME_QUERY = "(prefers-color-scheme: dark)";

/** Makes the app and `setColorScheme` share one MediaQueryList. Call it before the app loads. */
export async function shareColorSchemeQuery(page: Page) {
  await page.addInitScript((darkSchemeQuery) => {
    const matchMedia = window.matchMedia.bind(window);
    const sharedList = matchMedia(darkSchemeQuery);
    window.matchMedia = (query) => (query === darkSchemeQuery ? sharedList : matchMedia(query));
  }, DARK_SCHEME_QUERY);
}

export async function setColorScheme(page: Page, colorScheme: "dark" | "light") {
  await page.emulateMedia({ colorScheme });
  // The app can miss Chromium's own change event if it is rendering at that moment.
  await page.evaluate((darkSchemeQuery) => {
    const sharedList = window.matchMedia(darkSchemeQuery);
    sharedList.dispatchEvent(new MediaQueryListEvent("change", { matches: sharedList.matches }));
  }, DARK_SCHEME_QUERY);
}
