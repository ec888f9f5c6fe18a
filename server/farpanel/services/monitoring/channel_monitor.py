from collections.abc import Callable, Sequence
from datetime import datetime

from farpanel.domain.alarms import SENSOR_FAULT_DELAY
from farpanel.domain.channels import get_value_index
from farpanel.domain.enums import AlarmKind, ChannelKind
from farpanel.domain.ir_detection import IrState, detect_ir_state, get_steady_current_range
from farpanel.domain.scaling import SCALED_KINDS
from farpanel.domain.steady_state import SteadyRange
from farpanel.domain.timers import EventTime, Timer, start_timer
from farpanel.domain.value_ranges import EMPTY_RANGE, ValueRange, find_raw_range, intersect_ranges
from farpanel.models import AlarmRule, Channel, Device
from farpanel.services.channel_values import get_channel_value, get_linked_current, get_raw_value
from farpanel.services.monitoring.alarm_recorder import AlarmRecorder, create_built_in_alarm
from farpanel.services.monitoring.rule_monitor import RuleMonitor

TimerPredicate = Callable[[Timer], bool]


class ChannelMonitor:
    """Evaluates one channel's IR state, sensor fault and enabled rules."""

    def __init__(self, recorder: AlarmRecorder, device: Device, channel: Channel, rules: Sequence[AlarmRule]) -> None:
        self._recorder = recorder
        self._device = device
        self._channel = channel
        self._rule_monitors = [RuleMonitor(recorder, rule) for rule in rules]

    def apply_current_value(self, event_time: EventTime) -> None:
        channel = self._channel
        if channel.kind is ChannelKind.IR:
            state = IrState(channel.ir_on, channel.ir_on_timer)
            current = get_linked_current(self._device, channel)
            channel.ir_on, channel.ir_on_timer = detect_ir_state(state, current, channel.ct_threshold, event_time)
        value = get_channel_value(self._device, channel)
        # Shelving pauses a rule's condition, but not the detection of sensor faults.
        if self._rule_monitors:
            self._track_sensor_fault(value, event_time)
        for monitor in self._rule_monitors:
            monitor.apply_value(value, event_time)

    def expire_ir_timer(self, is_expired: TimerPredicate, now: datetime) -> None:
        ir_timer = self._channel.ir_on_timer
        if ir_timer and is_expired(ir_timer):
            # Turning on ends an `off` rule's breach, whose hold may have been complete by then.
            self.expire_alarm_timers(lambda timer: timer.ends_at <= ir_timer.ends_at)
            self._channel.ir_on, self._channel.ir_on_timer = IrState(True)
            self.apply_current_value(EventTime(ir_timer.ends_at, min(ir_timer.due_at, now)))

    def expire_shelving(self, expiry_time: datetime, now: datetime) -> None:
        """Start the hold of each rule whose shelving ends by `expiry_time`, counted from that end. Idempotent."""
        for monitor in self._rule_monitors:
            if (shelved_until := monitor.rule.shelved_until) and shelved_until <= expiry_time:
                monitor.apply_value(get_channel_value(self._device, self._channel), EventTime(shelved_until, now))

    def expire_alarm_timers(self, is_expired: TimerPredicate) -> None:
        channel = self._channel
        if (fault_timer := channel.fault_timer) and is_expired(fault_timer):
            self._raise_sensor_fault(fault_timer.ends_at)
        for monitor in self._rule_monitors:
            if (hold_timer := monitor.rule.hold_timer) and is_expired(hold_timer):
                monitor.raise_alarm(hold_timer.ends_at, get_channel_value(self._device, channel), channel.unit)

    def list_end_times(self) -> list[datetime]:
        """Return when each running timer and each shelving ends."""
        rules = [monitor.rule for monitor in self._rule_monitors]
        timers = [self._channel.ir_on_timer, self._channel.fault_timer, *(rule.hold_timer for rule in rules)]
        shelving_end_times = [rule.shelved_until for rule in rules if rule.shelved_until]
        return [timer.ends_at for timer in timers if timer] + shelving_end_times

    def get_steady_range(self) -> SteadyRange | None:
        """Return None if no report value affects the channel."""
        channel = self._channel
        if channel.kind is not ChannelKind.IR:
            return [float(get_value_index(channel.kind, channel.index)), *self._get_steady_raw_range()]
        if channel.linked_ct_index is None:
            return None
        current = get_linked_current(self._device, channel)
        current_range = EMPTY_RANGE if current is None else get_steady_current_range(current, channel.ct_threshold)
        return [float(get_value_index(ChannelKind.CT, channel.linked_ct_index)), *current_range]

    def _get_steady_raw_range(self) -> ValueRange:
        channel = self._channel
        if get_raw_value(self._device, channel) is None:
            return EMPTY_RANGE
        value_range = intersect_ranges([monitor.get_steady_range() for monitor in self._rule_monitors])
        if channel.kind in SCALED_KINDS:
            return find_raw_range(value_range, channel.scale_min, channel.scale_max)
        return value_range

    def _track_sensor_fault(self, value: float | None, event_time: EventTime) -> None:
        channel = self._channel
        if value is None:
            if not channel.fault_timer and not self._recorder.get_active_alarm(channel.id):
                channel.fault_timer = start_timer(event_time, SENSOR_FAULT_DELAY)
        elif channel.fault_timer:
            channel.fault_timer = None
        else:
            self._recorder.clear_alarm(channel.id, event_time.measured_at)

    def _raise_sensor_fault(self, started_at: datetime) -> None:
        channel = self._channel
        channel.fault_timer = None
        self._recorder.raise_alarm(
            create_built_in_alarm(AlarmKind.SENSOR_FAULT, channel.device_id, channel.id, started_at, SENSOR_FAULT_DELAY)
        )
