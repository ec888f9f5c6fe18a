from uuid import UUID

from farpanel.api.schemas.base import ListSchema, ResponseSchema


class FavoriteChannelResponse(ResponseSchema):
    device_id: UUID
    channel_id: UUID


class FavoriteChannelListResponse(ListSchema[FavoriteChannelResponse]):
    """In the order in which the channels were starred."""
