"""Small 24-hour charts, with a number of queries that does not depend on the number of devices."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from farpanel.domain.alarms import RuleTerms, get_steady_rule_range
from farpanel.domain.enums import ChannelKind
from farpanel.domain.readings import RECORDED_KINDS, TimeRange, floor_time
from farpanel.domain.value_ranges import ValueRange, intersect_ranges
from farpanel.models import AlarmRule, Channel, User
from farpanel.services.channels.favorites import select_favorite_channels
from farpanel.services.context import ServiceContext
from farpanel.services.permissions import Permission, get_permitted_device, select_visible_device_ids
from farpanel.services.readings.statistics import IntervalStatistics, load_interval_statistics

BAR_COUNT = 24
BAR_INTERVAL = timedelta(hours=1)


@dataclass(slots=True)
class SparklineBar:
    minimum: float
    maximum: float
    exceeds_threshold: bool


@dataclass(frozen=True)
class Sparkline:
    device_id: UUID
    channel_id: UUID
    bars: list[SparklineBar | None]


def list_temperature_sparklines(context: ServiceContext, user: User) -> list[Sparkline]:
    statement = select(Channel).where(
        Channel.device_id.in_(select_visible_device_ids(user.id)), Channel.kind == ChannelKind.TEMP
    )
    return _load_sparklines(context, statement)


def list_device_sparklines(context: ServiceContext, user: User, device_id: UUID) -> list[Sparkline]:
    get_permitted_device(context.session, user, device_id, Permission.VIEW)
    return _load_sparklines(context, select(Channel).filter_by(device_id=device_id))


def list_favorite_sparklines(context: ServiceContext, user: User) -> list[Sparkline]:
    return _load_sparklines(context, select_favorite_channels(user))


def _load_sparklines(context: ServiceContext, statement: Select[Channel]) -> list[Sparkline]:
    session = context.session
    channels = session.scalars(
        statement.where(Channel.kind.in_(RECORDED_KINDS)).order_by(Channel.device_id, Channel.kind, Channel.index)
    ).all()
    # The last bar is the current, incomplete hour.
    end_time = floor_time(context.get_now(), BAR_INTERVAL) + BAR_INTERVAL
    start_time = end_time - BAR_COUNT * BAR_INTERVAL
    statistics = load_interval_statistics(session, channels, TimeRange(start_time, end_time), BAR_INTERVAL)
    normal_ranges = _load_normal_ranges(session, [channel.id for channel in channels])
    return [
        _build_sparkline(channel, start_time, statistics[channel.id], normal_ranges[channel.id]) for channel in channels
    ]


def _load_normal_ranges(session: Session, channel_ids: list[UUID]) -> dict[UUID, ValueRange]:
    """Return, for each channel, the values that breach none of its enabled rules."""
    statement = select(AlarmRule.channel_id, AlarmRule.condition, AlarmRule.threshold).where(
        AlarmRule.channel_id.in_(channel_ids), AlarmRule.enabled
    )
    normal_ranges: dict[UUID, ValueRange] = defaultdict(ValueRange)
    for rule in session.execute(statement):
        rule_range = get_steady_rule_range(RuleTerms(rule.condition, rule.threshold), breach=None)
        normal_ranges[rule.channel_id] = intersect_ranges([normal_ranges[rule.channel_id], rule_range])
    return normal_ranges


def _build_sparkline(
    channel: Channel, start_time: datetime, items: list[IntervalStatistics], normal_range: ValueRange
) -> Sparkline:
    bars: list[SparklineBar | None] = [None] * BAR_COUNT
    current_unit = channel.unit
    for item in items:
        # Values in an earlier unit are not comparable with the other bars or with the thresholds.
        if item.unit == current_unit:
            exceeds_threshold = item.minimum < normal_range.lower or item.maximum > normal_range.upper
            bar_index = (item.started_at - start_time) // BAR_INTERVAL
            bars[bar_index] = SparklineBar(item.minimum, item.maximum, exceeds_threshold)
    return Sparkline(channel.device_id, channel.id, bars)
