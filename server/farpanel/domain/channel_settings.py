"""Which settings each kind of channel has, and which of them alarm rules depend on."""

from collections.abc import Iterable

from farpanel.domain.enums import ChannelKind

MAX_IR_ENTRIES_PER_DEVICE = 10

_EDITABLE_FIELDS_BY_KIND = {
    ChannelKind.RELAY: {"name", "on_text", "off_text", "linked_ct_index", "confirm_before_switching"},
    ChannelKind.DAC: {"name"},
    ChannelKind.IR: {"name", "on_text", "off_text", "linked_ct_index", "ct_threshold"},
    ChannelKind.VOLT_IN: {"name", "on_text", "off_text"},
    ChannelKind.ADC: {"name", "unit", "scale_min", "scale_max"},
    ChannelKind.CT: {"name"},
    ChannelKind.TEMP: {"name"},
    ChannelKind.HUM: {"name"},
}

# The CT link of a relay is only displayed: its rules follow the contact.
_VALUE_DEFINING_FIELDS_BY_KIND = {
    ChannelKind.IR: {"linked_ct_index", "ct_threshold"},
    ChannelKind.ADC: {"scale_min", "scale_max"},
}


def is_field_editable(kind: ChannelKind, field_name: str) -> bool:
    return field_name in _EDITABLE_FIELDS_BY_KIND[kind]


def alters_rule_meaning(kind: ChannelKind, changed_field_names: Iterable[str]) -> bool:
    """Return whether the change can give the channel another value for the same report."""
    return not _VALUE_DEFINING_FIELDS_BY_KIND.get(kind, set()).isdisjoint(changed_field_names)
