"""Reads History. Names and command results are joined at read time, so that entries show their current values."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import Session

from farpanel.domain.history import HistoryDetails, HistoryEntryType
from farpanel.models import Channel, Command, Device, HistoryEntry, User
from farpanel.services.errors import NotFoundError
from farpanel.services.pagination import Page, load_page
from farpanel.services.permissions import Permission, get_permitted_device
from farpanel.services.time_ranges import validate_time_range
from farpanel.services.user_names import GUEST_NAME, load_user_names

_CHANNELS_STATEMENT = select(Channel).where(Channel.id.in_(bindparam("channel_ids")))


@dataclass(frozen=True)
class HistoryFilter:
    channel_id: UUID | None
    start_time: datetime | None
    end_time: datetime | None


class ResolvedHistoryEntry(NamedTuple):
    id: int
    created_at: datetime
    type: HistoryEntryType
    is_anonymous: bool
    user_id: UUID | None
    user_name: str | None
    target_user_name: str | None
    channel: Channel | None
    command: Command | None
    details: HistoryDetails


def list_history_entries(
    session: Session, user: User, device_id: UUID, history_filter: HistoryFilter, cursor: str | None
) -> Page[ResolvedHistoryEntry]:
    device = get_permitted_device(session, user, device_id, Permission.VIEW)
    start_time, end_time = history_filter.start_time, history_filter.end_time
    if start_time is not None and end_time is not None:
        validate_time_range(start_time, end_time)
    statement = _select_entries(session, device, history_filter.channel_id)
    if start_time is not None:
        statement = statement.where(HistoryEntry.created_at >= start_time)
    if end_time is not None:
        statement = statement.where(HistoryEntry.created_at < end_time)
    page = load_page(session, statement, HistoryEntry.created_at, HistoryEntry.id, cursor)
    return Page(resolve_history_entries(session, device, page.items), page.next_cursor)


def resolve_history_entries(
    session: Session, device: Device, entries: Sequence[HistoryEntry]
) -> list[ResolvedHistoryEntry]:
    """Join the entries of `device` to their users and channels, with at most two queries."""
    user_names = _load_entry_user_names(session, device, entries)
    channels = load_channels_by_id(session, (entry.channel_id for entry in entries))
    return [
        ResolvedHistoryEntry(
            id=entry.id,
            created_at=entry.created_at,
            type=entry.type,
            is_anonymous=device.is_shared,
            user_id=None if device.is_shared else entry.user_id,
            user_name=user_names.get(entry.user_id),
            target_user_name=user_names.get(entry.target_user_id),
            channel=channels.get(entry.channel_id),
            command=entry.command,
            details=HistoryDetails.model_validate(entry.details),
        )
        for entry in entries
    ]


def load_channels_by_id(session: Session, channel_ids: Iterable[UUID | None]) -> dict[UUID | None, Channel]:
    channels = session.scalars(_CHANNELS_STATEMENT, {"channel_ids": list(set(channel_ids) - {None})})
    return {channel.id: channel for channel in channels}


def _load_entry_user_names(session: Session, device: Device, entries: Sequence[HistoryEntry]) -> dict[UUID | None, str]:
    user_ids = {entry.user_id for entry in entries} | {entry.target_user_id for entry in entries}
    if device.is_shared:
        return dict.fromkeys(user_ids - {None}, GUEST_NAME)
    return load_user_names(session, user_ids)


def _select_entries(session: Session, device: Device, channel_id: UUID | None) -> Select[HistoryEntry]:
    if channel_id is None:
        return select(HistoryEntry).filter_by(device_id=device.id)
    if session.scalar(select(Channel.device_id).filter_by(id=channel_id)) != device.id:
        raise NotFoundError("channel", channel_id)
    # With a condition on the device as well, the planner can scan the device's whole index for a rarely used channel.
    return select(HistoryEntry).filter_by(channel_id=channel_id)
