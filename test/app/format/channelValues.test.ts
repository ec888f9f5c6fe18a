import { formatChannelValue } from "../../../src/app/format/channelValues";
import { buildChannel } from "../../support/factories";

it.each([
  [{ kind: "temp", unit: "°C" }, -21.46, "\u221221.5 °C"],
  [{ kind: "hum", unit: "%RH" }, 85.6, "86 %RH"],
  [{ kind: "ct", unit: "A" }, 6.4, "6.40 A"],
  [{ kind: "adc", unit: "bar", scaleMax: 10 }, 2.349, "2.35 bar"],
  [{ kind: "adc", unit: "", scaleMin: 100, scaleMax: 0 }, 41.2, "41"],
  [{ kind: "relay", onText: "Heating" }, 1, "Heating"],
  [{ kind: "voltIn", offText: "Closed" }, 0, "Closed"],
] as const)("formats a value of %j", (settings, value, expected) => {
  expect(formatChannelValue(buildChannel(settings), value)).toBe(expected);
});

it.each(["temp", "relay"] as const)("shows an unreadable %s as no reading", (kind) => {
  expect(formatChannelValue(buildChannel({ kind }), null)).toBe("No reading");
});
