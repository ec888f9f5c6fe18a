from uuid import UUID

from farpanel.domain.history import HistoryDetails, HistoryEntryType
from farpanel.models import Invitation, User
from farpanel.services.context import ServiceContext
from farpanel.services.device_locks import publish_device_settings
from farpanel.services.history.recording import record_history_entry
from farpanel.services.invitations.publishing import publish_invitation_changes
from farpanel.services.live_events import LiveTopic, publish_live_event
from farpanel.services.permissions import Permission, get_permitted_device


def rename_device(context: ServiceContext, user: User, device_id: UUID, name: str) -> None:
    session = context.session
    device = get_permitted_device(session, user, device_id, Permission.MANAGE, lock=True)
    if name != device.name:
        details = HistoryDetails(old_name=device.name, new_name=name)
        device.name = name
        record_history_entry(context, device_id, HistoryEntryType.DEVICE_RENAMED, user_id=user.id, details=details)
        publish_device_settings(session, device)
        publish_live_event(session, LiveTopic.ALARMS, device_id)
        publish_invitation_changes(session, Invitation.device_id == device_id)
    session.commit()
