import { addOperator, createAccount, createDevice } from "../../../support/backend";
import type { InstallOptions } from "../../../support/storageItems";
import type { AppPage } from "../../support/createAppPage";
import { LONG_DISPLAY_NAME } from "../../support/deviceFixtures";
import { clickButtons, fillFields, waitForText } from "../../support/formActions";
import { setPageHeight } from "../../support/setPageHeight";
import { createOfflineScene } from "../createOfflineScene";
import type { Scene } from "../Scene";

async function openSettings({ page, launchApp }: AppPage, { account, push }: InstallOptions = {}) {
  await launchApp({ account: account ?? (await createAccount()), push });
  await clickButtons(page, "Settings");
  return page;
}

async function openEmailConfirmation(appPage: AppPage) {
  const page = await openSettings(appPage, { account: await createAccount({ isVerified: false }) });
  await clickButtons(page, "Confirm e-mail");
}

export const scenes: Scene[] = [
  {
    name: "account-settings",
    arrange: async (appPage) => waitForText(await openSettings(appPage), "On for this phone"),
  },
  {
    name: "account-settings-denied-unconfirmed",
    beforeCapture: setPageHeight(1000),
    async arrange(appPage) {
      const account = await createAccount({ displayName: LONG_DISPLAY_NAME, isVerified: false });
      await openSettings(appPage, { account, push: { permission: "denied" } });
    },
  },
  createOfflineScene("account-settings-offline-no-push", (appPage) =>
    openSettings(appPage, { push: { isUnavailable: true } }),
  ),
  { name: "account-sign-out", arrange: async (appPage) => clickButtons(await openSettings(appPage), "Sign out") },
  { name: "account-name", arrange: async (appPage) => clickButtons(await openSettings(appPage), /^Name/) },
  {
    name: "account-password",
    arrange: async (appPage) => clickButtons(await openSettings(appPage), "Change password"),
  },
  {
    name: "account-password-by-code",
    async arrange(appPage) {
      await clickButtons(await openSettings(appPage), "Change password", "Use a one-time code instead");
    },
  },
  { name: "account-confirm-email", arrange: openEmailConfirmation },
  {
    name: "account-confirm-email-wrong-code",
    async arrange(appPage) {
      await openEmailConfirmation(appPage);
      await clickButtons(appPage.page, "Send code");
      await fillFields(appPage.page, { Code: "482913" });
      await waitForText(appPage.page, "That code is wrong");
    },
  },
  {
    name: "account-delete",
    async arrange(appPage) {
      const account = await createAccount();
      await addOperator(account, (await createDevice(account)).id);
      await createDevice(account, { name: "Pump house" });
      await clickButtons(await openSettings(appPage, { account }), "Delete account");
      await waitForText(appPage.page, "Deleted with your account");
    },
  },
  {
    name: "account-delete-error",
    async arrange(appPage) {
      await appPage.page.route("**/me/owned-devices", (route) => route.abort());
      await clickButtons(await openSettings(appPage), "Delete account");
      await waitForText(appPage.page, "Retry");
    },
  },
  {
    name: "account-delete-loading",
    async arrange(appPage) {
      await appPage.page.route("**/me/owned-devices", () => undefined);
      await clickButtons(await openSettings(appPage), "Delete account");
    },
  },
  createOfflineScene("account-delete-offline", async (appPage) => {
    await clickButtons(await openSettings(appPage), "Delete account");
    await waitForText(appPage.page, "This can’t be undone");
  }),
  createOfflineScene("account-name-offline", async (appPage) => clickButtons(await openSettings(appPage), /^Name/)),
  createOfflineScene("account-password-offline", async (appPage) =>
    clickButtons(await openSettings(appPage), "Change password"),
  ),
  createOfflineScene("account-confirm-email-offline", openEmailConfirmation),
];
