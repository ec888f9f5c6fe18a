from dataclasses import dataclass, field
from typing import NamedTuple

from farpanel.gateways.relay_server import (
    ClaimedDevice,
    InvalidPairingError,
    ModuleCommand,
    RelayServerError,
)


class SentCommand(NamedTuple):
    serial: str
    command: ModuleCommand


@dataclass
class FakeRelayServerGateway:
    """While `error` is set, every call raises it. `sent_commands` holds failed attempts too."""

    pairing_codes: dict[str, str] = field(default_factory=dict)
    claimed_serials: list[str] = field(default_factory=list)
    released_serials: list[str] = field(default_factory=list)
    sent_commands: list[SentCommand] = field(default_factory=list)
    error: RelayServerError | None = None

    def add_module(self, serial: str, pairing_code: str) -> None:
        self.pairing_codes[serial] = pairing_code

    def claim_device(self, serial: str, pairing_code: str) -> ClaimedDevice:
        if self.error:
            raise self.error
        if self.pairing_codes.get(serial) != pairing_code:
            raise InvalidPairingError(f"Unknown serial {serial} or wrong pairing code")
        self.claimed_serials.append(serial)
        return ClaimedDevice(firmware="1.4.2", conn_type="ap")

    def release_device(self, serial: str) -> None:
        if self.error:
            raise self.error
        self.released_serials.append(serial)

    def send_command(self, serial: str, command: ModuleCommand) -> None:
        self.sent_commands.append(SentCommand(serial, command))
        if self.error:
            raise self.error
