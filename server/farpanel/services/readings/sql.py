"""SQL that the statements on the reading tables share."""

from collections.abc import Sequence

from sqlalchemy import text
from sqlalchemy.orm import Session

from farpanel.domain.channels import FixedChannel
from farpanel.domain.readings import RECORDED_CHANNELS
from farpanel.models.reading import get_column_prefix


def format_for_each_channel(template: str, channels: Sequence[FixedChannel] = RECORDED_CHANNELS) -> str:
    """Repeat `template` as a comma-separated list, with `{prefix}` replaced by each channel's column prefix."""
    return ", ".join(
        template.format(prefix=get_column_prefix(channel.kind, channel.channel_index)) for channel in channels
    )


STATISTIC_COLUMNS_SQL = format_for_each_channel("{prefix}_count, {prefix}_minimum, {prefix}_maximum, {prefix}_sum")
ALL_COLUMNS_SQL = f"device_id, started_at, adc0_unit, adc1_unit, {STATISTIC_COLUMNS_SQL}"


def disable_jit(session: Session) -> None:
    """Apply to the current transaction. The planner overestimates lateral range scans, and would compile each one."""
    session.execute(text("SET LOCAL jit = off"))
