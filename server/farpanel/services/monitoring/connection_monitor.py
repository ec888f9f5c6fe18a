from datetime import datetime

from farpanel.domain.alarms import OFFLINE_ALARM_DELAY
from farpanel.domain.enums import AlarmKind
from farpanel.domain.history import HistoryDetails, HistoryEntryType
from farpanel.domain.reports import is_contact_current
from farpanel.models import Device
from farpanel.services.context import ServiceContext
from farpanel.services.history.recording import record_history_entry
from farpanel.services.monitoring.alarm_recorder import AlarmRecorder, create_built_in_alarm


class ConnectionMonitor:
    """Keeps a device's `online` flag and its device offline alarm."""

    def __init__(self, context: ServiceContext, recorder: AlarmRecorder, device: Device) -> None:
        self._context = context
        self._recorder = recorder
        self._device = device

    def apply_contact(self, measured_at: datetime) -> None:
        """An offline device stays offline if `measured_at` precedes its outage or is `CONTACT_TIMEOUT` old."""
        device = self._device
        device.last_seen = measured_at
        precedes_outage = device.outage_started_at is not None and measured_at < device.outage_started_at
        if not device.online and not precedes_outage and is_contact_current(measured_at, self._context.get_now()):
            self._mark_online()

    def apply_disconnect(self, measured_at: datetime) -> bool:
        """Return whether the event took the device offline."""
        if not self._device.online:
            return False
        self._mark_offline(measured_at)
        return True

    def check_contact_timeout(self) -> None:
        last_seen = self._device.last_seen
        if self._device.online and last_seen and not is_contact_current(last_seen, self._context.get_now()):
            self._mark_offline(last_seen)

    def raise_due_offline_alarm(self) -> None:
        device = self._device
        if device.online or device.last_seen is None or self._recorder.get_active_alarm(device.id):
            return
        started_at = device.last_seen + OFFLINE_ALARM_DELAY
        if started_at <= self._context.get_now():
            self._recorder.raise_alarm(
                create_built_in_alarm(AlarmKind.DEVICE_OFFLINE, device.id, None, started_at, OFFLINE_ALARM_DELAY)
            )

    def _mark_online(self) -> None:
        device, now = self._device, self._context.get_now()
        details = HistoryDetails()
        if device.outage_started_at is not None:
            details.duration_sec = max(0, round((now - device.outage_started_at).total_seconds()))
        device.online, device.outage_started_at = True, None
        record_history_entry(self._context, device.id, HistoryEntryType.DEVICE_ONLINE, details=details)
        self._recorder.clear_alarm(device.id, now)

    def _mark_offline(self, outage_started_at: datetime) -> None:
        self._device.online, self._device.outage_started_at = False, outage_started_at
        record_history_entry(self._context, self._device.id, HistoryEntryType.DEVICE_OFFLINE)
