from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from sqlalchemy import Select, select, true
from sqlalchemy.orm import Session, aliased

from farpanel.models import Alarm, Channel, Device, Membership, User
from farpanel.services.pagination import Page, limit_to_page, load_page
from farpanel.services.permissions import Permission, get_permitted_device
from farpanel.services.user_names import load_user_names


@dataclass(frozen=True)
class AlarmDetails:
    alarm: Alarm
    device_name: str
    channel: Channel | None
    ack_by_name: str | None
    cleared_by_name: str | None


def list_alarms(
    session: Session, user: User, device_id: UUID | None, status: Literal["active", "past"] | None, cursor: str | None
) -> Page[AlarmDetails]:
    """With no `device_id`, leave out the test device, whose alarms are not the user's to handle."""
    statement = select(Alarm)
    if status is not None:
        is_active = Alarm.cleared_at.is_(None)
        statement = statement.where(is_active if status == "active" else ~is_active)
    if device_id is None:
        page = _load_page_across_devices(session, user, statement, cursor)
    else:
        get_permitted_device(session, user, device_id, Permission.VIEW)
        page = load_page(session, statement.filter_by(device_id=device_id), Alarm.started_at, Alarm.id, cursor)
    return Page(load_alarm_details(session, page.items), page.next_cursor)


def _load_page_across_devices(
    session: Session, user: User, statement: Select[Alarm], cursor: str | None
) -> Page[Alarm]:
    # Merging one page of each device takes the same time for any number of past alarms. A join would sort them all.
    device_alarms = statement.where(Alarm.device_id == Membership.device_id)
    alarm = aliased(Alarm, limit_to_page(device_alarms, Alarm.started_at, Alarm.id, cursor).lateral())
    candidates = select(alarm).join_from(Membership, alarm, true()).where(Membership.user_id == user.id)
    return load_page(session, candidates, alarm.started_at, alarm.id, cursor)


def load_alarm_details(session: Session, alarms: Sequence[Alarm]) -> list[AlarmDetails]:
    statement = (
        select(Alarm.id, Device.name, Channel)
        .join(Device, Device.id == Alarm.device_id)
        .outerjoin(Channel, Channel.id == Alarm.channel_id)
        .where(Alarm.id.in_([alarm.id for alarm in alarms]))
    )
    sources = {alarm_id: (device_name, channel) for alarm_id, device_name, channel in session.execute(statement)}
    user_names = load_user_names(session, (user_id for alarm in alarms for user_id in (alarm.ack_by, alarm.cleared_by)))
    return [
        AlarmDetails(alarm, *sources[alarm.id], user_names.get(alarm.ack_by), user_names.get(alarm.cleared_by))
        for alarm in alarms
        # A device can be deleted after its alarms were read.
        if alarm.id in sources
    ]
