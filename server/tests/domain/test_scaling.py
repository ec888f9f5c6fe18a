from decimal import ROUND_HALF_UP, Decimal

import pytest

from farpanel.domain.scaling import convert_percent_to_raw_value, scale_raw_value

PERCENTS = list(range(101))


@pytest.mark.parametrize(("percent", "expected_raw_value"), [(0, 0), (10, 410), (30, 1229), (70, 2867), (100, 4095)])
def test_dac_halves_round_up(percent, expected_raw_value):
    assert convert_percent_to_raw_value(percent) == expected_raw_value


def test_every_percent_matches_exact_decimal_arithmetic():
    expected_raw_values = [(percent * Decimal("40.95")).to_integral_value(ROUND_HALF_UP) for percent in PERCENTS]

    assert [convert_percent_to_raw_value(percent) for percent in PERCENTS] == expected_raw_values


def test_reported_dac_value_rounds_to_the_commanded_percent():
    raw_values = [convert_percent_to_raw_value(percent) for percent in PERCENTS]

    assert [round(scale_raw_value(raw_value, 0, 100)) for raw_value in raw_values] == PERCENTS


@pytest.mark.parametrize(
    ("raw_value", "scale_min", "scale_max", "expected_value"),
    [(0, -20, 80, -20), (819, -20, 80, 0), (4095, -20, 80, 80), (0, 10, 0, 10), (819, 10, 0, 8), (4095, 10, 0, 0)],
)
def test_adc_scale_is_linear_and_can_be_reversed(raw_value, scale_min, scale_max, expected_value):
    assert scale_raw_value(raw_value, scale_min, scale_max) == expected_value
