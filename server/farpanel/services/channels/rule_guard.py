from sqlalchemy import func, select
from sqlalchemy.orm import Session

from farpanel.models import AlarmRule, Channel, Device, User
from farpanel.services.errors import ErrorCode, ServiceError
from farpanel.services.permissions import Permission, require_permission


def authorize_rule_change(session: Session, user: User, device: Device, channel: Channel, *, confirmed: bool) -> None:
    """A change that alters what the rules of `channel` mean counts as editing them: the owner must confirm it."""
    rule_count = session.scalar(select(func.count()).where(AlarmRule.channel_id == channel.id))
    if not rule_count:
        return
    require_permission(session, user, device, Permission.MANAGE)
    if not confirmed:
        message = f"confirmRuleChange must be true, because channel {channel.id} has {rule_count} alarm rule(s)"
        raise ServiceError(ErrorCode.RULE_CHANGE_UNCONFIRMED, message)
