import { addOperator, createAccount, createDevice, createInvitation } from "../../../support/backend";
import type { AppPage } from "../../support/createAppPage";
import { clickButtons, waitForText } from "../../support/formActions";
import type { Scene } from "../Scene";

const LONG_DISPLAY_NAME = "Refrigeration maintenance, weekend shift";

async function openMembers({ page, launchApp }: AppPage) {
  const account = await createAccount();
  const device = await createDevice(account);
  await launchApp({ account });
  await clickButtons(page, new RegExp(device.name));
  await page.getByRole("tab", { name: "Members" }).click();
  return { account, device };
}

async function openSharedDeviceMembers(appPage: AppPage) {
  const { account, device } = await openMembers(appPage);
  const operator = await addOperator(account, device.id);
  await operator.api.POST("/api/v1/me/push-tokens", { body: { token: operator.email, platform: "ios" } });
  await addOperator(account, device.id, LONG_DISPLAY_NAME);
  await createInvitation(account, device.id, "refrigeration.maintenance.contractor@example.com");
  await waitForText(appPage.page, "Pending invitations");
}

export const scenes: Scene[] = [
  { name: "members-list", arrange: openSharedDeviceMembers },
  {
    name: "members-empty",
    async arrange(appPage) {
      await openMembers(appPage);
      await waitForText(appPage.page, "Only you so far");
    },
  },
  {
    name: "members-loading",
    async arrange(appPage) {
      await appPage.page.route("**/members", () => undefined);
      await openMembers(appPage);
    },
  },
  {
    name: "members-error",
    async arrange(appPage) {
      await appPage.page.route("**/members", (route) => route.abort());
      await openMembers(appPage);
      await waitForText(appPage.page, "Retry");
    },
  },
  {
    name: "members-phone-offline",
    async arrange(appPage) {
      await openSharedDeviceMembers(appPage);
      await appPage.disconnectNetwork();
      await waitForText(appPage.page, "No connection");
    },
  },
  {
    name: "members-invite",
    async arrange(appPage) {
      await openMembers(appPage);
      await clickButtons(appPage.page, "Invite a member");
    },
  },
  {
    name: "members-edit",
    async arrange(appPage) {
      await openSharedDeviceMembers(appPage);
      await clickButtons(appPage.page, new RegExp(LONG_DISPLAY_NAME));
    },
  },
  {
    name: "members-transfer",
    async arrange(appPage) {
      await openSharedDeviceMembers(appPage);
      await clickButtons(appPage.page, /Night shift/);
      await appPage.page.getByRole("radio", { name: "Owner" }).click();
    },
  },
  {
    name: "members-received-invitation",
    async arrange({ page, launchApp }) {
      const [owner, account] = await Promise.all([createAccount(), createAccount()]);
      await createInvitation(owner, (await createDevice(owner)).id, account.email);
      await launchApp({ account });
      await waitForText(page, "invited you");
    },
  },
];
