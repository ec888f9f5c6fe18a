import { addOperator, createAccount, createDevice, createInvitation } from "../../../support/backend";
import type { AppPage } from "../../support/createAppPage";
import { createDefaultDevice, LONG_DISPLAY_NAME } from "../../support/deviceFixtures";
import { clickButtons, fillFields, waitForText } from "../../support/formActions";
import { openDeviceTab } from "../../support/screenNavigation";
import { createOfflineScene } from "../createOfflineScene";
import type { Scene } from "../Scene";

async function openMembers(appPage: AppPage) {
  const fixture = await createDefaultDevice();
  await openDeviceTab(appPage, "Members", fixture);
  return fixture;
}

async function openMembersWithOperators(appPage: AppPage) {
  const { account, device } = await openMembers(appPage);
  const operator = await addOperator(account, device.id);
  await operator.api.POST("/api/v1/me/push-tokens", { body: { token: operator.email, platform: "ios" } });
  await addOperator(account, device.id, LONG_DISPLAY_NAME);
  await createInvitation(account, device.id, "refrigeration.maintenance.contractor@example.com");
  await waitForText(appPage.page, "Pending invitations");
}

export const scenes: Scene[] = [
  { name: "members-list", arrange: openMembersWithOperators },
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
  createOfflineScene("members-phone-offline", openMembersWithOperators),
  {
    name: "members-invite",
    async arrange(appPage) {
      await openMembers(appPage);
      await clickButtons(appPage.page, "Invite a member");
    },
  },
  {
    name: "members-invite-duplicate",
    async arrange(appPage) {
      const { account } = await openMembers(appPage);
      await clickButtons(appPage.page, "Invite a member");
      await fillFields(appPage.page, { "E-mail": account.email });
      await clickButtons(appPage.page, "Send invitation");
      await waitForText(appPage.page, "already a member");
    },
  },
  {
    name: "members-remove",
    async arrange(appPage) {
      await openMembersWithOperators(appPage);
      await clickButtons(appPage.page, new RegExp(LONG_DISPLAY_NAME), "Remove member");
    },
  },
  {
    name: "members-edit",
    async arrange(appPage) {
      await openMembersWithOperators(appPage);
      await clickButtons(appPage.page, new RegExp(LONG_DISPLAY_NAME));
    },
  },
  {
    name: "members-transfer",
    async arrange(appPage) {
      await openMembersWithOperators(appPage);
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
