import unicodedata

import hypothesis
import pytest
from hypothesis import strategies as st

from tests.support.accounts import post_code, post_sign_in, post_sign_up, request_code
from tests.support.responses import get_field_errors

SERIAL = "A4CF12B03E7D"
TO_FULL_WIDTH = {code_point: code_point + 0xFEE0 for code_point in range(0x21, 0x7F)}

TEXT_VARIANTS = {
    "surrounding spaces": lambda text: f" {text}\t",
    "non-breaking spaces": lambda text: f"\u202f{text}\u3000".replace(" ", "\u00a0"),
    "line breaks": lambda text: f"{text}\n".replace(" ", "\r\n"),
    "byte order mark": lambda text: f"\ufeff{text}",
    "zero-width spaces": "\u200b".join,
    "soft hyphens": "\u00ad".join,
    "bidirectional embedding": lambda text: f"\u202a{text} \u202c\u200e",
    "decomposed": lambda text: unicodedata.normalize("NFD", text),
}
IDENTIFIER_VARIANTS = TEXT_VARIANTS | {
    "other letter case": str.swapcase,
    "full width": lambda text: text.translate(TO_FULL_WIDTH),
}

for_each_text_variant = pytest.mark.parametrize("apply_variant", TEXT_VARIANTS.values(), ids=TEXT_VARIANTS)
for_each_identifier_variant = pytest.mark.parametrize(
    "apply_variant", IDENTIFIER_VARIANTS.values(), ids=IDENTIFIER_VARIANTS
)


@for_each_text_variant
def test_name_is_stored_in_its_clean_form(owner, apply_variant):
    response = owner.patch("/me", {"displayName": apply_variant("Kühlraum 냉장고")})

    assert response.json["displayName"] == "Kühlraum 냉장고"


@for_each_identifier_variant
def test_email_address_and_code_sign_in(anonymous, owner, gateways, apply_variant):
    code = request_code(owner, gateways)

    response = post_code(anonymous, apply_variant(owner.user.email), apply_variant(code))

    assert response.json["user"]["id"] == str(owner.user.id)


@for_each_identifier_variant
def test_serial_and_pairing_code_claim_the_module(owner, gateways, apply_variant):
    gateways.relay_server.add_module(SERIAL, "012345")

    response = owner.post(
        "/devices", {"serial": apply_variant("A4CF\u201312B0-3E:7D"), "pairingCode": apply_variant("012 345")}
    )

    assert response.json["serial"] == SERIAL


@pytest.mark.parametrize("email", ["mailto:owner@example.com", "Night shift <Owner@Example.com>"])
def test_address_copied_from_a_mail_program_signs_in(anonymous, owner, email):
    assert post_sign_in(anonymous, email).json["user"]["id"] == str(owner.user.id)


def test_address_that_cannot_get_mail_is_refused_with_the_cause(anonymous):
    response = post_sign_up(anonymous, email="kühlraum@example.com")

    assert "must be ASCII" in response.json["fieldErrors"]["email"]["message"]


@pytest.mark.parametrize(("length", "expected_code"), [(2048, "duplicate"), (2049, "invalid")])
def test_padding_does_not_give_an_address_a_second_account(anonymous, owner, length, expected_code):
    response = post_sign_up(anonymous, email=owner.user.email.upper().ljust(length))

    assert get_field_errors(response) == {"email": expected_code}


@pytest.mark.parametrize("name", ["🧑\u200d🌾", "❄\ufe0f", "سرد\u200cخانه", "m² ＡＢＣ"])
def test_meaningful_characters_of_a_name_are_kept(owner, name):
    assert owner.patch("/me", {"displayName": name}).json["displayName"] == name


@hypothesis.given(name=st.text(" \n\u00a0\u200b\u200c\u200d\u202e\u2066\u3164\ufeff", min_size=1))
@hypothesis.example(name="\u200d\u00a0\u200d")
def test_invisible_name_counts_as_empty(owner, name):
    assert get_field_errors(owner.patch("/me", {"displayName": name})) == {"displayName": "tooShort"}


def test_text_of_more_than_2048_characters_is_refused_without_normalization(owner):
    assert get_field_errors(owner.patch("/me", {"displayName": "a".ljust(2049)})) == {"displayName": "tooLong"}


def test_note_keeps_its_line_breaks_in_one_form(scenario):
    response = scenario.send_request("PUT /alarms/{acknowledged_alarm_id}/note", {"note": "a\r\nb\rc\u2028d\n"})

    assert response.json["note"] == "a\nb\nc\nd"
