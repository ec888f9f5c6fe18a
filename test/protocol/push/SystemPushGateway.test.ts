import { SystemPushGateway } from "../../../src/protocol/push/SystemPushGateway";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, MAX: 7 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  PermissionStatus: { GRANTED: "granted" },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.requireMock("expo-notifications");
const PUSH_TOKEN = { token: "first-token", platform: "android" } as const;

afterEach(() => jest.resetAllMocks());

it.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: true, canAskAgain: true }, "denied"],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
])("reads the system permission %j as %p", async (systemPermission, expected) => {
  notifications.getPermissionsAsync.mockResolvedValue(systemPermission);

  expect(await new SystemPushGateway().getPermission()).toBe(expected);
});

it("reads a disabled alarm channel as a denied permission", async () => {
  notifications.getPermissionsAsync.mockResolvedValue({ status: "granted" });
  notifications.getNotificationChannelAsync.mockResolvedValue({ importance: notifications.AndroidImportance.NONE });

  expect(await new SystemPushGateway().getPermission()).toBe("denied");
});

it("has no token when the token request rejects", async () => {
  notifications.getDevicePushTokenAsync.mockRejectedValue(new Error("Default FirebaseApp is not initialized"));

  expect(await new SystemPushGateway().getToken()).toBeNull();
});

it("creates the alarm channel with maximum importance on registration", async () => {
  await new SystemPushGateway().register(PUSH_TOKEN);

  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    "alarms",
    expect.objectContaining({ importance: notifications.AndroidImportance.MAX }),
  );
});

it("displays a foreground push before any token is registered", async () => {
  new SystemPushGateway();

  const behavior = await notifications.setNotificationHandler.mock.calls[0][0].handleNotification();

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

it("delivers the tap that launched the app", () => {
  const data = { type: "alarm", deviceId: "device-1", alarmId: "alarm-1" };
  notifications.getLastNotificationResponse.mockReturnValue({ notification: { request: { content: { data } } } });
  const handler = jest.fn();

  new SystemPushGateway().onMessage(handler);

  expect(handler.mock.calls).toEqual([[{ event: "tapped", data }]]);
});

it("treats a tapped push with no data as an alarm", () => {
  const notification = { request: { content: { data: null } } };
  notifications.getLastNotificationResponse.mockReturnValue({ notification });
  const handler = jest.fn();

  new SystemPushGateway().onMessage(handler);

  expect(handler).toHaveBeenCalledWith({ event: "tapped", data: { type: "alarm" } });
});

it.each([
  ["first-token", 0],
  ["second-token", 1],
])("reports a rotation only for a changed token: %p", async (token, expectedCallCount) => {
  const gateway = new SystemPushGateway();
  const handler = jest.fn();
  gateway.onTokenRotation(handler);
  await gateway.register(PUSH_TOKEN);

  notifications.addPushTokenListener.mock.calls[0][0]({ type: "android", data: token });

  expect(handler).toHaveBeenCalledTimes(expectedCallCount);
});
