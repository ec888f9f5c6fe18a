"""The push route of gorush. It captures what expo-notifications would display on each platform."""

from typing import Annotated, Literal

from flask import Blueprint, request
from flask.typing import ResponseReturnValue
from pydantic import BaseModel, Field, Json, JsonValue

from dev.simulator.routes.context import get_context

MAX_NOTIFICATIONS_PER_REQUEST = 100

blueprint = Blueprint("push_gateway", __name__)


class IosData(BaseModel):
    body: dict[str, JsonValue]


class IosNotification(BaseModel):
    platform: Literal[1]
    tokens: list[str]
    title: str
    message: str
    data: IosData


class AndroidData(BaseModel):
    title: str
    message: str
    body: Json[dict[str, JsonValue]]


class AndroidNotification(BaseModel):
    platform: Literal[2]
    tokens: list[str]
    data: AndroidData


Notification = Annotated[IosNotification | AndroidNotification, Field(discriminator="platform")]


class PushRequest(BaseModel):
    notifications: list[Notification] = Field(min_length=1, max_length=MAX_NOTIFICATIONS_PER_REQUEST)


@blueprint.post("/api/push")
def capture_pushes() -> ResponseReturnValue:
    notifications = PushRequest.model_validate(request.get_json()).notifications
    for notification in notifications:
        content = notification if isinstance(notification, IosNotification) else notification.data
        for token in notification.tokens:
            get_context().message_store.add_push(token, content.title, content.message, notification.data.body)
    token_count = sum(len(notification.tokens) for notification in notifications)
    return {"success": "ok", "counts": token_count, "logs": []}
