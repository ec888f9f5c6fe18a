from flask import Response

from farpanel.api.blueprint import create_blueprint
from farpanel.api.schemas.base import IdPath
from farpanel.api.schemas.members import MemberListResponse, MemberPath, MemberResponse, UpdateMemberRequest

blueprint = create_blueprint("members")


@blueprint.get("/devices/<uuid:id>/members", responses={200: MemberListResponse})
def list_members(path: IdPath) -> Response:
    raise NotImplementedError


@blueprint.patch("/devices/<uuid:id>/members/<uuid:userId>", responses={200: MemberResponse})
def update_member(path: MemberPath, body: UpdateMemberRequest) -> Response:
    raise NotImplementedError


@blueprint.delete("/devices/<uuid:id>/members/<uuid:userId>", responses={204: None})
def remove_member(path: MemberPath) -> Response:
    raise NotImplementedError
