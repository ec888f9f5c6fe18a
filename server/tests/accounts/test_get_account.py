def test_account_holds_only_public_fields(owner):
    assert owner.get("/me").json == {
        "id": str(owner.user.id),
        "email": "owner@example.com",
        "displayName": "Owner",
        "guestLabel": f"Guest {owner.user.id.hex[:4].upper()}",
        "isGuest": False,
        "hasPassword": True,
        "emailVerified": True,
        "alarmEmailsEnabled": True,
        "createdAt": "2027-01-08T12:00:00Z",
    }


def test_response_forbids_caching(owner):
    assert owner.get("/me").headers["Cache-Control"] == "no-store"
