from collections.abc import Sequence
from dataclasses import dataclass, field

from farpanel.gateways.push import PushMessage, PushResult, PushStatus


@dataclass
class FakePushGateway:
    """`sent_messages` holds the delivered messages, and `attempted_messages` holds them all."""

    sent_messages: list[PushMessage] = field(default_factory=list)
    attempted_messages: list[PushMessage] = field(default_factory=list)
    invalid_tokens: set[str] = field(default_factory=set)
    failing_tokens: set[str] = field(default_factory=set)
    is_failing: bool = False

    def send_messages(self, messages: Sequence[PushMessage]) -> list[PushResult]:
        return [self._send_message(message) for message in messages]

    def _send_message(self, message: PushMessage) -> PushResult:
        self.attempted_messages.append(message)
        if self.is_failing or message.token in self.failing_tokens:
            return PushResult(message.id, PushStatus.FAILED, "ServiceUnavailable")
        if message.token in self.invalid_tokens:
            return PushResult(message.id, PushStatus.INVALID_TOKEN, "Unregistered")
        self.sent_messages.append(message)
        return PushResult(message.id, PushStatus.DELIVERED)
