from collections.abc import Sequence
from dataclasses import asdict, dataclass, fields, replace
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from farpanel.domain.alarms import MAX_RULES_PER_DEVICE, THRESHOLD_CONDITIONS, is_condition_applicable
from farpanel.domain.enums import AlarmClearReason, AlarmCondition
from farpanel.domain.history import HistoryEntryType
from farpanel.domain.timers import EventTime, start_timer
from farpanel.models import AlarmRule, Channel, Device, User
from farpanel.services.alarm_rules.effects import end_rule_alarms, evaluate_device, record_rule_entry, remove_rule
from farpanel.services.context import ServiceContext
from farpanel.services.errors import ErrorCode, FieldErrorCode, InvalidFieldError, ServiceError
from farpanel.services.permissions import Permission, get_permitted_device, get_permitted_resource

_ALARM_DEFINING_FIELDS = {"channel_id", "condition", "threshold"}


@dataclass(frozen=True)
class RuleSettings:
    channel_id: UUID
    condition: AlarmCondition
    threshold: float | None
    deadband: float
    hold_sec: int
    repeat_min: int
    enabled: bool


def list_rules(context: ServiceContext, user: User, device_id: UUID) -> Sequence[AlarmRule]:
    get_permitted_device(context.session, user, device_id, Permission.VIEW)
    statement = select(AlarmRule).filter_by(device_id=device_id).order_by(AlarmRule.created_at, AlarmRule.id)
    return context.session.scalars(statement).all()


def create_rule(context: ServiceContext, user: User, device_id: UUID, settings: RuleSettings) -> AlarmRule:
    session = context.session
    device = get_permitted_device(session, user, device_id, Permission.MANAGE, lock=True)
    settings = _validate_settings(context, device, settings)
    rule_count = session.scalars(select(func.count()).where(AlarmRule.device_id == device_id)).one()
    if rule_count >= MAX_RULES_PER_DEVICE:
        raise ServiceError(ErrorCode.RULE_LIMIT_REACHED, f"a device has at most {MAX_RULES_PER_DEVICE} alarm rules")
    rule = AlarmRule(device_id=device_id, created_at=context.get_now(), **asdict(settings))
    session.add(rule)
    record_rule_entry(context, rule, HistoryEntryType.RULE_ADDED, user)
    evaluate_device(context, device)
    session.commit()
    return rule


def update_rule(context: ServiceContext, user: User, rule_id: UUID, changes: dict[str, Any]) -> AlarmRule:
    """`changes` holds new values for fields of `RuleSettings`."""
    device, rule = lock_rule(context, user, rule_id)
    old_settings = RuleSettings(**{field.name: getattr(rule, field.name) for field in fields(RuleSettings)})
    settings = _validate_settings(context, device, replace(old_settings, **changes))
    changed_fields = {name for name, value in asdict(settings).items() if value != getattr(rule, name)}
    if changed_fields:
        for name in changed_fields:
            setattr(rule, name, getattr(settings, name))
        _record_changes(context, rule, changed_fields, user)
        _reset_rule_state(context, rule, old_settings.channel_id, changed_fields, user)
        evaluate_device(context, device)
    context.session.commit()
    return rule


def delete_rule(context: ServiceContext, user: User, rule_id: UUID) -> None:
    device, rule = lock_rule(context, user, rule_id)
    remove_rule(context, rule, user)
    evaluate_device(context, device)
    context.session.commit()


def lock_rule(context: ServiceContext, user: User, rule_id: UUID) -> tuple[Device, AlarmRule]:
    return get_permitted_resource(context.session, user, AlarmRule, rule_id, Permission.MANAGE, lock=True)


def _validate_settings(context: ServiceContext, device: Device, settings: RuleSettings) -> RuleSettings:
    """Return `settings` without the values that its condition does not use."""
    channel = context.session.get(Channel, settings.channel_id)
    if channel is None or channel.device_id != device.id or channel.deleted_at is not None:
        raise InvalidFieldError("channelId", FieldErrorCode.INVALID, "channelId is not a channel of this device")
    if not is_condition_applicable(settings.condition, channel.kind):
        message = f"condition {settings.condition} does not apply to a channel of kind {channel.kind}"
        raise InvalidFieldError("condition", FieldErrorCode.INVALID, message)
    if settings.condition not in THRESHOLD_CONDITIONS:
        return replace(settings, threshold=None, deadband=0)
    if settings.threshold is None:
        message = f"threshold is required for condition {settings.condition}"
        raise InvalidFieldError("threshold", FieldErrorCode.REQUIRED, message)
    return settings


def _record_changes(context: ServiceContext, rule: AlarmRule, changed_fields: set[str], user: User) -> None:
    if changed_fields != {"enabled"}:
        record_rule_entry(context, rule, HistoryEntryType.RULE_EDITED, user)
    if "enabled" in changed_fields:
        entry_type = HistoryEntryType.RULE_ENABLED if rule.enabled else HistoryEntryType.RULE_DISABLED
        record_rule_entry(context, rule, entry_type, user)


def _reset_rule_state(
    context: ServiceContext, rule: AlarmRule, old_channel_id: UUID, changed_fields: set[str], user: User
) -> None:
    if not rule.enabled:
        # A re-enabled rule is evaluated immediately, not at an earlier `shelved_until`.
        rule.shelved_until = None
        end_rule_alarms(context, rule, old_channel_id, AlarmClearReason.RULE_DISABLED, user)
    elif changed_fields & _ALARM_DEFINING_FIELDS:
        end_rule_alarms(context, rule, old_channel_id, AlarmClearReason.RULE_CHANGED, user)
    elif rule.hold_peak_value is not None:
        # Clearing the hold instead would lose the breach while the channel is unreadable.
        now = context.get_now()
        rule.set_hold(start_timer(EventTime(now, now), timedelta(seconds=rule.hold_sec)), rule.hold_peak_value)
