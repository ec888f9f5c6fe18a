"""One module as the relay server sees it. Not thread-safe; `now` is always a parameter."""

from collections import deque
from collections.abc import Callable
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from dev.simulator.equipment import IR_PAYLOADS, Equipment
from dev.simulator.profiles import PROFILES
from dev.simulator.schemas import (
    Command,
    ConfigCommand,
    IrLearnCommand,
    IrSendCommand,
    ModuleControls,
    ModuleDefinition,
    ModuleUpdate,
    RemoteButton,
    SetAnalogCommand,
    SetCommand,
)

FIRMWARE_VERSION = "1.4.2"
REPORT_INTERVAL = timedelta(seconds=5)
MIN_EVENT_INTERVAL = timedelta(milliseconds=1)

Event = dict[str, object]


class ScheduledCommand(NamedTuple):
    due_at: datetime
    command: Command


class SimulatedModule:
    def __init__(
        self, definition: ModuleDefinition, publish_events: Callable[[list[Event]], None], now: datetime
    ) -> None:
        self.definition = definition
        self.conn_type = definition.conn_type
        self.controls = ModuleControls()
        self.equipment = Equipment(PROFILES[definition.profile], now.timestamp())
        self.is_claimed = False
        self.received_commands: dict[UUID, Command] = {}
        self._publish_events = publish_events
        self._delayed_commands: deque[ScheduledCommand] = deque()
        self._learn_window: ScheduledCommand | None = None
        self._last_measured_at = now
        self.update_controls(definition, now)

    @property
    def is_learning(self) -> bool:
        return self._learn_window is not None

    @property
    def has_delayed_commands(self) -> bool:
        return bool(self._delayed_commands)

    def accept_claim(self, now: datetime) -> None:
        self.is_claimed = True
        self._send_events(self._create_report(now))

    def update_controls(self, update: ModuleUpdate, now: datetime) -> None:
        changes = {name: getattr(update, name) for name in update.model_fields_set & set(ModuleControls.model_fields)}
        controls = self.controls.model_copy(update=changes)
        if not controls.online and controls.reporting_enabled:
            self._send_events({"type": "disconnect", "measuredAt": self._create_timestamp(now)})
        self.controls = controls
        if update.appliance_on is not None:
            self.equipment.is_appliance_on = update.appliance_on
        self._send_events(self._create_report(now))

    def receive_command(self, command: Command, now: datetime) -> None:
        if command.id in self.received_commands or now > command.expires_at:
            return
        self.received_commands[command.id] = command
        if self.controls.drop_acks:
            return
        due_at = now + timedelta(milliseconds=self.controls.reply_delay_ms)
        self._delayed_commands.append(ScheduledCommand(due_at, command))
        self._execute_due_commands(now)

    def receive_ir_signal(self, button: RemoteButton, now: datetime) -> bool:
        """Complete the open learn window. Return False if there is none."""
        self._expire_learn_window(now)
        if self._learn_window is None:
            return False
        self._send_events(_create_ack(self._learn_window.command, "done", payload=IR_PAYLOADS[button]))
        self._learn_window = None
        return True

    def advance_time(self, now: datetime) -> None:
        self._execute_due_commands(now)
        self._expire_learn_window(now)
        if now - self._last_measured_at >= REPORT_INTERVAL:
            self._send_events(self._create_report(now))

    def measure_values(self) -> dict[str, object]:
        values: dict[str, object] = dict(self.equipment.measure_values())
        values.update(self.controls.report_overrides.items())
        return values

    def _execute_due_commands(self, now: datetime) -> None:
        while self._delayed_commands and self._delayed_commands[0].due_at <= now:
            self._execute_command(self._delayed_commands.popleft().command, now)

    def _execute_command(self, command: Command, now: datetime) -> None:
        if self.controls.fail_commands:
            self._send_events(_create_ack(command, "failed", error="Module fault"))
            return
        self.equipment.advance_time(now.timestamp())
        match command:
            case IrLearnCommand():
                self._learn_window = ScheduledCommand(now + timedelta(seconds=command.window_sec), command)
                return
            case SetCommand():
                self.equipment.relays[command.index] = command.on
            case SetAnalogCommand():
                self.equipment.dacs[command.index] = command.raw_value
            case IrSendCommand() if not self.controls.ignore_ir:
                self.equipment.receive_ir_payload(command.payload)
            case ConfigCommand():
                self.conn_type = command.conn_type
        self._send_events(self._create_report(now), _create_ack(command, "done"))

    def _expire_learn_window(self, now: datetime) -> None:
        if self._learn_window and self._learn_window.due_at <= now:
            self._send_events(_create_ack(self._learn_window.command, "failed", error="No IR signal received"))
            self._learn_window = None

    def _create_report(self, now: datetime) -> Event:
        self.equipment.advance_time(now.timestamp())
        return {"type": "report", "measuredAt": self._create_timestamp(now), **self.measure_values()}

    def _create_timestamp(self, now: datetime) -> str:
        # The server ignores an event whose `measuredAt` is not newer than the previous one.
        self._last_measured_at = max(now, self._last_measured_at + MIN_EVENT_INTERVAL)
        return self._last_measured_at.isoformat()

    def _send_events(self, *events: Event) -> None:
        if self.is_claimed and self.controls.online and self.controls.reporting_enabled:
            self._publish_events([{**event, "serial": self.definition.serial} for event in events])


def _create_ack(command: Command, status: str, **fields: str) -> Event:
    return {"type": "ack", "commandId": str(command.id), "status": status, **fields}
