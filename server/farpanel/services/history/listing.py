"""Reads History. Names and command results are joined at read time, so that entries show their current values."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Any, NamedTuple, TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, any_, bindparam, select
from sqlalchemy.orm import Session

from farpanel.domain.history import HistoryDetails, HistoryEntryType
from farpanel.models import Channel, Command, Device, HistoryEntry, User
from farpanel.services.errors import NotFoundError
from farpanel.services.pagination import Page, load_page
from farpanel.services.permissions import Permission, get_permitted_device
from farpanel.services.time_ranges import validate_time_range
from farpanel.services.user_names import GUEST_NAME, load_user_names

ReferencedRow = TypeVar("ReferencedRow", Channel, Command)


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
    """Join the entries of `device` to their users, channels and commands, with at most three queries."""
    user_names = _load_entry_user_names(session, device, entries)
    channels = load_rows_by_id(session, Channel, (entry.channel_id for entry in entries))
    commands = load_rows_by_id(session, Command, (entry.command_id for entry in entries))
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
            command=commands.get(entry.command_id),
            details=HistoryDetails.model_validate(entry.details),
        )
        for entry in entries
    ]


def load_rows_by_id(
    session: Session, model: type[ReferencedRow], row_ids: Iterable[UUID | None]
) -> dict[UUID | None, ReferencedRow]:
    known_ids = {row_id for row_id in row_ids if row_id is not None}
    if not known_ids:
        return {}
    return {row.id: row for row in session.scalars(_select_rows_by_id(model), {"ids": list(known_ids)})}


@cache
def _select_rows_by_id(model: type[ReferencedRow]) -> Select[Any]:
    # Unlike IN, an array gives one statement text for any number of ids, which the driver parses once.
    return select(model).where(model.id == any_(bindparam("ids", type_=ARRAY(Uuid))))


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
