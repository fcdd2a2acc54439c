import asyncio
import logging
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote

import aiosmtplib
from pydantic import AnyUrl, NameEmail

from midweek.core.errors import MailUnavailableError
from midweek.core.logging import describe_exception
from midweek.core.protocols import Mail

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}
# Shorter than the app's request timeout of 15 s, so that the app receives `mail_unavailable`.
SMTP_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


class SmtpMailer:
    """`smtps://` connects over TLS; `smtp://` requires STARTTLS, except on loopback."""

    def __init__(self, smtp_url: AnyUrl, mail_from: NameEmail) -> None:
        self._smtp_url = smtp_url
        self._hostname = str(smtp_url.host).strip("[]")
        self._sender = Address(mail_from.name, addr_spec=mail_from.email)
        self._uses_implicit_tls = smtp_url.scheme == "smtps"
        self.requires_starttls = not self._uses_implicit_tls and self._hostname not in LOOPBACK_HOSTS

    async def send_mail(self, mail: Mail) -> None:
        try:
            async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    self._build_message(mail),
                    hostname=self._hostname,
                    port=self._smtp_url.port,
                    username=self._smtp_url.username and unquote(self._smtp_url.username),
                    password=self._smtp_url.password and unquote(self._smtp_url.password),
                    use_tls=self._uses_implicit_tls,
                    start_tls=self.requires_starttls,
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.error("SMTP delivery through %s failed: %s", self._hostname, describe_exception(error))
            raise MailUnavailableError(f"SMTP delivery failed with {type(error).__name__}") from error

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._sender
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self._sender.domain)
        message.set_content(mail.body)
        return message
