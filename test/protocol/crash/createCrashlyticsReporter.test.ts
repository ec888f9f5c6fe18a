import { createCrashlyticsReporter } from "../../../src/protocol/crash/createCrashlyticsReporter";

jest.mock("@react-native-firebase/app", () => ({ getApps: jest.fn() }));
jest.mock("@react-native-firebase/crashlytics", () => ({ getCrashlytics: jest.fn(), recordError: jest.fn() }));

const { getApps } = jest.requireMock("@react-native-firebase/app");
const { getCrashlytics, recordError } = jest.requireMock("@react-native-firebase/crashlytics");
const ERROR = new TypeError("owner@example.com is invalid");
const libraryHandler = jest.fn();
const setGlobalHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  getApps.mockReturnValue([{ name: "[DEFAULT]" }]);
  Object.assign(ErrorUtils, { getGlobalHandler: () => libraryHandler, setGlobalHandler });
  Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } });
});

it("leaves Crashlytics unused in a build with no Firebase configuration", () => {
  getApps.mockReturnValue([]);

  createCrashlyticsReporter().recordError(ERROR, "render");

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

it("records a non-fatal error without its message", () => {
  createCrashlyticsReporter().recordError(ERROR, "render");

  expect(recordError).toHaveBeenCalledWith(undefined, expect.objectContaining({ message: "TypeError" }), "render");
});

it("records an unhandled promise rejection without its message", () => {
  createCrashlyticsReporter();

  enablePromiseRejectionTracker.mock.calls[0][0].onUnhandled(1, ERROR);

  expect(recordError).toHaveBeenCalledWith(undefined, expect.objectContaining({ message: "TypeError" }), "promise");
});

it("passes an uncaught error to the library's handler without its message", () => {
  createCrashlyticsReporter();

  setGlobalHandler.mock.calls[0][0](ERROR, true);

  expect(libraryHandler).toHaveBeenCalledWith(expect.objectContaining({ message: "TypeError" }), true);
});
