from flask import Response

from farpanel.api.authentication import get_current_user
from farpanel.api.blueprint import create_blueprint
from farpanel.api.context import get_context
from farpanel.api.schemas.base import IdPath, create_empty_response
from farpanel.api.schemas.favorites import FavoriteChannelListResponse, FavoriteChannelResponse
from farpanel.services.channels import favorites

blueprint = create_blueprint("favorites")


@blueprint.get("/me/favorites", responses={200: FavoriteChannelListResponse})
def list_favorite_channels() -> Response:
    channels = favorites.list_favorite_channels(get_context().session, get_current_user())
    items = [FavoriteChannelResponse(device_id=channel.device_id, channel_id=channel.id) for channel in channels]
    return FavoriteChannelListResponse(items=items).to_response()


@blueprint.put("/me/favorites/<uuid:id>", responses={204: None})
def star_channel(path: IdPath) -> Response:
    favorites.star_channel(get_context(), get_current_user(), path.id)
    return create_empty_response()


@blueprint.delete("/me/favorites/<uuid:id>", responses={204: None})
def unstar_channel(path: IdPath) -> Response:
    favorites.unstar_channel(get_context(), get_current_user(), path.id)
    return create_empty_response()
