from farpanel.api.schemas.accounts import UserResponse
from farpanel.api.schemas.base import RequestSchema, ResponseSchema
from farpanel.api.schemas.fields import EmailAddress, ExistingPassword, Name, NewPassword, SixDigitCode


class SignUpRequest(RequestSchema):
    email: EmailAddress
    password: NewPassword
    display_name: Name


class SignInRequest(RequestSchema):
    email: EmailAddress
    password: ExistingPassword


class RequestCodeRequest(RequestSchema):
    email: EmailAddress


class VerifyCodeRequest(RequestSchema):
    email: EmailAddress
    code: SixDigitCode


class SessionResponse(ResponseSchema):
    token: str
    user: UserResponse
