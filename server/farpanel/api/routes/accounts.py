from flask import Response

from farpanel.api.blueprint import create_blueprint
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

blueprint = create_blueprint("accounts")


@blueprint.post("/auth/sign-out", responses={204: None})
def sign_out() -> Response:
    raise NotImplementedError


@blueprint.get("/me", responses={200: UserResponse})
def get_account() -> Response:
    raise NotImplementedError


@blueprint.patch("/me", responses={200: UserResponse})
def update_account(body: UpdateAccountRequest) -> Response:
    raise NotImplementedError


@blueprint.delete("/me", responses={204: None})
def delete_account(body: DeleteAccountRequest) -> Response:
    raise NotImplementedError


@blueprint.put("/me/password", responses={200: UserResponse})
def change_password(body: ChangePasswordRequest) -> Response:
    raise NotImplementedError


@blueprint.post("/me/email-confirmation", responses={200: UserResponse})
def confirm_email(body: ConfirmEmailRequest) -> Response:
    raise NotImplementedError


@blueprint.get("/me/owned-devices", responses={200: OwnedDeviceListResponse})
def list_owned_devices() -> Response:
    raise NotImplementedError


@blueprint.post("/me/push-tokens", responses={204: None})
def register_push_token(body: RegisterPushTokenRequest) -> Response:
    raise NotImplementedError


@blueprint.delete("/me/push-tokens", responses={204: None})
def unregister_push_token(body: PushTokenRequest) -> Response:
    raise NotImplementedError


@blueprint.post("/me/test-notification", responses={204: None})
def send_test_notification(body: PushTokenRequest) -> Response:
    raise NotImplementedError
