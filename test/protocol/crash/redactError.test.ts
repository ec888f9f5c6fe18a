import { redactError } from "../../../src/protocol/crash/redactError";

it("replaces the message with the error's type", () => {
  expect(redactError(new TypeError("owner@example.com is invalid")).message).toBe("TypeError");
});

it("removes a message that imitates a stack frame", () => {
  expect(redactError(new Error("Failed\n    at A4CF12B03E7D:1:2")).stack).not.toContain("A4CF12B03E7D");
});

it("keeps the stack frames", () => {
  expect(redactError(new Error("Failed")).stack).toContain("redactError.test.ts");
});

it("reports only the type of a thrown value that is not an Error", () => {
  expect(redactError("owner@example.com").message).toBe("Thrown value of type string");
});
