"""The outputs of one module, the equipment wired to them, and what its sensors measure."""

import random
from typing import TypedDict

from dev.simulator.profiles import APPLIANCE_CURRENT_AMPS, MAX_RAW_VALUE, SiteProfile
from dev.simulator.schemas import RemoteButton

IR_PAYLOADS: dict[RemoteButton, str] = {"on": "AP8C/Q==", "off": "AP+YZw==", "toggle": "AP+iXQ=="}
RELATIVE_CURRENT_NOISE = 0.004


class ReportValues(TypedDict):
    relay: list[bool]
    dac: list[int]
    voltIn: list[bool]
    adc: list[int]
    ct: list[float]
    temp: float
    hum: float


class Equipment:
    def __init__(self, profile: SiteProfile, timestamp: float) -> None:
        self.relays = list(profile.initial_relays)
        self.dacs = list(profile.initial_dacs)
        self.is_appliance_on = False
        # In the order of `SiteProfile.signals`.
        self.signal_values = [signal.get_steady_value(timestamp, self.relays) for signal in profile.signals]
        self._profile = profile
        self._timestamp = timestamp

    def advance_time(self, timestamp: float) -> None:
        elapsed_seconds = max(timestamp - self._timestamp, 0)
        self.signal_values = [
            signal.advance_value(value, elapsed_seconds, timestamp, self.relays)
            for signal, value in zip(self._profile.signals, self.signal_values, strict=True)
        ]
        self._timestamp = timestamp

    def receive_ir_payload(self, payload: str) -> None:
        """Switch the appliance. It ignores the payloads of other remotes."""
        states_by_payload = {
            IR_PAYLOADS["on"]: True,
            IR_PAYLOADS["off"]: False,
            IR_PAYLOADS["toggle"]: not self.is_appliance_on,
        }
        self.is_appliance_on = states_by_payload.get(payload, self.is_appliance_on)

    def measure_values(self) -> ReportValues:
        temp, hum, *adc_values = (
            random.gauss(value, signal.noise)
            for signal, value in zip(self._profile.signals, self.signal_values, strict=True)
        )
        currents = (
            self._profile.load_current_amps if self.relays[0] else 0,
            APPLIANCE_CURRENT_AMPS if self.is_appliance_on else 0,
        )
        return {
            "relay": list(self.relays),
            "dac": list(self.dacs),
            "voltIn": list(self._profile.volt_inputs),
            "adc": [round(clamp_value(value, MAX_RAW_VALUE)) for value in adc_values],
            "ct": [round(current * random.gauss(1, RELATIVE_CURRENT_NOISE), 2) for current in currents],
            "temp": round(temp, 1),
            "hum": round(clamp_value(hum, 100), 1),
        }


def clamp_value(value: float, maximum: float) -> float:
    return min(max(value, 0), maximum)
