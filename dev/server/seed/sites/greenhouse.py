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
    RuleDefinition,
    SiteDefinition,
    get_age_at_local_time,
)
from dev.server.seed.modules import GREENHOUSE_MODULE
from farpanel.domain.enums import AlarmCondition, IrSlot

FROST_ALARMS = (
    AlarmDefinition(
        get_age_at_local_time(2, 5, 40), timedelta(minutes=52), 2.7, OPERATOR, "Side vent was left open. Closed it."
    ),
)
HEAT_ALARMS = (AlarmDefinition(get_age_at_local_time(12, 13, 15), timedelta(minutes=41), 36.8, OWNER),)

GREENHOUSE = SiteDefinition(
    module=GREENHOUSE_MODULE,
    ssid="Nursery",
    channels={
        RELAY_1: {"name": "Vent fan", "on_text": "Running", "off_text": "Stopped", "linked_ct_index": 0},
        RELAY_2: {"name": "Irrigation", "on_text": "Watering", "off_text": "Closed"},
        RELAY_3: {"name": "Heater", "on_text": "Heating", "off_text": "Idle"},
        DAC_1: {"name": "Roof vent"},
        DAC_2: {"name": "Shade screen"},
        IR_1: {"name": "Dehumidifier", "on_text": "Drying"},
        VOLT_IN_1: {"name": "Mains power", "on_text": "Present", "off_text": "Lost"},
        VOLT_IN_2: {"name": "Rain sensor", "on_text": "Raining", "off_text": "Dry"},
        ADC_1: {"name": "Soil moisture"},
        ADC_2: {"name": "Light level", "unit": "klx", "scale_max": 60},
        CT_1: {"name": "Vent fan load"},
        CT_2: {"name": "Dehumidifier load"},
        TEMP: {"name": "Air temp"},
    },
    ir_slots=(IrSlot.TOGGLE,),
    favorites=(TEMP, ADC_1, RELAY_2, RELAY_3),
    rules=(
        RuleDefinition(TEMP, AlarmCondition.BELOW, 4, hold_sec=300, repeat_min=15, alarms=FROST_ALARMS),
        RuleDefinition(TEMP, AlarmCondition.ABOVE, 35, hold_sec=300, repeat_min=30, alarms=HEAT_ALARMS),
        RuleDefinition(ADC_1, AlarmCondition.BELOW, 25, hold_sec=1800, repeat_min=0),
    ),
    commands=(
        CommandDefinition(timedelta(hours=3), OWNER, DAC_1, 40),
        CommandDefinition(timedelta(hours=6, minutes=10), OWNER, RELAY_2, 0, repeat_days=1),
        CommandDefinition(timedelta(hours=6, minutes=45), OWNER, RELAY_2, 1, repeat_days=1),
        CommandDefinition(timedelta(hours=9), OPERATOR, IR_1, 0, repeat_days=2),
        CommandDefinition(timedelta(hours=15), OPERATOR, IR_1, 1, repeat_days=2),
        CommandDefinition(get_age_at_local_time(2, 5, 58), OPERATOR, RELAY_3, 1),
        CommandDefinition(get_age_at_local_time(2, 7, 30), OPERATOR, RELAY_3, 0),
        CommandDefinition(get_age_at_local_time(12, 13, 24), OWNER, DAC_2, 30),
    ),
)
