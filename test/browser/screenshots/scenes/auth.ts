import { createAccount, createEmailAddress } from "../../../support/backend";
import { readOneTimeCode } from "../../../support/simulator";
import type { AppPage } from "../../support/createAppPage";
import { clickButtons, fillFields, waitForText } from "../../support/formActions";
import type { Scene } from "../Scene";

async function openSignIn({ page, launchApp }: AppPage, email: string) {
  await launchApp();
  await clickButtons(page, "Sign in");
  await fillFields(page, { "E-mail": email });
  return page;
}

export const scenes: Scene[] = [
  { name: "auth-start", arrange: ({ launchApp }) => launchApp() },
  {
    name: "auth-start-offline",
    async arrange({ page, launchApp, disconnectNetwork }) {
      await launchApp();
      await disconnectNetwork();
      await clickButtons(page, "Try test device");
      await waitForText(page, "Can’t reach the server");
    },
  },
  {
    name: "auth-sign-in-wrong-password",
    async arrange(appPage) {
      const page = await openSignIn(appPage, createEmailAddress());
      await fillFields(page, { Password: "wrong-password" });
      await clickButtons(page, "Sign in");
      await waitForText(page, "don’t match");
    },
  },
  {
    name: "auth-sign-in-pending",
    async arrange(appPage) {
      const page = await openSignIn(appPage, createEmailAddress());
      await page.route("**/auth/sign-in", () => undefined);
      await fillFields(page, { Password: "test-password" });
      await clickButtons(page, "Sign in");
    },
  },
  {
    name: "auth-sign-in-rate-limited",
    async arrange(appPage) {
      const page = await openSignIn(appPage, createEmailAddress());
      await page.getByRole("radio", { name: "One-time code" }).click();
      for (let count = 0; count < 5; count++) await clickButtons(page, "Send code", "Use another address");
      await clickButtons(page, "Send code");
      await waitForText(page, "Too many attempts");
    },
  },
  {
    name: "auth-sign-in-code",
    async arrange(appPage) {
      const page = await openSignIn(appPage, createEmailAddress());
      await page.getByRole("radio", { name: "One-time code" }).click();
      await clickButtons(page, "Send code");
      await fillFields(page, { Code: "482" });
    },
  },
  {
    name: "auth-sign-up",
    arrange: async (appPage) => clickButtons(await openSignIn(appPage, ""), "Create an account"),
  },
  {
    name: "auth-sign-up-invalid",
    arrange: async (appPage) =>
      clickButtons(await openSignIn(appPage, "owner@"), "Create an account", "Create account"),
  },
  {
    name: "auth-reset-request",
    arrange: async (appPage) => clickButtons(await openSignIn(appPage, "owner@example.com"), "Forgot your password?"),
  },
  {
    name: "auth-reset-new-password",
    async arrange(appPage) {
      const { email } = await createAccount({ isVerified: false });
      const page = await openSignIn(appPage, email);
      await clickButtons(page, "Forgot your password?", "Send code");
      await fillFields(page, { Code: await readOneTimeCode(email) });
      await waitForText(page, "Step 2 of 2");
    },
  },
];
