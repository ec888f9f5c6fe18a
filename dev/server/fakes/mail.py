from dataclasses import dataclass, field
from typing import NamedTuple

from farpanel.gateways.mail import MailError


class SentMail(NamedTuple):
    recipient: str
    subject: str
    body: str


@dataclass
class FakeMailGateway:
    """While `error` is set, every call raises it and records nothing."""

    sent_mails: list[SentMail] = field(default_factory=list)
    error: MailError | None = None

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        if self.error:
            raise self.error
        self.sent_mails.append(SentMail(recipient, subject, body))
