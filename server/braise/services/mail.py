import logging
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

from braise.errors import MailUnavailableError
from braise.settings import SmtpSettings

logger = logging.getLogger(__name__)


class Mailer(Protocol):
    def send_code(self, email: str, code: str, lifetime_minutes: int) -> None:
        """Deliver a sign-in code to email, or raise MailUnavailableError."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        # smtplib's own default context verifies neither the certificate nor the host name.
        self._tls_context = ssl.create_default_context()

    def send_code(self, email: str, code: str, lifetime_minutes: int) -> None:
        settings = self._settings
        message = _build_code_message(settings.smtp_sender, email, code, lifetime_minutes)
        try:
            with self._open_connection() as connection:
                if settings.smtp_security == "starttls":
                    connection.starttls(context=self._tls_context)
                if settings.smtp_username:
                    connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
                connection.send_message(message, to_addrs=[email])
        except OSError as error:
            # The text of an SMTP reply can contain the recipient's address.
            cause = repr(error).replace(email, "<recipient>")
            logger.error("SMTP delivery through %s:%d failed: %s", settings.smtp_host, settings.smtp_port, cause)
            raise MailUnavailableError from error

    def _open_connection(self) -> smtplib.SMTP:
        host, port, timeout = self._settings.smtp_host, self._settings.smtp_port, self._settings.smtp_timeout_seconds
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=timeout, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=timeout)


def _build_code_message(sender: str, recipient: str, code: str, lifetime_minutes: int) -> EmailMessage:
    _, sender_address = parseaddr(sender)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = "Your Braise sign-in code"
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    message.set_content(
        f"Your Braise sign-in code is {code}\n\n"
        f"It works once and expires in {lifetime_minutes} minutes.\n"
        "If you didn't ask for it, you can ignore this email.\n"
    )
    return message
