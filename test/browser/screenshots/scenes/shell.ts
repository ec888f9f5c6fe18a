import { createAccount } from "../../../support/backend";
import { waitForText } from "../../support/formActions";
import type { Scene } from "../Scene";

export const scenes: Scene[] = [
  {
    name: "shell-session-expired",
    async arrange({ page, launchApp }) {
      const account = await createAccount();
      await account.api.POST("/api/v1/auth/sign-out");
      await launchApp({ account });
      await waitForText(page, "You’ve been signed out");
    },
  },
  {
    name: "shell-render-error",
    expectsPageError: true,
    async arrange({ page, launchApp }) {
      await page.route("**/api/v1/devices", (route) =>
        route.fulfill({ json: { items: [{ id: "1", name: {}, activeAlarmCount: { toString: null } }] } }),
      );
      await launchApp({ account: await createAccount() });
      await page.getByRole("button", { name: "Reload" }).waitFor();
    },
  },
];
