"""A site's past reports: the simulator's model, driven by the seeded commands and alarms."""

from collections import deque
from datetime import UTC, datetime, timedelta

from dev.server.seed.definitions import RECORD_DAY_COUNT
from dev.server.seed.excursions import Excursion, apply_excursion, list_excursions
from dev.server.seed.site_context import SiteContext
from dev.simulator.equipment import Equipment, ReportValues
from dev.simulator.profiles import PROFILES
from farpanel.domain.enums import CommandStatus, CommandType
from farpanel.domain.readings import READING_INTERVAL
from farpanel.models import Command
from farpanel.services.readings.recording import record_readings

RECORD_SECONDS = RECORD_DAY_COUNT * 24 * 3600
# Short chart ranges show single readings, which need several reports to span a range. Older ones get one report.
RECENT_SECONDS = 24 * 3600
RECENT_REPORT_INTERVAL_SECONDS = 60


def seed_measurements(site: SiteContext, commands: list[Command]) -> None:
    """Store the readings, and the last report, from which the simulator continues."""
    excursions = list_excursions(site)
    timestamps = _list_timestamps(site, excursions)
    reports = _simulate_reports(site, commands, timestamps)
    for excursion in excursions:
        apply_excursion(excursion, timestamps, reports)
    device_id = site.device.id
    accepted_reports = [
        (device_id, datetime.fromtimestamp(timestamp, UTC), values)
        for timestamp, values in zip(timestamps, reports, strict=True)
    ]
    record_readings(site.context.session, accepted_reports)
    site.device.report_values = [float(value) for value in reports[-1]]


def _list_timestamps(site: SiteContext, excursions: list[Excursion]) -> list[float]:
    now = site.now.timestamp()
    timestamps = {now - age for age in range(0, RECORD_SECONDS, READING_INTERVAL.seconds)}
    timestamps |= {now - age for age in range(0, RECENT_SECONDS, RECENT_REPORT_INTERVAL_SECONDS)}
    timestamps |= {point.timestamp for excursion in excursions for point in excursion.points if point.timestamp < now}
    for outage in site.definition.outages:
        start = now - outage.age.total_seconds()
        end = start + (outage.duration or timedelta.max).total_seconds()
        timestamps = {timestamp for timestamp in timestamps if not start < timestamp < end}
    return sorted(timestamps)


def _simulate_reports(site: SiteContext, commands: list[Command], timestamps: list[float]) -> list[list[float]]:
    equipment = Equipment(PROFILES[site.definition.module.profile], timestamps[0])
    remaining_commands = deque(command for command in commands if command.status is CommandStatus.DONE)
    reports = []
    for timestamp in timestamps:
        while remaining_commands and remaining_commands[0].created_at.timestamp() <= timestamp:
            _apply_command(site, equipment, remaining_commands.popleft())
        equipment.advance_time(timestamp)
        reports.append(_flatten_values(equipment.measure_values()))
    return reports


def _apply_command(site: SiteContext, equipment: Equipment, command: Command) -> None:
    if command.type is CommandType.SET:
        [relay_index] = (channel.index for channel in site.channels.values() if channel.id == command.channel_id)
        equipment.relays[relay_index] = bool(command.value)
    elif command.type is CommandType.IR_SEND:
        equipment.is_appliance_on = bool(command.value)


def _flatten_values(values: ReportValues) -> list[float]:
    """Return the values in the order of `FIXED_CHANNELS`."""
    relays, volt_inputs = map(int, values["relay"]), map(int, values["voltIn"])
    return [*relays, *values["dac"], *volt_inputs, *values["adc"], *values["ct"], values["temp"], values["hum"]]
