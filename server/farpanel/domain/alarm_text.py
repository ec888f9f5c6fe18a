"""The wording of alarm notifications."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from farpanel.domain.enums import AlarmCondition, AlarmKind

MIN_DECIMAL_COUNT = 2
MAX_DECIMAL_COUNT = 6


@dataclass(frozen=True, kw_only=True)
class AlarmFacts:
    kind: AlarmKind
    device_name: str
    device_online: bool
    channel_name: str | None
    # The channel's text for the state that an `on` or `off` condition names.
    state_text: str | None
    condition: AlarmCondition | None
    threshold: float | None
    value: float | None
    unit: str
    started_at: datetime
    cleared_at: datetime | None


class AlarmText(NamedTuple):
    title: str
    body: str


def format_alarm(facts: AlarmFacts) -> AlarmText:
    title, body = _describe_alarm(facts)
    if facts.cleared_at is None:
        return AlarmText(title, body)
    # A backlog of reports can raise and clear an alarm before anyone is notified.
    return AlarmText(title, f"{body} The alarm ended after {_format_duration(facts.cleared_at - facts.started_at)}.")


def format_alarm_repeat(facts: AlarmFacts, now: datetime) -> AlarmText:
    title, body = _describe_alarm(facts)
    return AlarmText(title, f"{body} Still in alarm after {_format_duration(now - facts.started_at)}.")


def format_alarm_email(facts: AlarmFacts) -> AlarmText:
    title, body = format_alarm(facts)
    paragraphs = (
        body,
        f"Device: {facts.device_name}\nStarted: {facts.started_at.astimezone(UTC):%Y-%m-%d %H:%M:%S} UTC",
        "Open Alarms in the Farpanel app to acknowledge this alarm.",
        "You get this e-mail because you are a member of this device. You can turn off alarm e-mails in Settings.",
    )
    return AlarmText(f"[Farpanel alarm] {title}", "\n\n".join(paragraphs))


def _describe_alarm(facts: AlarmFacts) -> AlarmText:
    is_active = facts.cleared_at is None
    verb = "is" if is_active else "was"
    if facts.kind is AlarmKind.DEVICE_OFFLINE:
        return AlarmText(
            f"{facts.device_name} {verb} offline", f"The device {verb} not reporting. Check its power and connection."
        )
    if is_active and not facts.device_online:
        title, body = _describe_channel_alarm(facts, "was")
        return AlarmText(title, f"{body} The device is now offline.")
    return _describe_channel_alarm(facts, verb)


def _describe_channel_alarm(facts: AlarmFacts, verb: str) -> AlarmText:
    source = f"{facts.device_name}: {facts.channel_name}"
    subject = f"{facts.channel_name} {verb}"
    if facts.kind is AlarmKind.SENSOR_FAULT:
        return AlarmText(f"{source} sensor fault", f"{subject} giving no reading. Check the sensor and its wiring.")
    if facts.threshold is None:
        return AlarmText(f"{source} alarm", f"{subject} {facts.state_text}.")
    direction, limit_name = ("high", "upper") if facts.condition is AlarmCondition.ABOVE else ("low", "lower")
    value_text = _format_value(facts.value, facts.threshold, facts.unit)
    limit_text = _format_quantity(facts.threshold, facts.unit)
    return AlarmText(f"{source} too {direction}", f"{subject} {value_text}. The {limit_name} limit is {limit_text}.")


def _format_value(value: float | None, threshold: float, unit: str) -> str:
    """Round `value`, but keep enough decimals to show on which side of `threshold` it is."""
    if value is None:
        return "giving no reading"
    candidates = (round(value, decimal_count) for decimal_count in range(MIN_DECIMAL_COUNT, MAX_DECIMAL_COUNT))
    same_side_candidates = (rounded for rounded in candidates if (rounded - threshold) * (value - threshold) > 0)
    return _format_quantity(next(same_side_candidates, value), unit)


def _format_quantity(value: float, unit: str) -> str:
    digits = f"{value:z.{MAX_DECIMAL_COUNT}f}".rstrip("0").rstrip(".").replace("-", "−")
    return f"{digits} {unit}".rstrip()


def _format_duration(duration: timedelta) -> str:
    total_minutes, seconds = divmod(max(0, int(duration.total_seconds())), 60)
    total_hours, minutes = divmod(total_minutes, 60)
    days, hours = divmod(total_hours, 24)
    parts = [f"{count} {unit}" for count, unit in ((days, "d"), (hours, "h"), (minutes, "min")) if count]
    return " ".join(parts) or f"{seconds} s"
