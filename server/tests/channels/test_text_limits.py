import unicodedata

import pytest

from tests.support.factory import get_channel_id

CHARACTERS = {
    "ascii": "a",
    "korean": "냉",
    "decomposed korean": unicodedata.normalize("NFD", "냉"),
    "accent": "é",
    "decomposed accent": unicodedata.normalize("NFD", "é"),
    "emoji": "🧊",
}


@pytest.fixture
def relay_path(device):
    return f"/channels/{get_channel_id(device, 'relay')}"


@pytest.mark.parametrize("character", CHARACTERS.values(), ids=CHARACTERS.keys())
@pytest.mark.parametrize(
    ("kind", "field_name", "limit"),
    [("relay", "name", 20), ("relay", "onText", 12), ("relay", "offText", 12), ("adc", "unit", 8)],
)
def test_limit_counts_code_points_after_composition(owner, device, kind, field_name, limit, character):
    path = f"/channels/{get_channel_id(device, kind)}"

    at_limit = owner.patch(path, {field_name: character * limit})
    over_limit = owner.patch(path, {field_name: character * (limit + 1)})

    assert at_limit.json[field_name] == unicodedata.normalize("NFC", character) * limit
    assert over_limit.json["fieldErrors"][field_name]["code"] == "tooLong"


def test_surrounding_spaces_do_not_count(owner, relay_path):
    assert owner.patch(relay_path, {"name": f" {'a' * 20} "}).json["name"] == "a" * 20


@pytest.mark.parametrize("field_name", ["name", "onText", "offText"])
def test_blank_text_is_refused(owner, relay_path, field_name):
    assert owner.patch(relay_path, {field_name: " "}).json["fieldErrors"][field_name]["code"] == "tooShort"


@pytest.mark.parametrize("name", ["a\x00b", "a\x1bb"])
def test_control_character_is_refused(owner, relay_path, name):
    assert owner.patch(relay_path, {"name": name}).json["fieldErrors"]["name"]["code"] == "invalid"
