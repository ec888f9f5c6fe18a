import { ServerClock } from "../../../src/app/time/ServerClock";

jest.useFakeTimers();

it.each([
  ["ignores the delay of one heartbeat", "2027-01-08T12:00:05.000Z", "2027-01-08T12:00:09.000Z"],
  ["catches up at the first heartbeat after the phone slept", "2027-01-08T13:00:00.000Z", "2027-01-08T13:00:00.000Z"],
])("%s", (_description, secondServerTime, expectedTime) => {
  const clock = new ServerClock();
  clock.addSample("2027-01-08T12:00:00Z");
  jest.advanceTimersByTime(9000);

  clock.addSample(secondServerTime);

  expect(new Date(clock.getLiveTime()).toISOString()).toBe(expectedTime);
});
