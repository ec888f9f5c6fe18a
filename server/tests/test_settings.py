import re
from pathlib import Path

import pytest

from farpanel.settings import Settings, load_settings

EXAMPLE_TEXT = (Path(__file__).parents[2] / ".env.example").read_text()
EXAMPLE_VALUES = dict(re.findall(r"^#?([A-Z0-9_]+)=(.*)$", EXAMPLE_TEXT, re.MULTILINE))


def test_example_file_lists_every_setting():
    assert {name.upper() for name in Settings.model_fields} <= EXAMPLE_VALUES.keys()


def test_example_file_holds_no_secret():
    assert {value for name, value in EXAMPLE_VALUES.items() if re.search("SECRET|KEY|PASSWORD", name)} == {""}


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("DATABASE_URL", "localhost/farpanel"),
        ("BROKER_URL", "localhost:6379"),
        ("RELAY_SERVER_URL", "relay.example.com"),
        ("PUSH_GATEWAY_URL", "localhost:8088"),
    ],
)
def test_invalid_setting_is_named_at_the_start(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f" {name}: "):
        load_settings()
