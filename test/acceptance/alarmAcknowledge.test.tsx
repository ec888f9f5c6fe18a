import { screen } from "@testing-library/react-native";

import { createTemperatureRule, listAlarms } from "../support/alarmSetup";
import { createAccount, createDevice } from "../support/backend";
import { openAlarms } from "../support/openAppScreens";
import { listPushes } from "../support/simulator";
import { pressButtons } from "../support/userActions";
import { waitUntil } from "../support/waitUntil";

async function countPushes(token: string, threshold: number) {
  return (await listPushes(token)).filter(({ body }) => body.includes(`limit is ${threshold} °C`)).length;
}

it("records who acknowledged an alarm, and sends no repeat push for it", async () => {
  const account = await createAccount();
  const device = await createDevice(account, { reportOverrides: { temp: 9 } });
  const token = await (await openAlarms({ account })).waitForPushToken();
  await createTemperatureRule(account, device, { threshold: 8, repeatMin: 1 });
  await waitUntil(() => countPushes(token, 8));
  // This later alarm stays unacknowledged. Its repeat proves that the first alarm's repeat was due.
  await createTemperatureRule(account, device, { threshold: 7, repeatMin: 1 });

  await pressButtons(/^Acknowledge Temperature above 8 °C/);
  await screen.findByText(/^Acknowledged by Site manager/);
  await waitUntil(async () => (await countPushes(token, 7)) > 1, 120_000);

  expect(await listAlarms(account)).toMatchObject([{ ackBy: null }, { ackBy: account.credentials.user.id }]);
  expect(await countPushes(token, 8)).toBe(1);
}, 180_000);
