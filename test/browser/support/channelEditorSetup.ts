import type { AppPage } from "./createAppPage";
import { openDashboard } from "./dashboardSetup";

export function clickButton({ page }: AppPage, name: string) {
  return page.getByRole("button", { name, exact: true }).last().click();
}

export async function openChannelEditor(appPage: AppPage, site: Parameters<typeof openDashboard>[1], name: string) {
  await openDashboard(appPage, site);
  await clickButton(appPage, `Edit ${name}`);
  await appPage.page.getByRole("textbox", { name: "Name" }).waitFor();
}
