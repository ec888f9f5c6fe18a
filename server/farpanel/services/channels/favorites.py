from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from farpanel.models import Channel, FavoriteChannel, User
from farpanel.services.context import ServiceContext
from farpanel.services.live_events import LiveTopic, publish_live_event
from farpanel.services.permissions import Permission, get_permitted_resource, require_account, select_visible_device_ids


def list_favorite_channels(session: Session, user: User) -> list[Channel]:
    """Return the channels in the order in which they were starred."""
    return list(session.scalars(select_favorite_channels(user).order_by(FavoriteChannel.created_at, Channel.id)))


def select_favorite_channels(user: User) -> Select[Channel]:
    """Select the starred channels that `user` can still see, or refuse a guest."""
    require_account(user)
    return (
        select(Channel)
        .join(FavoriteChannel)
        .where(FavoriteChannel.user_id == user.id, Channel.device_id.in_(select_visible_device_ids(user.id)))
    )


def star_channel(context: ServiceContext, user: User, channel_id: UUID) -> None:
    _lock_visible_channel(context.session, user, channel_id)
    statement = insert(FavoriteChannel).values(user_id=user.id, channel_id=channel_id, created_at=context.get_now())
    context.session.execute(statement.on_conflict_do_nothing())
    publish_live_event(context.session, LiveTopic.FAVORITES, user.id)
    context.session.commit()


def unstar_channel(context: ServiceContext, user: User, channel_id: UUID) -> None:
    _lock_visible_channel(context.session, user, channel_id)
    context.session.execute(delete(FavoriteChannel).filter_by(user_id=user.id, channel_id=channel_id))
    publish_live_event(context.session, LiveTopic.FAVORITES, user.id)
    context.session.commit()


def delete_channel_favorites(session: Session, channel: Channel) -> None:
    """Unstar `channel` for every user. The caller holds the lock of its device, and commits."""
    statement = delete(FavoriteChannel).filter_by(channel_id=channel.id).returning(FavoriteChannel.user_id)
    publish_live_event(session, LiveTopic.FAVORITES, *session.scalars(statement))


def _lock_visible_channel(session: Session, user: User, channel_id: UUID) -> None:
    require_account(user)
    get_permitted_resource(session, user, Channel, channel_id, Permission.VIEW, lock=True)
