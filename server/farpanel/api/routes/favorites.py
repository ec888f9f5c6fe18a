from flask import Response

from farpanel.api.blueprint import create_blueprint
from farpanel.api.schemas.base import IdPath
from farpanel.api.schemas.favorites import FavoriteChannelListResponse

blueprint = create_blueprint("favorites")


@blueprint.get("/me/favorites", responses={200: FavoriteChannelListResponse})
def list_favorite_channels() -> Response:
    raise NotImplementedError


@blueprint.put("/me/favorites/<uuid:id>", responses={204: None})
def star_channel(path: IdPath) -> Response:
    raise NotImplementedError


@blueprint.delete("/me/favorites/<uuid:id>", responses={204: None})
def unstar_channel(path: IdPath) -> Response:
    raise NotImplementedError
