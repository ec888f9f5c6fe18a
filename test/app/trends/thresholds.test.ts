import { exceedsThreshold } from "../../../src/app/trends/thresholds";

it.each([
  ["above", 5.9, true],
  ["above", 6, false],
  ["below", 2.1, true],
  ["below", 2, false],
] as const)("evaluates a bar from 2 to 6 against %s %d as %p", (condition, value, expected) => {
  expect(exceedsThreshold({ minimum: 2, maximum: 6 }, [{ condition, value }])).toBe(expected);
});
