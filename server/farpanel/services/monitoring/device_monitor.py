from collections.abc import Sequence
from datetime import datetime

from farpanel.domain.reports import DeviceEvent, Disconnect, Report
from farpanel.domain.timers import EventTime, Timer
from farpanel.models import Device
from farpanel.services.monitoring.channel_monitor import ChannelMonitor
from farpanel.services.monitoring.connection_monitor import ConnectionMonitor


class DeviceMonitor:
    """Applies events, and the passing of time until `now`, to one locked device."""

    def __init__(
        self, device: Device, connection: ConnectionMonitor, channel_monitors: Sequence[ChannelMonitor], now: datetime
    ) -> None:
        self.device = device
        self.connection = connection
        self._channel_monitors = channel_monitors
        self._now = now

    def apply_event(self, event: DeviceEvent) -> bool:
        """Apply an event that is newer than `last_seen`, and return whether it counted."""
        if isinstance(event, Disconnect):
            return self.connection.apply_disconnect(event.measured_at)
        self._apply_report(event)
        return True

    def apply_current_values(self) -> None:
        """Start the timers of rules and channels that changed since the last report. The others stay as they are."""
        if self.device.last_seen is not None:
            for monitor in self._channel_monitors:
                monitor.apply_current_value(EventTime(self._now, self._now))

    def turn_on_due_ir_entries(self) -> None:
        for monitor in self._channel_monitors:
            monitor.expire_ir_timer(self._is_due, self._now)

    def expire_due_shelving(self) -> None:
        for monitor in self._channel_monitors:
            monitor.expire_ir_timer(self._is_due, self._now)
            monitor.expire_shelving(self._now, self._now)

    def raise_due_alarms(self) -> None:
        # An IR entry that turns on starts or ends the holds of its rules.
        self.turn_on_due_ir_entries()
        for monitor in self._channel_monitors:
            monitor.expire_alarm_timers(self._is_due)

    def store_steady_state(self) -> None:
        monitors = self._channel_monitors
        self.device.steady_ranges = list(filter(None, (monitor.get_steady_range() for monitor in monitors)))
        end_times = [end_time for monitor in monitors for end_time in monitor.list_end_times()]
        self.device.steady_until = min(end_times, default=None)

    def _apply_report(self, report: Report) -> None:
        # The previous values held until this report, so the timers that ended before it expire first.
        self._expire_timers(report.measured_at)
        self.connection.apply_contact(report.measured_at)
        self.device.report_values = list(report.values)
        for monitor in self._channel_monitors:
            monitor.apply_current_value(EventTime(report.measured_at, self._now))
        # A hold of 0 seconds ends with the report that starts it.
        self._expire_timers(report.measured_at)

    def _expire_timers(self, measured_at: datetime) -> None:
        def has_ended(timer: Timer) -> bool:
            return timer.ends_at <= measured_at

        for monitor in self._channel_monitors:
            monitor.expire_ir_timer(has_ended, self._now)
            monitor.expire_shelving(measured_at, self._now)
            monitor.expire_alarm_timers(has_ended)

    def _is_due(self, timer: Timer) -> bool:
        return timer.due_at <= self._now
