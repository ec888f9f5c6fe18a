import type { Schemas } from "../../../../src/protocol/api/types";
import { buildExportJob } from "../../../support/recordFactories";
import type { AppPage } from "../../support/createAppPage";
import { openRecordsTab } from "../../support/recordsSetup";
import type { Scene } from "../Scene";

async function openExport(appPage: AppPage) {
  await openRecordsTab(appPage, "Trends");
  await appPage.page.getByText("Average", { exact: true }).waitFor();
  await appPage.page.getByRole("button", { name: "Export records" }).click();
  await appPage.page.getByText("Other dates").waitFor();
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
      await page.getByText(expectedText).waitFor();
    },
  };
}

export const scenes: Scene[] = [
  { name: "export-form", arrange: openExport },
  createJobScene("export-running", "Creating your file…", { status: "running", progress: 0.4, rowCount: 4032 }),
  createJobScene("export-done", "Your file is ready"),
  createJobScene("export-failed", "The export failed", { status: "failed" }),
];
