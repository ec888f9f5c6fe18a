"""SQL fragments for the columns that the reading tables repeat for each recorded channel."""

from farpanel.domain.readings import RECORDED_CHANNELS
from farpanel.models.reading import get_column_prefix


def format_for_each_channel(template: str) -> str:
    """Repeat `template` as a comma-separated list, with `{prefix}` replaced by each channel's column prefix."""
    return ", ".join(
        template.format(prefix=get_column_prefix(channel.kind, channel.channel_index)) for channel in RECORDED_CHANNELS
    )


ALL_COLUMNS_SQL = "device_id, started_at, adc0_unit, adc1_unit, " + format_for_each_channel(
    "{prefix}_count, {prefix}_minimum, {prefix}_maximum, {prefix}_sum"
)
