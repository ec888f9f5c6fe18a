from typing import Literal

from farpanel.api.schemas.base import ResponseSchema


class HealthResponse(ResponseSchema):
    status: Literal["ok"]
