import { updateModule } from "../../../support/simulator";
import type { AppPage } from "../../support/createAppPage";
import { createColdRoom, createDeviceWithLongTexts, getSeededDevice } from "../../support/deviceFixtures";
import { waitForText } from "../../support/formActions";
import { openDeviceTab, openGuestTab } from "../../support/screenNavigation";
import { setPageHeight } from "../../support/setPageHeight";
import type { Scene } from "../Scene";

const READINGS_URL = "**/api/v1/channels/*/readings*";

function getChart({ page }: AppPage) {
  return page.getByRole("slider", { name: /^Chart of/ });
}

function createChartScene(name: string, rangeLabel: string, act?: Scene["arrange"]): Scene {
  return {
    name,
    beforeCapture: setPageHeight(844),
    async arrange(appPage) {
      await openDeviceTab(appPage, "Trends");
      await appPage.page.getByRole("radio", { name: rangeLabel }).click();
      await getChart(appPage).waitFor();
      await act?.(appPage);
    },
  };
}

export const scenes: Scene[] = [
  createChartScene("trends-day", "24 h"),
  createChartScene("trends-month", "30 d"),
  createChartScene("trends-year", "1 y"),
  createChartScene("trends-inspected", "7 d", async (appPage) => {
    await appPage.page.getByRole("button", { name: "Earlier" }).click();
    await getChart(appPage).click();
    await appPage.page.getByRole("button", { name: "Show the current value" }).waitFor();
  }),
  createChartScene("trends-phone-offline", "6 h", async ({ page, disconnectNetwork }) => {
    await disconnectNetwork();
    await waitForText(page, /^Last known/);
  }),
  {
    name: "trends-guest",
    async arrange(appPage) {
      await openGuestTab(appPage, "Trends");
      await getChart(appPage).waitFor();
    },
  },
  {
    name: "trends-long-texts",
    beforeCapture: setPageHeight(844),
    async arrange(appPage) {
      const fixture = await createDeviceWithLongTexts();
      // The chart needs a report that is newer than the change of unit.
      await updateModule(fixture.device.serial, { reportOverrides: { adc: [900, 1760] } });
      await openDeviceTab(appPage, "Trends", fixture);
      await appPage.page.getByRole("button", { name: /^Channel:/ }).click();
      await appPage.page.getByRole("radio", { name: "Emergency compressor" }).last().click();
      await appPage.page.getByRole("slider", { name: /litres/ }).waitFor();
    },
  },
  {
    name: "trends-never-connected",
    async arrange(appPage) {
      await openDeviceTab(appPage, "Trends", await createColdRoom({ online: false }));
      await waitForText(appPage.page, "No readings in this period");
    },
  },
  {
    name: "trends-loading",
    async arrange(appPage) {
      await appPage.page.route(READINGS_URL, () => undefined);
      await openDeviceTab(appPage, "Trends");
    },
  },
  {
    name: "trends-error",
    async arrange(appPage) {
      await appPage.page.route(READINGS_URL, (route) => route.abort());
      await openDeviceTab(appPage, "Trends");
      await waitForText(appPage.page, "Couldn’t load the chart");
    },
  },
  {
    name: "trends-device-offline",
    async arrange(appPage) {
      await openDeviceTab(appPage, "Trends", await getSeededDevice("Pump house"));
      await getChart(appPage).waitFor();
    },
  },
];
