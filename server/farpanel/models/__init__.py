from farpanel.models.alarm import Alarm
from farpanel.models.alarm_rule import AlarmRule
from farpanel.models.auth_token import AuthToken
from farpanel.models.base import Base
from farpanel.models.channel import Channel
from farpanel.models.claim_release import ClaimRelease
from farpanel.models.command import Command
from farpanel.models.device import Device
from farpanel.models.export import Export
from farpanel.models.favorite_channel import FavoriteChannel
from farpanel.models.history_entry import HistoryEntry
from farpanel.models.invitation import Invitation
from farpanel.models.ir_code import IrCode
from farpanel.models.membership import Membership
from farpanel.models.notification import Notification
from farpanel.models.one_time_code import OneTimeCode
from farpanel.models.push_token import PushToken
from farpanel.models.rate_limit_counter import RateLimitCounter
from farpanel.models.reading import HourlyReading, Reading
from farpanel.models.scheduler_heartbeat import SchedulerHeartbeat
from farpanel.models.user import User

__all__ = [
    "Alarm",
    "AlarmRule",
    "AuthToken",
    "Base",
    "Channel",
    "ClaimRelease",
    "Command",
    "Device",
    "Export",
    "FavoriteChannel",
    "HistoryEntry",
    "HourlyReading",
    "Invitation",
    "IrCode",
    "Membership",
    "Notification",
    "OneTimeCode",
    "PushToken",
    "RateLimitCounter",
    "Reading",
    "SchedulerHeartbeat",
    "User",
]
