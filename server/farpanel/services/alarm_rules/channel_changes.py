"""Follows a change to a channel. The caller holds the device's lock and commits."""

from collections.abc import Sequence

from sqlalchemy import select

from farpanel.domain.enums import AlarmClearReason
from farpanel.models import AlarmRule, Channel, Device, User
from farpanel.services.alarm_rules.effects import end_rule_alarms, evaluate_device, remove_rule
from farpanel.services.context import ServiceContext


def apply_channel_change(context: ServiceContext, device: Device, channel: Channel, user: User) -> None:
    """Call after the scale, CT link or CT threshold of `channel` changed, or after it was added as an IR entry."""
    for rule in _list_channel_rules(context, channel):
        end_rule_alarms(context, rule, channel.id, AlarmClearReason.RULE_CHANGED, user)
    evaluate_device(context, device)


def delete_channel_rules(context: ServiceContext, device: Device, channel: Channel, user: User) -> None:
    for rule in _list_channel_rules(context, channel):
        remove_rule(context, rule, user)
    evaluate_device(context, device)


def _list_channel_rules(context: ServiceContext, channel: Channel) -> Sequence[AlarmRule]:
    return context.session.scalars(select(AlarmRule).filter_by(channel_id=channel.id)).all()
