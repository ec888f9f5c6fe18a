from enum import StrEnum


class ErrorCode(StrEnum):
    BAD_REQUEST = "badRequest"
    UNAUTHORIZED = "unauthorized"
    INVALID_CREDENTIALS = "invalidCredentials"
    FORBIDDEN = "forbidden"
    EMAIL_NOT_VERIFIED = "emailNotVerified"
    NOT_FOUND = "notFound"
    ALREADY_CLAIMED = "alreadyClaimed"
    DEVICE_OFFLINE = "deviceOffline"
    COMMAND_EXPIRED = "commandExpired"
    COMMAND_ID_IN_USE = "commandIdInUse"
    COMMAND_IN_PROGRESS = "commandInProgress"
    COMMAND_QUEUE_FULL = "commandQueueFull"
    RULE_LIMIT_REACHED = "ruleLimitReached"
    IR_ENTRY_LIMIT_REACHED = "irEntryLimitReached"
    EXPORT_LIMIT_REACHED = "exportLimitReached"
    RULE_CHANGE_UNCONFIRMED = "ruleChangeUnconfirmed"
    OWNED_DEVICES_UNCONFIRMED = "ownedDevicesUnconfirmed"
    OWNER_REQUIRED = "ownerRequired"
    ALARM_NOT_ACKNOWLEDGED = "alarmNotAcknowledged"
    PAYLOAD_TOO_LARGE = "payloadTooLarge"
    VALIDATION_FAILED = "validationFailed"
    RATE_LIMITED = "rateLimited"
    INTERNAL_ERROR = "internalError"
    RELAY_SERVER_UNAVAILABLE = "relayServerUnavailable"
    MAIL_UNAVAILABLE = "mailUnavailable"
    SERVICE_UNAVAILABLE = "serviceUnavailable"


class FieldErrorCode(StrEnum):
    REQUIRED = "required"
    INVALID = "invalid"
    TOO_SHORT = "tooShort"
    TOO_LONG = "tooLong"
    OUT_OF_RANGE = "outOfRange"
    INCORRECT = "incorrect"
    DUPLICATE = "duplicate"


class ServiceError(Exception):
    """A refusal that the caller can act on. `message` is technical; the app maps `code` to its users' words."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


class NotFoundError(ServiceError):
    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{resource_name} {resource_id} not found")


class InvalidFieldError(ServiceError):
    """`field_name` is the camelCase name of the request field."""

    def __init__(self, field_name: str, field_code: FieldErrorCode, message: str) -> None:
        super().__init__(ErrorCode.VALIDATION_FAILED, message)
        self.field_name = field_name
        self.field_code = field_code


class RateLimitedError(ServiceError):
    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(ErrorCode.RATE_LIMITED, f"rate limit exceeded; retry after {retry_after_seconds} seconds")
        self.retry_after_seconds = retry_after_seconds
