from farpanel.api.schemas.alarms import AlarmRecordResponse, AlarmResponse
from farpanel.api.schemas.channels import ChannelSummaryResponse
from farpanel.services.alarms.listing import AlarmDetails


def serialize_alarm(details: AlarmDetails) -> AlarmResponse:
    return AlarmResponse(
        **dict(AlarmRecordResponse.model_validate(details.alarm)),
        device_name=details.device_name,
        channel=ChannelSummaryResponse.model_validate(details.channel) if details.channel else None,
        ack_by_name=details.ack_by_name,
        cleared_by_name=details.cleared_by_name,
    )
