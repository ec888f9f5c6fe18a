"""Alarm rules, outages and their alarms, with their History entries."""

from datetime import timedelta
from uuid import uuid4

from dev.server.seed.accounts import OPERATOR, OWNER
from dev.server.seed.definitions import AlarmDefinition, OutageDefinition
from dev.server.seed.devices import SETUP_DURATION
from dev.server.seed.excursions import get_trigger_value
from dev.server.seed.site_context import SiteContext
from farpanel.domain.alarms import BUILT_IN_REPEAT_MINUTES, OFFLINE_ALARM_DELAY
from farpanel.domain.enums import AlarmClearReason, AlarmKind
from farpanel.domain.history import HistoryDetails, HistoryEntryType
from farpanel.models import Alarm, AlarmRule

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
            _add_alarm(site, _create_rule_alarm(rule, channel.unit, alarm_definition), alarm_definition)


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


def _create_rule_alarm(rule: AlarmRule, unit: str, definition: AlarmDefinition) -> Alarm:
    alarm = Alarm(
        kind=AlarmKind.RULE,
        channel_id=rule.channel_id,
        rule_id=rule.id,
        condition=rule.condition,
        threshold=rule.threshold,
        unit=unit,
        hold_sec=rule.hold_sec,
        repeat_min=rule.repeat_min,
        peak_value=definition.peak_value,
    )
    if rule.threshold is not None and definition.peak_value is not None:
        alarm.trigger_value = get_trigger_value(rule.threshold, definition.peak_value)
    return alarm


def _add_offline_alarm(site: SiteContext, outage: OutageDefinition) -> None:
    alarm = Alarm(
        kind=AlarmKind.DEVICE_OFFLINE, hold_sec=OFFLINE_ALARM_DELAY.seconds, repeat_min=BUILT_IN_REPEAT_MINUTES
    )
    duration = outage.duration - OFFLINE_ALARM_DELAY if outage.duration else None
    definition = AlarmDefinition(outage.age - OFFLINE_ALARM_DELAY, duration, acknowledged_by=OPERATOR, note=outage.note)
    _add_alarm(site, alarm, definition)


def _add_alarm(site: SiteContext, alarm: Alarm, definition: AlarmDefinition) -> None:
    alarm.device_id = site.device.id
    alarm.started_at = site.now - definition.age
    details = _create_details(alarm, value=alarm.trigger_value)
    site.record_event(HistoryEntryType.ALARM_RAISED, alarm.started_at, None, alarm.channel_id, details)
    if account := definition.acknowledged_by:
        alarm.ack_at = alarm.started_at + ACKNOWLEDGE_DELAY
        alarm.ack_by = account.id
        alarm.note = definition.note
        details = _create_details(alarm, note=alarm.note)
        site.record_event(HistoryEntryType.ALARM_ACKNOWLEDGED, alarm.ack_at, account, alarm.channel_id, details)
    if duration := definition.duration:
        alarm.cleared_at = alarm.started_at + duration
        alarm.clear_reason = AlarmClearReason.NORMAL
        details = _create_details(
            alarm, value=alarm.peak_value, clear_reason=alarm.clear_reason, duration_sec=duration.seconds
        )
        site.record_event(HistoryEntryType.ALARM_CLEARED, alarm.cleared_at, None, alarm.channel_id, details)
    if not account and not duration:
        alarm.next_repeat_at = alarm.started_at + timedelta(minutes=alarm.repeat_min)
    site.context.session.add(alarm)


def _create_details(alarm: Alarm, **fields: object) -> HistoryDetails:
    terms = {"alarm_kind": alarm.kind, "condition": alarm.condition, "threshold": alarm.threshold, "unit": alarm.unit}
    return HistoryDetails.model_validate(terms | fields)
