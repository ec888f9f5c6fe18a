"""Physical models of the sites at which a simulated module can be installed."""

import math
import time
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import compress
from typing import Literal

MAX_RAW_VALUE = 4095
APPLIANCE_CURRENT_AMPS = 0.52
APPLIANCE_CT_INDEX = 1
SECONDS_PER_HOUR = 3600
# A slow drift, like the weather, makes each day differ from the previous one.
DRIFT_PERIOD_HOURS = 151
DRIFT_TO_AMPLITUDE_RATIO = 0.25

ProfileName = Literal["testBench", "coldRoom", "greenhouse", "pumpHouse"]


@dataclass(frozen=True)
class Signal:
    """An analog input: a cosine in local time plus an offset per closed relay, with a first-order lag."""

    mean: float
    amplitude: float
    noise: float
    period_hours: float = 24
    peak_hour: float = 14
    relay_offsets: tuple[float, float, float] = (0, 0, 0)
    time_constant_seconds: float = 600

    def get_steady_value(self, timestamp: float, relays: Sequence[bool]) -> float:
        local_hours = (timestamp - time.timezone) / SECONDS_PER_HOUR
        phase = math.tau * (local_hours - self.peak_hour) / self.period_hours
        drift = DRIFT_TO_AMPLITUDE_RATIO * math.sin(math.tau * local_hours / DRIFT_PERIOD_HOURS)
        return self.mean + self.amplitude * (math.cos(phase) + drift) + sum(compress(self.relay_offsets, relays))

    def advance_value(self, value: float, elapsed_seconds: float, timestamp: float, relays: Sequence[bool]) -> float:
        steady_value = self.get_steady_value(timestamp, relays)
        return steady_value + (value - steady_value) * math.exp(-elapsed_seconds / self.time_constant_seconds)


@dataclass(frozen=True)
class SiteProfile:
    """`adc` signals are raw values. `load_current_amps` flows through CT 1 while relay 1 is closed."""

    temp: Signal
    hum: Signal
    adc: tuple[Signal, Signal]
    load_current_amps: float
    initial_relays: tuple[bool, bool, bool] = (False, False, False)
    initial_dacs: tuple[int, int] = (0, 0)
    volt_inputs: tuple[bool, bool] = (True, False)

    @property
    def signals(self) -> tuple[Signal, ...]:
        return (self.temp, self.hum, *self.adc)


PROFILES: dict[ProfileName, SiteProfile] = {
    "testBench": SiteProfile(
        temp=Signal(22, 0.4, noise=0.04, relay_offsets=(0.8, 0, 0)),
        hum=Signal(45, -2, noise=0.15),
        adc=(Signal(2050, 600, noise=4, period_hours=7), Signal(1020, 300, noise=4, period_hours=11)),
        load_current_amps=1.2,
    ),
    # Relays: compressor, defrost heater, lights. ADCs: suction pressure, drain tank level.
    "coldRoom": SiteProfile(
        temp=Signal(18, 2.2, noise=0.05, period_hours=4, relay_offsets=(-14.4, 4, 0.3), time_constant_seconds=4200),
        hum=Signal(72, 3, noise=0.2, period_hours=8, relay_offsets=(14, 5, 0)),
        adc=(
            Signal(2300, 90, noise=5, period_hours=8, relay_offsets=(-1338, 0, 0), time_constant_seconds=20),
            Signal(1500, 700, noise=2, period_hours=84),
        ),
        load_current_amps=6.4,
        initial_relays=(True, False, False),
        initial_dacs=(2662, 819),
    ),
    # Relays: vent fan, irrigation, heater. ADCs: soil moisture, light level.
    "greenhouse": SiteProfile(
        temp=Signal(22, 6, noise=0.06, relay_offsets=(-3, -1, 6)),
        hum=Signal(82, -9, noise=0.25, relay_offsets=(-5, 8, -6)),
        adc=(
            Signal(1750, 260, noise=4, peak_hour=8, relay_offsets=(0, 1500, 0)),
            Signal(0, 2900, noise=6, peak_hour=12.5, time_constant_seconds=30),
        ),
        load_current_amps=2.1,
        initial_relays=(True, False, False),
        initial_dacs=(1638, 1229),
    ),
    # Relays: main pump, standby pump, frost heater. ADCs: line pressure, tank level.
    "pumpHouse": SiteProfile(
        temp=Signal(12.5, 1.8, noise=0.04, relay_offsets=(1.5, 1.5, 5)),
        hum=Signal(64, -4, noise=0.2, relay_offsets=(0, 0, -8)),
        adc=(
            Signal(250, 70, noise=8, period_hours=12, relay_offsets=(1450, 900, 0), time_constant_seconds=8),
            Signal(1900, 550, noise=3, peak_hour=5, relay_offsets=(900, 500, 0), time_constant_seconds=1800),
        ),
        load_current_amps=7.8,
        initial_relays=(True, False, False),
        initial_dacs=(3276, 4095),
    ),
}
