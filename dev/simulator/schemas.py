"""Request bodies. They share no code with the server, so that a mismatch with the protocol shows."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, JsonValue, TypeAdapter
from pydantic.alias_generators import to_camel

from dev.simulator.profiles import MAX_RAW_VALUE, ProfileName

MAX_REPLY_DELAY_MS = 600_000

ConnType = Literal["ap", "modem"]
RemoteButton = Literal["on", "off", "toggle"]
ReportField = Literal["relay", "dac", "voltIn", "adc", "ct", "temp", "hum"]


class Schema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, extra="forbid")


class Claim(Schema):
    serial: str
    pairing_code: str


class BaseCommand(Schema):
    id: UUID
    expires_at: AwareDatetime


class SetCommand(BaseCommand):
    type: Literal["set"]
    index: int = Field(ge=0, le=2)
    on: bool


class SetAnalogCommand(BaseCommand):
    type: Literal["setAnalog"]
    index: int = Field(ge=0, le=1)
    raw_value: int = Field(ge=0, le=MAX_RAW_VALUE)


class IrSendCommand(BaseCommand):
    type: Literal["irSend"]
    payload: str


class IrLearnCommand(BaseCommand):
    type: Literal["irLearn"]
    window_sec: int = Field(gt=0, le=3600)


class ConfigCommand(BaseCommand):
    type: Literal["config"]
    conn_type: ConnType
    ssid: str | None = None
    password: str | None = Field(default=None, repr=False)


Command = SetCommand | SetAnalogCommand | IrSendCommand | IrLearnCommand | ConfigCommand
COMMAND_ADAPTER: TypeAdapter[Command] = TypeAdapter(Annotated[Command, Field(discriminator="type")])


class ModuleControls(Schema):
    online: bool = True
    reporting_enabled: bool = True
    drop_acks: bool = False
    fail_commands: bool = False
    ignore_ir: bool = False
    reply_delay_ms: int = Field(default=0, ge=0, le=MAX_REPLY_DELAY_MS)
    # The values are not validated, so that a test can report an unreadable or malformed one.
    report_overrides: dict[ReportField, JsonValue] = Field(default_factory=dict)


class ModuleUpdate(ModuleControls):
    """Only the fields that are present change. `appliance_on` acts as the appliance's own remote."""

    appliance_on: bool | None = None


class ModuleDefinition(ModuleUpdate):
    serial: str = Field(pattern=r"^[0-9A-F]{12}$")
    pairing_code: str = Field(pattern=r"^[0-9]{6}$")
    profile: ProfileName = "testBench"
    label: str = "Module"
    conn_type: ConnType = "ap"


class IrSignal(Schema):
    button: RemoteButton = "toggle"
