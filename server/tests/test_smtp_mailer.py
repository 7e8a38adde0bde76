"""SmtpMailer against a real SMTP server on loopback."""

import socket
import ssl
from contextlib import ExitStack

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from braise.errors import MailUnavailableError
from braise.services.mail import SmtpMailer
from braise.settings import SmtpSettings

HOST = "127.0.0.1"


class Inbox:
    def __init__(self):
        self.envelopes = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):
        self.envelopes.append(envelope)
        return self.reply


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
def trusted_authority(tmp_path, monkeypatch):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    return authority


@pytest.fixture
def start_server(inbox):
    def start_on_free_port(**options):
        with socket.create_server((HOST, 0)) as listener:
            port = listener.getsockname()[1]
        controller = Controller(inbox, hostname=HOST, port=port, ready_timeout=30, **options)
        controller.start()
        exit_stack.callback(controller.stop)
        return port

    with ExitStack() as exit_stack:
        yield start_on_free_port


def build_server_context(authority, host_name=HOST):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    authority.issue_cert(host_name).configure_cert(context)
    return context


def check_credentials(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials == (b"braise", b"password"), handled=False)


def send_code(port, **overrides):
    settings = SmtpSettings(smtp_host=HOST, smtp_port=port, smtp_sender="Braise <braise@example.com>", **overrides)
    SmtpMailer(settings).send_code("cook@example.com", "012345", 10)


@pytest.mark.parametrize(("security", "context_option"), [("starttls", "tls_context"), ("tls", "ssl_context")])
def test_code_is_delivered_over_tls(start_server, trusted_authority, inbox, security, context_option):
    port = start_server(**{context_option: build_server_context(trusted_authority)})

    send_code(port, smtp_security=security)

    [envelope] = inbox.envelopes
    assert (envelope.mail_from, envelope.rcpt_tos) == ("braise@example.com", ["cook@example.com"])
    assert b"Your Braise sign-in code is 012345" in envelope.content


def test_mailer_authenticates_with_credentials(start_server, trusted_authority, inbox):
    context = build_server_context(trusted_authority)
    port = start_server(tls_context=context, auth_required=True, authenticator=check_credentials)

    send_code(port, smtp_username="braise", smtp_password="password")

    assert len(inbox.envelopes) == 1


def test_incorrect_password_is_mail_failure(start_server, trusted_authority):
    port = start_server(tls_context=build_server_context(trusted_authority), authenticator=check_credentials)

    with pytest.raises(MailUnavailableError):
        send_code(port, smtp_username="braise", smtp_password="incorrect")


@pytest.mark.parametrize(("security", "context_option"), [("starttls", "tls_context"), ("tls", "ssl_context")])
def test_untrusted_certificate_is_refused(start_server, security, context_option):
    port = start_server(**{context_option: build_server_context(trustme.CA())})

    with pytest.raises(MailUnavailableError):
        send_code(port, smtp_security=security)


def test_certificate_for_another_host_is_refused(start_server, trusted_authority):
    port = start_server(tls_context=build_server_context(trusted_authority, "mail.example.com"))

    with pytest.raises(MailUnavailableError):
        send_code(port)


def test_server_without_tls_is_refused(start_server):
    with pytest.raises(MailUnavailableError):
        send_code(start_server())


def test_unresponsive_server_times_out():
    with socket.create_server((HOST, 0)) as listener, pytest.raises(MailUnavailableError):
        send_code(listener.getsockname()[1], smtp_timeout_seconds=0.05)


def test_failure_is_logged_without_recipient(start_server, trusted_authority, inbox, caplog):
    inbox.reply = "550 No mailbox for cook@example.com"

    with pytest.raises(MailUnavailableError):
        send_code(start_server(tls_context=build_server_context(trusted_authority)))

    assert "No mailbox for <recipient>" in caplog.text
