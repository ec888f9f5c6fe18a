from flask import Response

from farpanel.api.blueprint import create_blueprint
from farpanel.api.schemas.base import IdPath
from farpanel.api.schemas.readings import ReadingListResponse, ReadingQuery, SparklineListResponse

blueprint = create_blueprint("readings")


@blueprint.get("/channels/<uuid:id>/readings", responses={200: ReadingListResponse})
def list_readings(path: IdPath, query: ReadingQuery) -> Response:
    raise NotImplementedError


@blueprint.get("/sparklines", responses={200: SparklineListResponse})
def list_temperature_sparklines() -> Response:
    raise NotImplementedError


@blueprint.get("/devices/<uuid:id>/sparklines", responses={200: SparklineListResponse})
def list_device_sparklines(path: IdPath) -> Response:
    raise NotImplementedError


@blueprint.get("/me/favorites/sparklines", responses={200: SparklineListResponse})
def list_favorite_sparklines() -> Response:
    raise NotImplementedError
