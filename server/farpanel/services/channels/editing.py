from collections.abc import Mapping
from uuid import UUID

from pydantic.alias_generators import to_camel

from farpanel.domain.channel_settings import alters_rule_meaning, is_field_editable
from farpanel.domain.history import HistoryDetails, HistoryEntryType
from farpanel.models import Channel, User
from farpanel.services.alarm_rules.channel_changes import apply_channel_change
from farpanel.services.channels.changes import ChannelDetails, commit_channel, record_channel_change
from farpanel.services.channels.rule_guard import authorize_rule_change
from farpanel.services.context import ServiceContext
from farpanel.services.errors import FieldErrorCode, InvalidFieldError
from farpanel.services.permissions import Permission, get_permitted_resource

_TEXT_FIELDS_IN_HISTORY = frozenset({"name", "on_text", "off_text"})


def update_channel(
    context: ServiceContext, user: User, channel_id: UUID, fields: Mapping[str, object], *, confirm_rule_change: bool
) -> ChannelDetails:
    """`fields` maps attribute names of `Channel` to values. A value that equals the stored one is not a change."""
    session = context.session
    device, channel = get_permitted_resource(session, user, Channel, channel_id, Permission.EDIT_CHANNELS, lock=True)
    _validate_fields(channel, fields)
    changes = {name: value for name, value in fields.items() if value != getattr(channel, name)}
    affects_rules = alters_rule_meaning(channel.kind, changes)
    if affects_rules:
        authorize_rule_change(session, user, device, channel, confirmed=confirm_rule_change)
    if changes:
        details = _describe_text_changes(channel, changes)
        record_channel_change(context, user, device, channel, HistoryEntryType.CHANNEL_EDITED, details)
    for name, value in changes.items():
        setattr(channel, name, value)
    if affects_rules:
        apply_channel_change(context, device, channel, user)
    return commit_channel(context, channel)


def _validate_fields(channel: Channel, fields: Mapping[str, object]) -> None:
    for name in fields:
        if not is_field_editable(channel.kind, name):
            message = f"{to_camel(name)} does not apply to a channel of kind {channel.kind}"
            raise InvalidFieldError(to_camel(name), FieldErrorCode.INVALID, message)
    if fields.get("scale_min", channel.scale_min) == fields.get("scale_max", channel.scale_max):
        field_name = "scaleMax" if "scale_max" in fields else "scaleMin"
        raise InvalidFieldError(field_name, FieldErrorCode.INVALID, "scaleMin and scaleMax must differ")


def _describe_text_changes(channel: Channel, changes: Mapping[str, object]) -> HistoryDetails:
    changed_names = _TEXT_FIELDS_IN_HISTORY.intersection(changes)
    old_texts = {f"old_{name}": getattr(channel, name) for name in changed_names}
    new_texts = {f"new_{name}": changes[name] for name in changed_names}
    return HistoryDetails.model_validate(old_texts | new_texts)
