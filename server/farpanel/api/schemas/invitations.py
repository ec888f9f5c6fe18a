from datetime import datetime
from uuid import UUID

from farpanel.api.schemas.base import ListSchema, RequestSchema, ResponseSchema
from farpanel.api.schemas.fields import EmailAddress


class CreateInvitationRequest(RequestSchema):
    email: EmailAddress


class InvitationResponse(ResponseSchema):
    id: UUID
    device_id: UUID
    device_name: str
    email: str
    invited_by_name: str
    expires_at: datetime


class InvitationListResponse(ListSchema[InvitationResponse]):
    pass
