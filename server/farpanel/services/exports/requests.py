"""Creates an export for a worker to write, and reports its state."""

import re
from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from uuid import UUID
from zoneinfo import ZoneInfo, available_timezones

from sqlalchemy import func, select

from farpanel.domain.enums import ExportKind, ExportStatus
from farpanel.domain.readings import TimeRange
from farpanel.models import AuthToken, Export, User
from farpanel.models.export import get_file_key
from farpanel.services.accounts.user_locks import lock_account
from farpanel.services.context import ServiceContext
from farpanel.services.errors import ErrorCode, FieldErrorCode, InvalidFieldError, NotFoundError, ServiceError
from farpanel.services.permissions import Permission, get_permitted_device
from farpanel.services.rate_limits import RateLimit, consume_attempt
from farpanel.services.time_ranges import validate_time_range

MAX_RANGE_DURATION = timedelta(days=1830)
MAX_UNFINISHED_EXPORT_COUNT = 5
EXPORT_RATE_LIMIT = RateLimit("export", 100, timedelta(days=1))
FILE_LIFETIME = timedelta(days=1)
DOWNLOAD_URL_LIFETIME_SECONDS = 300

_get_time_zone_names = cache(available_timezones)


@dataclass(frozen=True)
class ExportOptions:
    kind: ExportKind
    time_range: TimeRange
    time_zone: str


@dataclass(frozen=True)
class ExportState:
    export: Export
    device_id: UUID
    status: ExportStatus
    download_url: str | None = None


def create_export(
    context: ServiceContext, auth_token: AuthToken, device_id: UUID, options: ExportOptions
) -> ExportState:
    user = lock_account(context.session, auth_token)
    device = get_permitted_device(context.session, user, device_id, Permission.EXPORT_RECORDS, lock=True)
    _validate_options(options)
    _enforce_account_limits(context, user)
    now = context.get_now()
    export = Export(
        device_id=device.id,
        user_id=user.id,
        kind=options.kind,
        start_time=options.time_range.start_time,
        end_time=options.time_range.end_time,
        time_zone=options.time_zone,
        file_name=_format_file_name(device.name, options),
        next_attempt_at=now,
        created_at=now,
        expires_at=now + FILE_LIFETIME,
        next_cleanup_at=now,
    )
    context.session.add(export)
    context.session.commit()
    return ExportState(export, device.id, export.status)


def get_export_state(context: ServiceContext, user: User, export_id: UUID) -> ExportState:
    export = context.session.get(Export, export_id)
    if export is None or export.device_id is None or export.user_id is None:
        raise NotFoundError("export", export_id)
    device = get_permitted_device(context.session, user, export.device_id, Permission.EXPORT_RECORDS)
    if export.expires_at <= context.get_now():
        return ExportState(export, device.id, ExportStatus.EXPIRED)
    if export.status is not ExportStatus.DONE:
        return ExportState(export, device.id, export.status)
    download_url = context.gateways.file_storage.create_download_url(
        get_file_key(export.id), export.file_name, DOWNLOAD_URL_LIFETIME_SECONDS
    )
    return ExportState(export, device.id, export.status, download_url)


def _validate_options(options: ExportOptions) -> None:
    validate_time_range(*options.time_range, max_duration=MAX_RANGE_DURATION)
    if options.time_zone not in _get_time_zone_names():
        raise InvalidFieldError("timeZone", FieldErrorCode.INVALID, "timeZone is not an IANA time zone name")


def _enforce_account_limits(context: ServiceContext, user: User) -> None:
    statement = select(func.count()).where(Export.user_id == user.id, Export.next_attempt_at.is_not(None))
    if context.session.scalars(statement).one() >= MAX_UNFINISHED_EXPORT_COUNT:
        message = f"an account can have at most {MAX_UNFINISHED_EXPORT_COUNT} unfinished exports"
        raise ServiceError(ErrorCode.EXPORT_LIMIT_REACHED, message)
    consume_attempt(context, EXPORT_RATE_LIMIT, user.id)


def _format_file_name(device_name: str, options: ExportOptions) -> str:
    time_zone = ZoneInfo(options.time_zone)
    first_date = options.time_range.start_time.astimezone(time_zone).date()
    last_date = (options.time_range.end_time - timedelta.resolution).astimezone(time_zone).date()
    # Windows forbids these characters in a file name, and a leading dot hides the file elsewhere.
    name_parts = re.sub(r'[<>:"/\\|?*.]', " ", device_name).split()
    return " ".join([*name_parts, f"{options.kind} {first_date} to {last_date}.csv"])
