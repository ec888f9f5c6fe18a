from datetime import timedelta

from dev.server.seed.accounts import OWNER
from dev.server.seed.definitions import (
    ADC_1,
    ADC_2,
    CT_1,
    DAC_1,
    DAC_2,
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
from dev.server.seed.modules import PUMP_HOUSE_MODULE
from farpanel.domain.enums import AlarmCondition

LOW_PRESSURE_ALARMS = (
    AlarmDefinition(get_age_at_local_time(6, 16, 5), timedelta(minutes=38), 1.2, OWNER, "Cleaned the intake filter."),
)

PUMP_HOUSE = SiteDefinition(
    module=PUMP_HOUSE_MODULE,
    channels={
        RELAY_1: {"name": "Main pump", "on_text": "Running", "off_text": "Stopped", "confirm_before_switching": True},
        RELAY_2: {"name": "Standby pump", "on_text": "Running", "off_text": "Stopped"},
        RELAY_3: {"name": "Frost heater", "on_text": "Heating", "off_text": "Idle"},
        DAC_1: {"name": "Pump speed"},
        DAC_2: {"name": "Outlet valve"},
        VOLT_IN_1: {"name": "Mains power", "on_text": "Present", "off_text": "Lost"},
        VOLT_IN_2: {"name": "Floor sensor", "on_text": "Flooded", "off_text": "Dry"},
        ADC_1: {"name": "Line pressure", "unit": "bar", "scale_max": 10},
        ADC_2: {"name": "Tank level"},
        CT_1: {"name": "Main pump load"},
        TEMP: {"name": "Room temp"},
    },
    rules=(
        RuleDefinition(ADC_1, AlarmCondition.BELOW, 2, hold_sec=60, repeat_min=15, alarms=LOW_PRESSURE_ALARMS),
        RuleDefinition(VOLT_IN_2, AlarmCondition.ON, None, hold_sec=0, repeat_min=5),
        RuleDefinition(VOLT_IN_1, AlarmCondition.OFF, None, hold_sec=60, repeat_min=30),
    ),
    outages=(OutageDefinition(timedelta(minutes=23), None),),
    commands=(
        CommandDefinition(timedelta(hours=27), OWNER, DAC_1, 80),
        CommandDefinition(get_age_at_local_time(3, 9, 25), OWNER, RELAY_2, 0, repeat_days=7),
        CommandDefinition(get_age_at_local_time(3, 9, 0), OWNER, RELAY_2, 1, repeat_days=7),
    ),
)
