import pytest

from farpanel.domain.scaling import MAX_RAW_VALUE, scale_raw_value
from farpanel.domain.value_ranges import EMPTY_RANGE, ValueRange, find_raw_range, intersect_ranges


@pytest.mark.parametrize("scale", [(0, 100), (100, 0), (-50, 150), (20, 20.000001), (-1e9, 1e9)])
@pytest.mark.parametrize(
    "value_range",
    [ValueRange(), ValueRange(upper=20), ValueRange(lower=20), ValueRange(20, 20), ValueRange(20, 60), EMPTY_RANGE],
)
def test_raw_range_holds_exactly_the_raw_values_that_scale_into_the_range(value_range, scale):
    raw_values = range(MAX_RAW_VALUE + 1)
    expected = [raw_value for raw_value in raw_values if value_range.contains(scale_raw_value(raw_value, *scale))]

    assert list(filter(find_raw_range(value_range, *scale).contains, raw_values)) == expected


@pytest.mark.parametrize(
    ("ranges", "expected"),
    [([], ValueRange()), ([ValueRange(upper=8), ValueRange(lower=-2), ValueRange(upper=12)], ValueRange(-2, 8))],
)
def test_intersection_has_the_narrowest_bounds(ranges, expected):
    assert intersect_ranges(ranges) == expected
