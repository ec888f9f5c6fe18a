"""The channels that have readings, and the intervals in which readings are stored."""

from datetime import UTC, datetime, timedelta

from farpanel.domain.channels import FIXED_CHANNELS
from farpanel.domain.enums import ChannelKind

READING_INTERVAL = timedelta(minutes=5)
ROLLUP_INTERVAL = timedelta(hours=1)
# Three years can contain a leap day.
RETENTION_PERIOD = timedelta(days=3 * 365 + 1)
UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)

RECORDED_KINDS = (ChannelKind.TEMP, ChannelKind.HUM, ChannelKind.CT, ChannelKind.ADC)
RECORDED_CHANNELS = tuple(channel for kind in RECORDED_KINDS for channel in FIXED_CHANNELS if channel.kind is kind)


def floor_time(time: datetime, interval: timedelta) -> datetime:
    """Return the start, in UTC, of the interval that contains `time`."""
    return UNIX_EPOCH + (time - UNIX_EPOCH) // interval * interval


def ceil_time(time: datetime, interval: timedelta) -> datetime:
    return UNIX_EPOCH - (UNIX_EPOCH - time) // interval * interval
