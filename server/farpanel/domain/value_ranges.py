import math
from bisect import bisect_left, bisect_right
from collections.abc import Sequence
from functools import partial
from typing import NamedTuple

from farpanel.domain.scaling import MAX_RAW_VALUE, scale_raw_value


class ValueRange(NamedTuple):
    """Both bounds are inclusive."""

    lower: float = -math.inf
    upper: float = math.inf

    def contains(self, value: float) -> bool:
        return self.lower <= value <= self.upper


EMPTY_RANGE = ValueRange(math.inf, -math.inf)


def get_float_above(value: float) -> float:
    return math.nextafter(value, math.inf)


def get_float_below(value: float) -> float:
    return math.nextafter(value, -math.inf)


def intersect_ranges(ranges: Sequence[ValueRange]) -> ValueRange:
    return ValueRange(
        max((lower for lower, _ in ranges), default=-math.inf), min((upper for _, upper in ranges), default=math.inf)
    )


def find_raw_range(value_range: ValueRange, scale_min: float, scale_max: float) -> ValueRange:
    """Return the raw values that scale into `value_range`."""
    # A search is exact at the bounds, where the inverse formula would add its own rounding error.
    raw_values = range(MAX_RAW_VALUE + 1) if scale_min < scale_max else range(MAX_RAW_VALUE, -1, -1)
    scale = partial(scale_raw_value, scale_min=scale_min, scale_max=scale_max)
    start_index = bisect_left(raw_values, value_range.lower, key=scale)
    end_index = bisect_right(raw_values, value_range.upper, key=scale)
    matches = raw_values[start_index:end_index]
    return ValueRange(*sorted((float(matches[0]), float(matches[-1])))) if matches else EMPTY_RANGE
