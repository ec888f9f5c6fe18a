from dev.server.seed.definitions import IR_1, TEMP, VOLT_IN_1, RuleDefinition, SiteDefinition
from dev.server.seed.modules import TEST_MODULE
from farpanel.domain.enums import AlarmCondition, IrSlot

SHARED_DEVICE = SiteDefinition(
    module=TEST_MODULE,
    is_shared=True,
    channels={IR_1: {"name": "Desk fan"}},
    ir_slots=(IrSlot.ON, IrSlot.OFF),
    rules=(
        RuleDefinition(TEMP, AlarmCondition.ABOVE, 30, hold_sec=60, repeat_min=15),
        RuleDefinition(VOLT_IN_1, AlarmCondition.OFF, None, hold_sec=0, repeat_min=30),
    ),
)
