from dev.server.seed.sites.cold_room import COLD_ROOM
from dev.server.seed.sites.greenhouse import GREENHOUSE
from dev.server.seed.sites.pump_house import PUMP_HOUSE
from dev.server.seed.sites.shared_device import SHARED_DEVICE

SITES = (SHARED_DEVICE, COLD_ROOM, GREENHOUSE, PUMP_HOUSE)
