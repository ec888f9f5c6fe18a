from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool, StringConstraints, computed_field

from farpanel.api.schemas.base import ListSchema, RequestSchema, ResponseSchema
from farpanel.api.schemas.fields import ExistingPassword, Name, NewPassword, SixDigitCode
from farpanel.domain.enums import PushPlatform
from farpanel.services.accounts.credentials import Credentials
from farpanel.services.user_names import format_guest_label

PushTokenText = Annotated[str, StringConstraints(min_length=1, max_length=1024, pattern=r"^[!-~]+$")]


class UserResponse(ResponseSchema):
    id: UUID
    email: str | None
    display_name: str
    is_guest: bool
    has_password: bool
    email_verified: bool
    alarm_emails_enabled: bool
    created_at: datetime

    @computed_field
    def guest_label(self) -> str:
        """The name under which this user appears on the test device."""
        return format_guest_label(self.id)


class UpdateAccountRequest(RequestSchema):
    display_name: Name | None = None
    alarm_emails_enabled: StrictBool | None = None


class ReauthenticationRequest(RequestSchema):
    """Proves the account's holder with either the current `password` or a fresh one-time `code`."""

    password: ExistingPassword | None = None
    code: SixDigitCode | None = None

    def to_credentials(self) -> Credentials:
        return Credentials(self.password, self.code)


class ChangePasswordRequest(ReauthenticationRequest):
    """Needs neither `password` nor `code` within 10 minutes of a sign-in by one-time code."""

    new_password: NewPassword


class DeleteAccountRequest(ReauthenticationRequest):
    confirmed_device_ids: list[UUID] = Field(default_factory=list, max_length=10_000)
    """Must contain every device that the account owns, since they are deleted with it."""


class ConfirmEmailRequest(RequestSchema):
    code: SixDigitCode


class OwnedDeviceResponse(ResponseSchema):
    id: UUID
    name: str
    other_member_names: list[str]


class OwnedDeviceListResponse(ListSchema[OwnedDeviceResponse]):
    pass


class PushTokenRequest(RequestSchema):
    token: PushTokenText


class RegisterPushTokenRequest(PushTokenRequest):
    platform: PushPlatform
    notifications_allowed: StrictBool = True
    """Whether the phone's system displays notifications."""
