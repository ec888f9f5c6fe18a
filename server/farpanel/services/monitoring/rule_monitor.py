from datetime import datetime

from farpanel.domain.alarms import Breach, RuleTerms, evaluate_rule, get_steady_rule_range
from farpanel.domain.timers import EventTime
from farpanel.domain.value_ranges import ValueRange
from farpanel.models import AlarmRule
from farpanel.services.monitoring.alarm_recorder import AlarmRecorder, create_rule_alarm


class RuleMonitor:
    """Keeps a rule's breach in its rows: in the rule during the hold, and in the alarm afterwards."""

    def __init__(self, recorder: AlarmRecorder, rule: AlarmRule) -> None:
        self.rule = rule
        self._recorder = recorder
        self._terms = RuleTerms(rule.condition, rule.threshold, rule.deadband, rule.hold_sec)

    def apply_value(self, value: float | None, event_time: EventTime) -> None:
        if self.rule.shelved_until and event_time.measured_at < self.rule.shelved_until:
            return
        previous_breach = self._get_breach()
        breach = evaluate_rule(self._terms, previous_breach, value, event_time)
        if breach == previous_breach:
            return
        if breach is None:
            self.rule.clear_hold()
            self._recorder.clear_alarm(self.rule.id, event_time.measured_at)
        elif breach.hold_timer:
            self.rule.set_hold(breach.hold_timer, breach.peak_value)
        elif alarm := self._recorder.get_active_alarm(self.rule.id):
            self._recorder.update_peak_value(alarm, breach.peak_value)

    def raise_alarm(self, started_at: datetime, value: float | None, unit: str) -> None:
        rule = self.rule
        alarm = create_rule_alarm(rule, unit, started_at)
        alarm.trigger_value = rule.hold_peak_value if value is None else value
        alarm.peak_value = rule.hold_peak_value
        self._recorder.raise_alarm(alarm)
        rule.clear_hold()

    def get_steady_range(self) -> ValueRange:
        return ValueRange() if self.rule.shelved_until else get_steady_rule_range(self._terms, self._get_breach())

    def _get_breach(self) -> Breach | None:
        alarm = self._recorder.get_active_alarm(self.rule.id)
        peak_value = alarm.peak_value if alarm else self.rule.hold_peak_value
        return None if peak_value is None else Breach(peak_value, self.rule.hold_timer)
