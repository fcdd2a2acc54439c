import asyncio
import email
import email.policy
import socket

import pytest
from aiosmtpd.smtp import SMTP, AuthResult
from pydantic import AnyUrl, NameEmail

from midweek.core.errors import MailUnavailableError
from midweek.core.mail import SmtpMailer
from midweek.core.protocols import Mail

MAIL_FROM = NameEmail("Midweek", "midweek@example.com")
MAIL = Mail("dana@example.com", "Your Midweek code", "It’s 123456\n")


class RecordingSmtpServer:
    def __init__(self):
        self.address = None
        self.messages = []
        self.logins = []
        self.reply = "250 OK"

    def create_protocol(self):
        return SMTP(self, hostname="localhost", authenticator=self.record_login, auth_require_tls=False)

    def record_login(self, _server, _session, _envelope, _mechanism, auth_data):
        self.logins.append((auth_data.login, auth_data.password))
        return AuthResult(success=True)

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return self.reply


@pytest.fixture
async def smtp_server():
    smtp_server = RecordingSmtpServer()
    async with await asyncio.get_running_loop().create_server(smtp_server.create_protocol, "127.0.0.1", 0) as listener:
        smtp_server.address = f"127.0.0.1:{listener.sockets[0].getsockname()[1]}"
        yield smtp_server


def create_mailer(smtp_url):
    return SmtpMailer(AnyUrl(smtp_url), MAIL_FROM)


async def test_mail_is_delivered(smtp_server):
    await create_mailer(f"smtp://{smtp_server.address}").send_mail(MAIL)

    (message,) = smtp_server.messages
    assert (message["From"], message["To"], message["Subject"], message.get_content()) == (
        "Midweek <midweek@example.com>",
        "dana@example.com",
        "Your Midweek code",
        "It’s 123456\r\n",
    )


async def test_credentials_in_the_url_are_percent_decoded(smtp_server):
    await create_mailer(f"smtp://user%40example.com:a%2Fb@{smtp_server.address}").send_mail(MAIL)

    assert smtp_server.logins == [(b"user@example.com", b"a/b")]


@pytest.mark.parametrize(
    ("smtp_url", "expected"),
    [
        ("smtp://mail.example.com", True),
        ("smtp://localhost", False),
        ("smtp://[::1]", False),
        ("smtps://example.com", False),
    ],
)
def test_starttls_is_required_for_a_plain_connection_beyond_loopback(smtp_url, expected):
    assert create_mailer(smtp_url).requires_starttls is expected


async def test_nothing_is_sent_when_required_starttls_is_not_offered(smtp_server):
    mailer = create_mailer(f"smtp://{smtp_server.address}")
    mailer.requires_starttls = True

    with pytest.raises(MailUnavailableError):
        await mailer.send_mail(MAIL)

    assert smtp_server.messages == []


async def test_nothing_is_sent_when_an_smtps_server_speaks_no_tls(smtp_server):
    with pytest.raises(MailUnavailableError):
        await create_mailer(f"smtps://{smtp_server.address}").send_mail(MAIL)

    assert smtp_server.messages == []


async def test_refusal_is_reported_without_the_servers_text(smtp_server, caplog):
    smtp_server.reply = "550 no mailbox dana@example.com"

    with pytest.raises(MailUnavailableError, match=r"^SMTP delivery failed with SMTPDataError$"):
        await create_mailer(f"smtp://{smtp_server.address}").send_mail(MAIL)

    assert "dana@example.com" not in caplog.text


async def test_unreachable_server_is_reported():
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))

        with pytest.raises(MailUnavailableError, match="SMTPConnectError"):
            await create_mailer(f"smtp://127.0.0.1:{closed_socket.getsockname()[1]}").send_mail(MAIL)
