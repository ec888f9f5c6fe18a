"""Shelving pauses a rule for a limited time, such as a defrost cycle."""

from collections.abc import Sequence
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import select

from farpanel.domain.enums import AlarmClearReason
from farpanel.domain.history import HistoryEntryType
from farpanel.models import AlarmRule, Device, User
from farpanel.services.alarm_rules.editing import lock_rule
from farpanel.services.alarm_rules.effects import end_rule_alarms, evaluate_device, record_rule_entry
from farpanel.services.context import ServiceContext
from farpanel.services.device_locks import update_due_devices
from farpanel.services.errors import FieldErrorCode, InvalidFieldError
from farpanel.services.monitoring.persistence import monitor_devices


def shelve_rule(context: ServiceContext, user: User, rule_id: UUID, duration: timedelta) -> AlarmRule:
    device, rule = lock_rule(context, user, rule_id)
    if not rule.enabled:
        raise InvalidFieldError("durationMin", FieldErrorCode.INVALID, "a rule with enabled=false cannot be shelved")
    rule.shelved_until = context.get_now() + duration
    record_rule_entry(context, rule, HistoryEntryType.RULE_SHELVED, user)
    end_rule_alarms(context, rule, rule.channel_id, AlarmClearReason.RULE_SHELVED, user)
    evaluate_device(context, device)
    context.session.commit()
    return rule


def resume_rule(context: ServiceContext, user: User, rule_id: UUID) -> AlarmRule:
    device, rule = lock_rule(context, user, rule_id)
    if rule.shelved_until is not None:
        _end_shelving(context, rule, user)
        evaluate_device(context, device)
    context.session.commit()
    return rule


def resume_due_rules(context: ServiceContext) -> None:
    """A scheduler step. A report measured after `shelved_until` is evaluated even before this step runs."""
    statement = select(AlarmRule.device_id).where(AlarmRule.shelved_until <= context.get_now())
    update_due_devices(context, statement, partial(_resume_device_rules, context))


def _resume_device_rules(context: ServiceContext, devices: Sequence[Device]) -> None:
    statement = select(AlarmRule).where(
        AlarmRule.device_id.in_([device.id for device in devices]), AlarmRule.shelved_until <= context.get_now()
    )
    rules = context.session.scalars(statement).all()
    with monitor_devices(context, devices) as monitors:
        for monitor in monitors:
            monitor.expire_due_shelving()
        for rule in rules:
            _end_shelving(context, rule, None)


def _end_shelving(context: ServiceContext, rule: AlarmRule, user: User | None) -> None:
    rule.shelved_until = None
    record_rule_entry(context, rule, HistoryEntryType.RULE_RESUMED, user)
