"""Alarm rules, outages and their alarms, with their History entries."""

from datetime import timedelta
from functools import partial
from uuid import uuid4

from dev.server.seed.accounts import OPERATOR, OWNER
from dev.server.seed.definitions import AlarmDefinition, OutageDefinition
from dev.server.seed.devices import SETUP_DURATION
from dev.server.seed.excursions import get_trigger_value
from dev.server.seed.site_context import SiteContext
from farpanel.domain.alarms import OFFLINE_ALARM_DELAY
from farpanel.domain.enums import AlarmClearReason, AlarmKind
from farpanel.domain.history import HistoryDetails, HistoryEntryType
from farpanel.models import Alarm, AlarmRule
from farpanel.services.alarms.history_entries import record_alarm_change
from farpanel.services.context import ServiceContext
from farpanel.services.monitoring.alarm_recorder import create_built_in_alarm, create_rule_alarm

ACKNOWLEDGE_DELAY = timedelta(minutes=2)


def seed_rules(site: SiteContext) -> None:
    for index, definition in enumerate(site.definition.rules):
        channel = site.channels[definition.channel]
        rule = AlarmRule(
            id=uuid4(),
            device_id=site.device.id,
            channel_id=channel.id,
            condition=definition.condition,
            threshold=definition.threshold,
            hold_sec=definition.hold_sec,
            repeat_min=definition.repeat_min,
            enabled=definition.enabled,
            created_at=site.device.created_at + SETUP_DURATION + timedelta(minutes=index),
        )
        site.context.session.add(rule)
        site.context.session.flush()
        if not site.device.is_shared:
            details = HistoryDetails(condition=rule.condition, threshold=rule.threshold, unit=channel.unit)
            site.record_event(HistoryEntryType.RULE_ADDED, rule.created_at, OWNER, channel.id, details)
        for alarm_definition in definition.alarms:
            _add_rule_alarm(site, rule, channel.unit, alarm_definition)


def seed_outages(site: SiteContext) -> None:
    site.device.online = True
    site.device.last_seen = site.now
    for outage in site.definition.outages:
        started_at = site.now - outage.age
        site.record_event(HistoryEntryType.DEVICE_OFFLINE, started_at)
        if outage.duration is None:
            site.device.online = False
            site.device.last_seen = site.device.outage_started_at = started_at
        else:
            details = HistoryDetails(duration_sec=outage.duration.seconds)
            site.record_event(HistoryEntryType.DEVICE_ONLINE, started_at + outage.duration, details=details)
        if (outage.duration or outage.age) > OFFLINE_ALARM_DELAY:
            _add_offline_alarm(site, outage)


def _add_rule_alarm(site: SiteContext, rule: AlarmRule, unit: str, definition: AlarmDefinition) -> None:
    alarm = create_rule_alarm(rule, unit, site.now - definition.age)
    alarm.peak_value = definition.peak_value
    if rule.threshold is not None and definition.peak_value is not None:
        alarm.trigger_value = get_trigger_value(rule.threshold, definition.peak_value)
    _add_alarm(site.context, alarm, definition)


def _add_offline_alarm(site: SiteContext, outage: OutageDefinition) -> None:
    age = outage.age - OFFLINE_ALARM_DELAY
    duration = outage.duration - OFFLINE_ALARM_DELAY if outage.duration else None
    alarm = create_built_in_alarm(AlarmKind.DEVICE_OFFLINE, site.device.id, None, site.now - age, OFFLINE_ALARM_DELAY)
    _add_alarm(site.context, alarm, AlarmDefinition(age, duration, acknowledged_by=OPERATOR, note=outage.note))


def _add_alarm(context: ServiceContext, alarm: Alarm, definition: AlarmDefinition) -> None:
    record_change = partial(record_alarm_change, context, alarm)
    record_change(HistoryEntryType.ALARM_RAISED, HistoryDetails(value=alarm.trigger_value), created_at=alarm.started_at)
    if account := definition.acknowledged_by:
        alarm.ack_at = alarm.started_at + ACKNOWLEDGE_DELAY
        alarm.ack_by = account.id
        alarm.note = definition.note
        details = HistoryDetails(note=alarm.note)
        record_change(HistoryEntryType.ALARM_ACKNOWLEDGED, details, user_id=account.id, created_at=alarm.ack_at)
    if duration := definition.duration:
        alarm.cleared_at = alarm.started_at + duration
        alarm.clear_reason = AlarmClearReason.NORMAL
        details = HistoryDetails(value=alarm.peak_value, clear_reason=alarm.clear_reason, duration_sec=duration.seconds)
        record_change(HistoryEntryType.ALARM_CLEARED, details, created_at=alarm.cleared_at)
    if not account and not duration:
        alarm.next_repeat_at = alarm.started_at + timedelta(minutes=alarm.repeat_min)
    context.session.add(alarm)
