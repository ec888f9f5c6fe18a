import assert from "node:assert/strict";
import { after, before, it } from "node:test";

import { createAccount, createDevice } from "../support/backend";
import { createAppPage } from "./support/createAppPage";
import { startBrowserEnvironment } from "./support/startBrowserEnvironment";

let environment: Awaited<ReturnType<typeof startBrowserEnvironment>>;

before(async () => {
  environment = await startBrowserEnvironment();
});

after(() => environment.stop());

it("lets a guest switch a relay of the test device in the preview", async () => {
  const { page, launchApp, errorMessages } = await createAppPage(environment.browser);
  await launchApp();

  await page.getByRole("button", { name: "Try test device" }).click();
  await page.getByRole("switch", { name: "Relay 1", checked: false }).click();

  await page.getByRole("switch", { name: "Relay 1", checked: true }).waitFor();
  assert.deepEqual(errorMessages, []);
});

it("lets an owner sign in and open a dashboard in the preview", async () => {
  const account = await createAccount();
  await createDevice(account, { name: "Blast freezer" });
  const { page, launchApp, errorMessages } = await createAppPage(environment.browser);
  await launchApp();

  await page.getByRole("button", { name: "Sign in" }).click();
  await page.getByRole("textbox", { name: "E-mail" }).fill(account.email);
  await page.getByRole("textbox", { name: "Password" }).fill(account.password);
  await page.keyboard.press("Enter");
  await page.getByRole("button", { name: "Blast freezer" }).click();

  await page.getByRole("switch", { name: "Relay 1", disabled: false }).waitFor();
  assert.deepEqual(errorMessages, []);
});
