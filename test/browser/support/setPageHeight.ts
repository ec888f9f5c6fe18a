import type { AppPage } from "./createAppPage";

/** Returns a `beforeCapture` that makes the page tall enough to show a long screen without scrolling. */
export function setPageHeight(height: number) {
  return async ({ page }: AppPage) => {
    await page.setViewportSize({ width: page.viewportSize()?.width ?? 390, height });
  };
}
