import re

import pytest

from tests.support.api_client import ApiClient
from tests.support.responses import list_item_values


def test_guest_has_a_label_and_no_address(anonymous):
    user = anonymous.post("/auth/guest").json["user"]

    assert (user["isGuest"], user["email"]) == (True, None)
    assert re.fullmatch(r"Guest [0-9A-F]{4}", user["guestLabel"])


def test_each_install_gets_its_own_identity(anonymous):
    assert anonymous.post("/auth/guest").json["user"]["id"] != anonymous.post("/auth/guest").json["user"]["id"]


@pytest.mark.usefixtures("device", "shared_device")
def test_guest_token_sees_only_the_test_device(app, anonymous):
    guest = ApiClient(app, anonymous.post("/auth/guest").json["token"])

    assert list_item_values(guest.get("/devices"), "name") == ["Test device"]
