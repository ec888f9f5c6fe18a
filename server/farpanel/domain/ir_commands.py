"""Decides when an `irSend` command runs, which code it transmits, and whether a Toggle code took effect."""

from collections.abc import Collection
from datetime import datetime, timedelta

from farpanel.domain.enums import CommandFailure, CommandSkipReason, IrSlot

IR_SETTLING_TIME = timedelta(seconds=5)


def is_ir_state_settled(on_due_at: datetime | None, last_transmitted_at: datetime | None, now: datetime) -> bool:
    """`on_due_at` is set while the current is at or above the threshold and the state has not turned on yet."""
    return on_due_at is None and (last_transmitted_at is None or now >= last_transmitted_at + IR_SETTLING_TIME)


def plan_ir_command(
    *, requested_on: bool, detected_on: bool | None, learned_slots: Collection[IrSlot]
) -> IrSlot | CommandSkipReason | CommandFailure:
    """Return the slot of the code to transmit, or the reason to transmit none."""
    if detected_on == requested_on:
        return CommandSkipReason.ALREADY_ON if requested_on else CommandSkipReason.ALREADY_OFF
    discrete_slot = IrSlot.ON if requested_on else IrSlot.OFF
    if discrete_slot in learned_slots:
        return discrete_slot
    if IrSlot.TOGGLE not in learned_slots:
        return CommandFailure.IR_CODE_MISSING
    return CommandFailure.IR_STATE_UNKNOWN if detected_on is None else IrSlot.TOGGLE


def find_toggle_failure(*, requested_on: bool, detected_on: bool | None, device_online: bool) -> CommandFailure | None:
    if detected_on == requested_on:
        return None
    # The appliance of an offline device may have switched after the last report.
    if detected_on is None or not device_online:
        return CommandFailure.IR_STATE_UNKNOWN
    return CommandFailure.IR_STATE_UNCHANGED
