from flask import Response

from farpanel.api.authentication import get_current_user
from farpanel.api.blueprint import create_blueprint
from farpanel.api.context import get_context
from farpanel.api.schemas.base import IdPath
from farpanel.api.schemas.readings import ReadingListResponse, ReadingQuery, SparklineListResponse
from farpanel.domain.readings import TimeRange
from farpanel.services.readings import sparklines, trends

blueprint = create_blueprint("readings")


@blueprint.get("/channels/<uuid:id>/readings", responses={200: ReadingListResponse})
def list_readings(path: IdPath, query: ReadingQuery) -> Response:
    time_range = TimeRange(query.start_time, query.end_time)
    trend = trends.get_trend(get_context().session, get_current_user(), path.id, time_range, query.interval_sec)
    return ReadingListResponse.model_validate(trend).to_response()


@blueprint.get("/sparklines", responses={200: SparklineListResponse})
def list_temperature_sparklines() -> Response:
    return _create_sparkline_response(sparklines.list_temperature_sparklines(get_context(), get_current_user()))


@blueprint.get("/devices/<uuid:id>/sparklines", responses={200: SparklineListResponse})
def list_device_sparklines(path: IdPath) -> Response:
    return _create_sparkline_response(sparklines.list_device_sparklines(get_context(), get_current_user(), path.id))


@blueprint.get("/me/favorites/sparklines", responses={200: SparklineListResponse})
def list_favorite_sparklines() -> Response:
    return _create_sparkline_response(sparklines.list_favorite_sparklines(get_context(), get_current_user()))


def _create_sparkline_response(items: list[sparklines.Sparkline]) -> Response:
    return SparklineListResponse.model_validate({"items": items}).to_response()
