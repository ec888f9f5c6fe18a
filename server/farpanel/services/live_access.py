from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from farpanel.models import AuthToken, Device, Membership


def load_visible_device_ids(session: Session, token_ids: Collection[UUID]) -> dict[UUID, set[UUID]]:
    """Return the device ids by bearer token id. A revoked token has no entry."""
    shared_device_ids = session.scalars(select(Device.id).where(Device.is_shared)).all()
    statement = (
        select(AuthToken.id, Membership.device_id)
        .outerjoin(Membership, Membership.user_id == AuthToken.user_id)
        .where(AuthToken.id.in_(token_ids))
    )
    device_ids_by_token_id: dict[UUID, set[UUID]] = {}
    for token_id, device_id in session.execute(statement):
        device_ids = device_ids_by_token_id.setdefault(token_id, set(shared_device_ids))
        if device_id is not None:
            device_ids.add(device_id)
    return device_ids_by_token_id
