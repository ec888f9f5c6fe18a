import pytest

from tests.support.accounts import post_invitation


@pytest.fixture
def invitation_id(owner, device, non_member):
    return post_invitation(owner, device, non_member.user.email).json["id"]


@pytest.fixture
def unverified_invitation_id(owner, device, unverified_user):
    return post_invitation(owner, device, unverified_user.user.email).json["id"]
