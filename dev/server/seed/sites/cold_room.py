from datetime import timedelta

from dev.server.seed.accounts import OPERATOR, OWNER
from dev.server.seed.definitions import (
    ADC_1,
    ADC_2,
    CT_1,
    CT_2,
    DAC_1,
    DAC_2,
    IR_1,
    RELAY_1,
    RELAY_2,
    RELAY_3,
    TEMP,
    VOLT_IN_1,
    VOLT_IN_2,
    AlarmDefinition,
    CommandDefinition,
    OutageDefinition,
    RuleDefinition,
    SiteDefinition,
    get_age_at_local_time,
)
from dev.server.seed.modules import COLD_ROOM_MODULE
from farpanel.domain.enums import AlarmCondition, CommandFailure, CommandSkipReason, CommandStatus, IrSlot

HIGH_TEMPERATURE_ALARMS = (
    AlarmDefinition(timedelta(minutes=12), None, 9.6),
    AlarmDefinition(
        get_age_at_local_time(9, 10, 25),
        timedelta(minutes=48),
        10.4,
        OWNER,
        "Door held open for a delivery. Stock checked.",
    ),
    AlarmDefinition(
        get_age_at_local_time(21, 2, 50),
        timedelta(minutes=95),
        11.8,
        OPERATOR,
        "Evaporator iced up. Ran a manual defrost.",
    ),
)
LOW_TEMPERATURE_ALARMS = (AlarmDefinition(get_age_at_local_time(15, 4, 35), timedelta(minutes=34), -0.9, OPERATOR),)
DOOR_ALARMS = (
    AlarmDefinition(timedelta(hours=11, minutes=20), timedelta(minutes=7)),
    AlarmDefinition(get_age_at_local_time(9, 9, 55), timedelta(minutes=51), acknowledged_by=OWNER),
)

COLD_ROOM = SiteDefinition(
    module=COLD_ROOM_MODULE,
    ssid="Warehouse",
    channels={
        RELAY_1: {"name": "Compressor", "on_text": "Running", "off_text": "Stopped"},
        RELAY_2: {"name": "Defrost", "on_text": "Heating", "off_text": "Idle"},
        RELAY_3: {"name": "Lights"},
        DAC_1: {"name": "Evaporator fan"},
        DAC_2: {"name": "Damper"},
        IR_1: {"name": "Dock cooler", "on_text": "Cooling"},
        VOLT_IN_1: {"name": "Mains power", "on_text": "Present", "off_text": "Lost"},
        VOLT_IN_2: {"name": "Door", "on_text": "Open", "off_text": "Closed"},
        ADC_1: {"name": "Suction pressure", "unit": "bar", "scale_max": 10},
        ADC_2: {"name": "Drain tank"},
        CT_1: {"name": "Compressor load"},
        CT_2: {"name": "Dock cooler load"},
        TEMP: {"name": "Room temp"},
    },
    ir_slots=(IrSlot.ON, IrSlot.OFF, IrSlot.TOGGLE),
    favorites=(TEMP, RELAY_1),
    rules=(
        RuleDefinition(TEMP, AlarmCondition.ABOVE, 8, hold_sec=60, repeat_min=15, alarms=HIGH_TEMPERATURE_ALARMS),
        RuleDefinition(TEMP, AlarmCondition.BELOW, 0, hold_sec=300, repeat_min=30, alarms=LOW_TEMPERATURE_ALARMS),
        RuleDefinition(VOLT_IN_2, AlarmCondition.ON, None, hold_sec=180, repeat_min=0, alarms=DOOR_ALARMS),
        RuleDefinition(CT_1, AlarmCondition.ABOVE, 9, hold_sec=0, repeat_min=60, enabled=False),
    ),
    outages=(
        OutageDefinition(timedelta(hours=16), timedelta(minutes=90), "Wi-Fi router was unplugged."),
        OutageDefinition(timedelta(hours=30, minutes=50), timedelta(minutes=4)),
    ),
    commands=(
        CommandDefinition(timedelta(minutes=7), OPERATOR, RELAY_1, 1),
        CommandDefinition(timedelta(minutes=34), OPERATOR, RELAY_3, 1, status=CommandStatus.TIMEOUT),
        CommandDefinition(timedelta(minutes=73), OPERATOR, RELAY_1, 0),
        CommandDefinition(timedelta(minutes=170), OWNER, IR_1, 1, skip_reason=CommandSkipReason.ALREADY_ON),
        CommandDefinition(timedelta(minutes=315), OWNER, DAC_1, 65),
        CommandDefinition(timedelta(hours=8), OPERATOR, IR_1, 1, repeat_days=1),
        CommandDefinition(timedelta(hours=13), OPERATOR, IR_1, 0, repeat_days=1),
        CommandDefinition(
            timedelta(hours=20), OWNER, IR_1, 0, status=CommandStatus.FAILED, error=CommandFailure.IR_STATE_UNCHANGED
        ),
        CommandDefinition(timedelta(hours=26), OPERATOR, RELAY_2, 0, repeat_days=3),
        CommandDefinition(timedelta(hours=26, minutes=25), OPERATOR, RELAY_2, 1, repeat_days=3),
        CommandDefinition(timedelta(days=4, hours=3), OWNER, DAC_2, 20),
    ),
)
