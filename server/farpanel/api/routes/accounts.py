from flask import Response

from farpanel.api.authentication import get_current_auth_token, get_current_user
from farpanel.api.blueprint import create_blueprint
from farpanel.api.context import get_context
from farpanel.api.schemas.accounts import (
    ChangePasswordRequest,
    ConfirmEmailRequest,
    DeleteAccountRequest,
    OwnedDeviceListResponse,
    PushTokenRequest,
    RegisterPushTokenRequest,
    UpdateAccountRequest,
    UserResponse,
)
from farpanel.api.schemas.base import create_empty_response
from farpanel.services.accounts import deletion, email_confirmation, password_change, profile, push_tokens, sessions

blueprint = create_blueprint("accounts")


@blueprint.post("/auth/sign-out", responses={204: None})
def sign_out() -> Response:
    sessions.sign_out(get_context(), get_current_auth_token())
    return create_empty_response()


@blueprint.get("/me", responses={200: UserResponse})
def get_account() -> Response:
    return UserResponse.model_validate(get_current_user()).to_response()


@blueprint.patch("/me", responses={200: UserResponse})
def update_account(body: UpdateAccountRequest) -> Response:
    user = profile.update_account(
        get_context(),
        get_current_auth_token(),
        display_name=body.display_name,
        alarm_emails_enabled=body.alarm_emails_enabled,
    )
    return UserResponse.model_validate(user).to_response()


@blueprint.delete("/me", responses={204: None})
def delete_account(body: DeleteAccountRequest) -> Response:
    deletion.delete_account(get_context(), get_current_auth_token(), body.to_credentials(), body.confirmed_device_ids)
    return create_empty_response()


@blueprint.put("/me/password", responses={200: UserResponse})
def change_password(body: ChangePasswordRequest) -> Response:
    user = password_change.change_password(
        get_context(), get_current_auth_token(), body.to_credentials(), body.new_password
    )
    return UserResponse.model_validate(user).to_response()


@blueprint.post("/me/email-confirmation", responses={200: UserResponse})
def confirm_email(body: ConfirmEmailRequest) -> Response:
    user = email_confirmation.confirm_email(get_context(), get_current_auth_token(), body.code)
    return UserResponse.model_validate(user).to_response()


@blueprint.get("/me/owned-devices", responses={200: OwnedDeviceListResponse})
def list_owned_devices() -> Response:
    devices = deletion.list_owned_devices(get_context().session, get_current_user())
    return OwnedDeviceListResponse.model_validate({"items": devices}).to_response()


@blueprint.post("/me/push-tokens", responses={204: None})
def register_push_token(body: RegisterPushTokenRequest) -> Response:
    push_tokens.register_push_token(
        get_context(),
        get_current_auth_token(),
        body.token,
        body.platform,
        notifications_allowed=body.notifications_allowed,
    )
    return create_empty_response()


@blueprint.delete("/me/push-tokens", responses={204: None})
def unregister_push_token(body: PushTokenRequest) -> Response:
    push_tokens.unregister_push_token(get_context(), get_current_user(), body.token)
    return create_empty_response()


@blueprint.post("/me/test-notification", responses={204: None})
def send_test_notification(body: PushTokenRequest) -> Response:
    push_tokens.send_test_notification(get_context(), get_current_user(), body.token)
    return create_empty_response()
