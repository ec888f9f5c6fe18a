"""SMTP client."""

import smtplib
import ssl
from contextlib import ExitStack
from typing import Protocol

from email_validator import EmailNotValidError, validate_email
from flask import Flask
from flask_mail import BadHeaderError, Connection, Mail, Message

SMTP_TIMEOUT_SECONDS = 10.0


class MailError(Exception):
    """The SMTP server did not confirm that it accepted the message."""


class MailGateway(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        """Send one plain-text message, or raise `MailError`."""


class SmtpMailGateway:
    def __init__(
        self,
        *,
        host: str,
        port: int,
        sender: str,
        username: str | None = None,
        password: str | None = None,
        use_tls: bool = False,
        use_ssl: bool = False,
        timeout_seconds: float = SMTP_TIMEOUT_SECONDS,
    ) -> None:
        """`use_tls` selects STARTTLS, and `use_ssl` selects implicit TLS."""
        # Flask-Mail needs an application, and gateways are created before the main one.
        self._app = Flask(__name__)
        self._app.config.update(
            MAIL_SERVER=host,
            MAIL_PORT=port,
            MAIL_DEFAULT_SENDER=sender,
            MAIL_USERNAME=username,
            MAIL_PASSWORD=password,
            MAIL_USE_TLS=use_tls,
            MAIL_USE_SSL=use_ssl,
        )
        self._mail = Mail(self._app)
        self._timeout_seconds = timeout_seconds

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        try:
            with self._app.app_context(), _SmtpConnection(self._mail, self._timeout_seconds) as smtp:
                smtp.send(Message(_sanitize_subject(subject), recipients=[_encode_address(recipient)], body=body))
        except (OSError, BadHeaderError, EmailNotValidError, UnicodeError) as error:
            raise MailError(f"SMTP delivery failed: {error!r}") from error


def _encode_address(address: str) -> str:
    # Flask-Mail would apply IDNA 2003, which turns a domain with "ß" into another domain, with "ss".
    return validate_email(address, check_deliverability=False).ascii_email or address


def _sanitize_subject(subject: str) -> str:
    # "=?" starts an RFC 2047 encoded word, which can decode to a line break.
    return " ".join(subject.split()).replace("=?", "= ?")


class _SmtpConnection(Connection):
    """Adds the socket timeout and the certificate verification that Flask-Mail lacks."""

    def __init__(self, mail: Mail, timeout_seconds: float) -> None:
        super().__init__(mail)
        self._timeout_seconds = timeout_seconds

    def configure_host(self) -> smtplib.SMTP:
        with ExitStack() as cleanup_on_error:
            client = cleanup_on_error.enter_context(self._open_client())
            if self.mail.use_tls:
                client.starttls(context=ssl.create_default_context())
            if self.mail.username and self.mail.password:
                client.login(self.mail.username, self.mail.password)
            cleanup_on_error.pop_all()
        return client

    def _open_client(self) -> smtplib.SMTP:
        host, port, timeout = self.mail.server, self.mail.port, self._timeout_seconds
        if self.mail.use_ssl:
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=timeout, context=context)
        return smtplib.SMTP(host, port, timeout=timeout)
