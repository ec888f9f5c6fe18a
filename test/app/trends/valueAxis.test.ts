import { buildValueAxis } from "../../../src/app/trends/valueAxis";

it.each([
  [1.8, 9.6, 1, "10 8 6 4 2 0"],
  [2.08, 108.51, 1, "120 100 80 60 40 20 0"],
  [-21.5, -17.2, 1, "−17 −18 −19 −20 −21 −22"],
  [0.3, 0.7, 2, "0.7 0.6 0.5 0.4 0.3"],
  [86, 86, 0, "87 86 85"],
  [0, 0, 2, "0.01 0.00"],
])("labels %d to %d with %d decimals as %p", (minimum, maximum, decimalCount, expected) => {
  expect(buildValueAxis({ minimum, maximum }, [], decimalCount).labels.join(" ")).toBe(expected);
});

it("extends to a nearby threshold", () => {
  expect(buildValueAxis({ minimum: 2, maximum: 5 }, [8], 1).maximum).toBe(8);
});

it("leaves out a threshold that would flatten the bars", () => {
  expect(buildValueAxis({ minimum: 2, maximum: 5 }, [100], 1).maximum).toBe(5);
});
