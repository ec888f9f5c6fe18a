from datetime import datetime
from uuid import UUID

from farpanel.api.schemas.accounts import ReauthenticationRequest
from farpanel.api.schemas.base import IdPath, ListSchema, ResponseSchema
from farpanel.domain.enums import Role


class MemberPath(IdPath):
    user_id: UUID


class UpdateMemberRequest(ReauthenticationRequest):
    role: Role
    """`owner` transfers the device, and makes the previous owner an operator."""


class MemberResponse(ResponseSchema):
    user_id: UUID
    display_name: str
    email: str
    role: Role
    added_at: datetime
    reachable_by_push: bool
    """Whether the member has a registered phone that allows notifications."""


class MemberListResponse(ListSchema[MemberResponse]):
    pass
