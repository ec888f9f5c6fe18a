import { getErrorMessage } from "../../../src/app/errors/errorMessages";
import { ApiError } from "../../../src/protocol/api/ApiError";

it("describes a 403 as a missing permission", () => {
  expect(getErrorMessage(new ApiError("forbidden"))).toBe("You don’t have permission to do this.");
});

it.each([
  [45, "45 s"],
  [61, "2 min"],
  [3600, "1 h"],
])("says how long to wait for a Retry-After of %p", (retryAfterSeconds, expectedDelay) => {
  const message = getErrorMessage(new ApiError("rateLimited", { retryAfterSeconds }));

  expect(message).toBe(`Too many attempts. Try again in ${expectedDelay}.`);
});

it("hides the message of an unexpected error", () => {
  expect(getErrorMessage(new TypeError("undefined is not a function"))).toBe("Something went wrong. Try again.");
});
