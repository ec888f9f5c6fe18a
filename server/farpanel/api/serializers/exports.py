from farpanel.api.schemas.exports import ExportResponse
from farpanel.services.exports.requests import ExportState


def serialize_export(state: ExportState) -> ExportResponse:
    export = state.export
    return ExportResponse(
        id=export.id,
        device_id=state.device_id,
        kind=export.kind,
        status=state.status,
        progress=export.progress,
        row_count=export.row_count,
        file_name=export.file_name,
        download_url=state.download_url,
        expires_at=export.expires_at,
    )
