"""Composes the sign-in mail and sends it over SMTP."""

import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from ipaddress import ip_address
from urllib.parse import unquote

import aiosmtplib
import structlog

from stallwatch.accounts.models import Locale
from stallwatch.errors import ServiceUnavailableError
from stallwatch.settings import Settings

# It covers the whole exchange, and ends before the app's request timeout of 10 s.
SMTP_TIMEOUT_SECONDS = 8.0

_SUBJECTS = {
    Locale.EN: "{code} is your Stallwatch code",
    Locale.KO: "Stallwatch 로그인 코드: {code}",
}
_BODIES = {
    Locale.EN: (
        "Your Stallwatch sign-in code is {code}\n\n"
        "It works once, for {minutes} minutes. Don't share it with anyone.\n"
        "If you didn't ask for a code, you can ignore this email.\n"
    ),
    Locale.KO: (
        "Stallwatch 로그인 코드는 {code} 입니다.\n\n"
        "{minutes}분 동안 한 번만 사용할 수 있습니다. 다른 사람에게 알려 주지 마세요.\n"
        "코드를 요청하지 않았다면 이 메일은 무시해도 됩니다.\n"
    ),
}

logger = structlog.get_logger()


class MailFailedError(ServiceUnavailableError):
    code = "mail_failed"


def is_loopback_host(host: str) -> bool:
    try:
        return ip_address(host).is_loopback
    except ValueError:
        return host.lower() == "localhost"


async def send_code_mail(
    *, email: str, code: str, lifetime_minutes: int, locale: Locale, settings: Settings
) -> None:
    message = EmailMessage()
    message["To"] = email
    message["Subject"] = _SUBJECTS[locale].format(code=code)
    message["Auto-Submitted"] = "auto-generated"
    body = _BODIES[locale].format(code=code, minutes=lifetime_minutes)
    message.set_content(body, cte="quoted-printable")
    await _send_mail(message, recipient=email, settings=settings)


async def _send_mail(message: EmailMessage, *, recipient: str, settings: Settings) -> None:
    url = settings.smtp_url
    if url is None or settings.mail_from is None:
        logger.error("mail_not_configured", required_settings=["SMTP_URL", "MAIL_FROM"])
        raise MailFailedError("The server has no SMTP_URL or no MAIL_FROM")

    sender_domain = settings.mail_from.rpartition("@")[2].strip("> ")
    message["From"] = settings.mail_from
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_domain)

    host = str(url.host).strip("[]")
    uses_implicit_tls = url.scheme == "smtps"
    try:
        async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
            await aiosmtplib.send(
                message,
                recipients=[recipient],
                hostname=host,
                port=url.port,
                username=url.username and unquote(url.username),
                password=url.password and unquote(url.password),
                local_hostname=sender_domain,
                use_tls=uses_implicit_tls,
                start_tls=not uses_implicit_tls and not is_loopback_host(host),
                timeout=SMTP_TIMEOUT_SECONDS,
            )
    except (aiosmtplib.SMTPException, OSError) as error:
        # The error's text is left out: an SMTP reply often repeats the recipient.
        logger.warning("mail_failed", error_type=type(error).__name__)
        raise MailFailedError("The SMTP server did not accept the sign-in mail") from error
