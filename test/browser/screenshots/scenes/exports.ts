import type { Schemas } from "../../../../src/protocol/api/types";
import { buildExportJob } from "../../../support/factories";
import type { AppPage } from "../../support/createAppPage";
import { waitForText } from "../../support/formActions";
import { openDeviceTab } from "../../support/screenNavigation";
import { createOfflineScene } from "../createOfflineScene";
import type { Scene } from "../Scene";

async function openExport(appPage: AppPage) {
  await openDeviceTab(appPage, "Trends");
  await appPage.page.getByText("Average", { exact: true }).waitFor();
  await appPage.page.getByRole("button", { name: "Export records" }).click();
  await waitForText(appPage.page, "Other dates");
}

/** Without `job`, the real server creates the file. */
function createJobScene(name: string, expectedText: string, job?: Partial<Schemas["ExportResponse"]>): Scene {
  return {
    name,
    async arrange(appPage) {
      const { page } = appPage;
      if (job) await page.route(/api\/v1\/.*exports/, (route) => route.fulfill({ json: buildExportJob(job) }));
      await openExport(appPage);
      await page.getByRole("button", { name: "Create CSV file" }).click();
      await waitForText(page, expectedText);
    },
  };
}

export const scenes: Scene[] = [
  { name: "export-form", arrange: openExport },
  createJobScene("export-running", "Creating your file…", { status: "running", progress: 0.4, rowCount: 4032 }),
  createJobScene("export-done", "Your file is ready"),
  createJobScene("export-failed", "The export failed", { status: "failed" }),
  createJobScene("export-empty", "No records on these dates", { status: "done", rowCount: 0 }),
  createJobScene("export-expired", "This file has expired", { status: "expired" }),
  createOfflineScene("export-phone-offline", openExport),
];
