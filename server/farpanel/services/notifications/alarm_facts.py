from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import case, select
from sqlalchemy.orm import Session

from farpanel.domain.alarm_text import AlarmFacts
from farpanel.domain.enums import AlarmCondition
from farpanel.models import Alarm, Channel, Device

_ALARM_FACTS = (
    select(
        Alarm.id,
        Alarm.kind,
        Device.name.label("device_name"),
        Device.online.label("device_online"),
        Channel.name.label("channel_name"),
        case((Alarm.condition == AlarmCondition.ON, Channel.on_text), else_=Channel.off_text).label("state_text"),
        Alarm.condition,
        Alarm.threshold,
        Alarm.trigger_value.label("value"),
        Alarm.unit,
        Alarm.started_at,
        Alarm.cleared_at,
    )
    .join(Device, Device.id == Alarm.device_id)
    .outerjoin(Channel, Channel.id == Alarm.channel_id)
)


def load_alarm_facts(session: Session, alarms: Sequence[Alarm]) -> dict[UUID, AlarmFacts]:
    """Return the facts by alarm id, each with the value that raised the alarm."""
    facts_by_alarm_id = {}
    for row in session.execute(_ALARM_FACTS.where(Alarm.id.in_([alarm.id for alarm in alarms]))):
        fields = row._asdict()
        alarm_id = fields.pop("id")
        facts_by_alarm_id[alarm_id] = AlarmFacts(**fields)
    return facts_by_alarm_id
