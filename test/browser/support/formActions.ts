import type { Page } from "playwright-core";

/** Clicks the buttons in order. A string matches the whole accessible name. */
export async function clickButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await page.getByRole("button", { name, exact: true }).last().click();
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    // The screens below the current one stay in the document.
    await page.getByLabel(label, { exact: true }).and(page.locator("input:visible, textarea:visible")).fill(text);
  }
}

export function waitForText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}
