import type { AppPage } from "./createAppPage";
import { openDashboard } from "./dashboardSetup";
import { signInSeededOwner } from "./signInSeededOwner";

type TabName = "History" | "Trends";

/** Opens a tab of `target`, or of the seeded cold room, which has a month of records. */
export async function openRecordsTab(appPage: AppPage, name: TabName, target?: Parameters<typeof openDashboard>[1]) {
  await openDashboard(appPage, target ?? { account: await signInSeededOwner(), device: { name: "Cold room 2" } });
  await appPage.page.getByRole("tab", { name }).click();
}

export async function openGuestRecordsTab({ page, launchApp }: AppPage, name: TabName) {
  await launchApp();
  await page.getByRole("button", { name: "Try test device" }).click();
  await page.getByRole("tab", { name }).click();
}
