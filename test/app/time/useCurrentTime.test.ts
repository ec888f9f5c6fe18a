import { screen } from "@testing-library/react-native";

import { buildAlarm } from "../../support/factories";
import { advanceTime } from "../../support/fakeTimerActions";
import { renderScreen } from "../../support/renderScreen";

it.each(["13:50", "15:10"])("shows the true duration of an alarm on a phone whose clock says %s", async (time) => {
  await renderScreen("Alarms", { alarms: [buildAlarm({ startedAt: "2027-01-08T14:20:00" })] });

  jest.setSystemTime(Date.parse(`2027-01-08T${time}`));
  await advanceTime(20_000);

  expect(screen.getByText(/since 14:20 \(12 min\)/)).toBeOnTheScreen();
});
