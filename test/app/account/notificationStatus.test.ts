import { getNotificationStatus } from "../../../src/app/account/notificationStatus";

it.each([
  ["granted", "registered", "active"],
  ["granted", "unregistered", "unregistered"],
  ["granted", "unavailable", "unavailable"],
  ["denied", "registered", "denied"],
  ["undetermined", "registered", "undetermined"],
  [null, "unregistered", "checking"],
] as const)("reads the permission %p and the registration %p as %p", (permission, registrationStatus, expected) => {
  expect(getNotificationStatus(permission, registrationStatus)).toBe(expected);
});
