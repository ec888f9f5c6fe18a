import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import type { ExportJob } from "../../../../src/app/exports/exportQueries";
import { buildExportJob } from "../../../support/factories";
import { advanceTime, pressControl } from "../../../support/fakeTimerActions";
import { renderScreen } from "../../../support/renderScreen";
import { buildErrorResponse } from "../../../support/stubApiRoutes";

const DONE_JOB = { status: "done", rowCount: 12, downloadUrl: "https://files.invalid/first" } as const;

/** `polledJob` holds the fields of the job after its creation. */
async function openExport(polledJob: Partial<ExportJob> = DONE_JOB) {
  const createJob = jest.fn<unknown, [unknown]>();
  createJob.mockImplementation(() => buildExportJob({ id: `export-${createJob.mock.calls.length}` }));
  const getJob = jest.fn(() => buildExportJob(polledJob));
  const app = await renderScreen("Export", {
    routes: {
      "POST /devices/.+/exports": async (request) => createJob(await request.json()),
      "GET /exports/.+": getJob,
    },
  });
  return { ...app, createJob, getJob };
}

async function createFile() {
  await pressControl("button", "Create CSV file");
  await advanceTime(1500);
}

it("requests the chosen records and days in the phone's time zone", async () => {
  const { createJob } = await openExport();
  await pressControl("radio", /Alarms/);
  await pressControl("radio", "Last year");

  await createFile();

  expect(createJob).toHaveBeenCalledWith({
    kind: "alarms",
    timeZone: "Europe/Berlin",
    from: "2025-12-31T23:00:00.000Z",
    to: "2026-12-31T23:00:00.000Z",
  });
});

it("takes other dates from a calendar", async () => {
  await openExport();

  await pressControl("radio", "Other dates");
  for (const name of [/\b2 January/, /\b5 January/, "Apply"]) await pressControl("button", name);

  expect(screen.getByText("2 Jan – 5 Jan, in Europe/Berlin time")).toBeOnTheScreen();
});

it("shows the progress of a running export", async () => {
  await openExport({ status: "running", progress: 0.4 });

  await createFile();

  expect(screen.getByRole("progressbar", { name: "Export progress" })).toHaveAccessibilityValue({ now: 40 });
});

it("opens a link that it fetches at the tap", async () => {
  const { getJob } = await openExport();
  await createFile();
  getJob.mockReturnValue(buildExportJob({ ...DONE_JOB, downloadUrl: "https://files.invalid/second" }));

  await pressControl("button", "Open file");

  expect(Linking.openURL).toHaveBeenLastCalledWith("https://files.invalid/second");
});

it("says that the file expired before the tap", async () => {
  const { getJob } = await openExport();
  await createFile();
  getJob.mockReturnValue(buildExportJob({ status: "expired" }));

  await pressControl("button", "Open file");

  expect(screen.getByText("This file has expired")).toBeOnTheScreen();
});

it("starts a new export after a failure", async () => {
  await openExport({ status: "failed" });
  await createFile();

  await pressControl("button", "Try again");

  expect(screen.getByText("Creating your file…")).toBeOnTheScreen();
});

it("says that the dates hold no records", async () => {
  await openExport({ ...DONE_JOB, rowCount: 0 });

  await createFile();

  expect(screen.getByText("No records on these dates")).toBeOnTheScreen();
});

it("offers a new export when the form changes", async () => {
  await openExport();
  await createFile();

  await pressControl("radio", "Last month");

  expect(screen.getByRole("button", { name: "Create CSV file" })).toBeOnTheScreen();
});

it("shows a permission message for a 403", async () => {
  const { createJob } = await openExport();
  createJob.mockReturnValue(buildErrorResponse(403, "forbidden"));

  await createFile();

  expect(screen.getByRole("alert")).toHaveTextContent("You don’t have permission to do this.");
});

it("disables the export while the phone is offline", async () => {
  const { setConnection } = await openExport();

  setConnection({ status: "offline" });

  expect(screen.getByRole("button", { name: "Create CSV file" })).toBeDisabled();
});

describe("opened again", () => {
  async function reopenAfterCreation(polledJob: Partial<ExportJob>) {
    const { navigation, openScreen } = await openExport(polledJob);
    await pressControl("radio", "Last year");
    await createFile();
    act(() => navigation.goBack());
    await openScreen("Export");
  }

  it("shows the export that was still running, with its period", async () => {
    await reopenAfterCreation({ status: "running" });

    expect(screen.getByText("Creating your file…")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Last year" })).toBeChecked();
  });

  it("offers a new file after an export that had finished", async () => {
    await reopenAfterCreation(DONE_JOB);

    expect(screen.getByRole("button", { name: "Create CSV file" })).toBeOnTheScreen();
  });
});
