from farpanel.domain.enums import ChannelKind

MAX_RAW_VALUE = 4095
SCALED_KINDS = frozenset({ChannelKind.ADC, ChannelKind.DAC})


def scale_raw_value(raw_value: float, scale_min: float, scale_max: float) -> float:
    """Convert a 12-bit value to user units. The scale of a DAC channel is always 0 to 100."""
    return scale_min + raw_value * (scale_max - scale_min) / MAX_RAW_VALUE


def convert_percent_to_raw_value(percent: int) -> int:
    # Integer arithmetic rounds halves up, where `round(percent * 40.95)` rounds them to even.
    return (percent * MAX_RAW_VALUE + 50) // 100
