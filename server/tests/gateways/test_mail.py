import pytest

from dev.simulator.message_store import MessageStore, SmtpHandler
from dev.simulator.servers import LOOPBACK_HOST, run_smtp_server
from farpanel.gateways.mail import MailError, SmtpMailGateway

RECIPIENT = "owner@example.com"


@pytest.fixture
def message_store():
    return MessageStore()


@pytest.fixture
def smtp_port(message_store):
    with run_smtp_server(SmtpHandler(message_store)) as port:
        yield port


def create_gateway(port, **options):
    return SmtpMailGateway(host=LOOPBACK_HOST, port=port, sender="Farpanel <alarms@example.com>", **options)


@pytest.mark.parametrize("subject", ["Your code", "Kühlraum 냉장고: " + "Room temp above 8 °C, " * 6 + "now 9.2 °C"])
def test_message_arrives_with_its_text_unchanged(smtp_port, message_store, subject):
    create_gateway(smtp_port).send_mail(RECIPIENT, subject, "Now 9.2 °C\n.\n냉장고")

    [email] = message_store.emails
    assert (email.to, email.subject, email.body) == (RECIPIENT, subject, "Now 9.2 °C\n.\n냉장고")


def test_line_break_in_the_subject_does_not_start_a_header(smtp_port, message_store):
    create_gateway(smtp_port).send_mail(RECIPIENT, "Cold room\r\nBcc: other@example.com", "Body")

    [email] = message_store.emails
    assert (email.to, email.subject) == (RECIPIENT, "Cold room Bcc: other@example.com")


def test_encoded_word_in_the_subject_is_not_decoded(smtp_port, message_store):
    create_gateway(smtp_port).send_mail(RECIPIENT, "=?utf-8?q?Cold=0D=0Aroom?=", "Body")

    assert [email.subject for email in message_store.emails] == ["= ?utf-8?q?Cold=0D=0Aroom?="]


def test_international_domain_is_not_mapped_to_another_domain(smtp_port, message_store):
    create_gateway(smtp_port).send_mail("owner@straße.example", "Subject", "Body")

    assert [email.to for email in message_store.emails] == ["owner@xn--strae-oqa.example"]


def test_recipient_with_a_line_break_is_refused(smtp_port):
    with pytest.raises(MailError):
        create_gateway(smtp_port).send_mail(f"{RECIPIENT}\r\nBcc: other@example.com", "Subject", "Body")


def test_message_is_not_sent_in_plain_text_when_starttls_is_unavailable(smtp_port, message_store):
    with pytest.raises(MailError, match="STARTTLS"):
        create_gateway(smtp_port, use_tls=True).send_mail(RECIPIENT, "Subject", "Body")

    assert message_store.emails == []


def test_refused_connection_raises_mail_error(closed_port):
    with pytest.raises(MailError):
        create_gateway(closed_port).send_mail(RECIPIENT, "Subject", "Body")


def test_unresponsive_server_raises_mail_error_after_the_timeout(unresponsive_port):
    with pytest.raises(MailError, match="timed out"):
        create_gateway(unresponsive_port, timeout_seconds=0.1).send_mail(RECIPIENT, "Subject", "Body")
