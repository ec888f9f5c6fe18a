"""Devices with their channels, members and favorites."""

from dataclasses import replace
from datetime import datetime, timedelta

from dev.server.seed.accounts import OPERATOR, OWNER
from dev.server.seed.definitions import IR_1, SITE_AGE, SiteDefinition
from dev.server.seed.site_context import SiteContext
from dev.simulator.equipment import IR_PAYLOADS
from dev.simulator.module import FIRMWARE_VERSION
from dev.simulator.profiles import APPLIANCE_CT_INDEX
from farpanel.domain.enums import ChannelKind, ConnectionType, Role
from farpanel.domain.history import HistoryDetails, HistoryEntryType
from farpanel.models import Channel, FavoriteChannel, IrCode, Membership, User
from farpanel.services.context import ServiceContext
from farpanel.services.devices.creation import add_device

SETUP_DURATION = timedelta(minutes=20)


def seed_device(context: ServiceContext, definition: SiteDefinition, now: datetime) -> SiteContext:
    device = add_device(
        replace(context, get_now=lambda: now - SITE_AGE),
        serial=definition.module.serial,
        name=definition.module.label,
        firmware=FIRMWARE_VERSION,
        conn_type=ConnectionType(definition.module.conn_type),
        owner=None if definition.is_shared else context.session.get_one(User, OWNER.id),
    )
    device.ssid = definition.ssid
    device.connection_applied_at = device.created_at
    channels = {(channel.kind, channel.index): channel for channel in device.channels}
    site = SiteContext(context, definition, device, channels, now)
    if definition.ir_slots:
        _add_ir_entry(site)
    _configure_channels(site)
    if not definition.is_shared:
        _add_members(site)
    context.session.flush()
    return site


def _add_ir_entry(site: SiteContext) -> None:
    site.channels[IR_1] = Channel(
        device_id=site.device.id,
        kind=ChannelKind.IR,
        index=0,
        linked_ct_index=APPLIANCE_CT_INDEX,
        ir_on=bool(site.definition.module.appliance_on),
        ir_codes=[
            IrCode(slot=slot, payload=IR_PAYLOADS[slot.value], learned_at=site.device.created_at)
            for slot in site.definition.ir_slots
        ],
        **site.definition.channels[IR_1],
    )
    site.context.session.add(site.channels[IR_1])


def _configure_channels(site: SiteContext) -> None:
    for index, (key, attributes) in enumerate(site.definition.channels.items(), start=1):
        channel = site.channels[key]
        old_name = channel.name
        for name, value in attributes.items():
            setattr(channel, name, value)
        if channel.name != old_name:
            edited_at = site.device.created_at + timedelta(minutes=index)
            details = HistoryDetails(old_name=old_name, new_name=channel.name)
            site.record_event(HistoryEntryType.CHANNEL_EDITED, edited_at, OWNER, channel.id, details)


def _add_members(site: SiteContext) -> None:
    session = site.context.session
    joined_at = site.device.created_at + 2 * SETUP_DURATION
    session.add(Membership(device_id=site.device.id, user_id=OPERATOR.id, role=Role.OPERATOR, added_at=joined_at))
    session.add_all(
        FavoriteChannel(user_id=account.id, channel_id=site.channels[key].id, created_at=joined_at)
        for account in (OWNER, OPERATOR)
        for key in site.definition.favorites
    )
    site.record_event(HistoryEntryType.DEVICE_ADDED, site.device.created_at, OWNER)
    site.record_event(HistoryEntryType.MEMBER_JOINED, joined_at, OPERATOR)
