"""An SMTP server on loopback that keeps every mail in memory."""

import asyncio
import re
from collections.abc import Callable
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope, Session

_CODE_PATTERN = re.compile(r"\b\d{6}\b")


class Mailbox:
    def __init__(self, on_code: Callable[[str, str], None] | None = None) -> None:
        self.messages: list[EmailMessage] = []
        self.latest_codes: dict[str, str] = {}
        self._on_code = on_code

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        self.messages.append(message)
        if match := _CODE_PATTERN.search(message.get("Subject", "")):
            for recipient in envelope.rcpt_tos:
                self.latest_codes[recipient.lower()] = match[0]
                if self._on_code:
                    self._on_code(recipient, match[0])
        return "250 OK"

    async def start_smtp_server(self, port: int) -> asyncio.Server:
        return await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost"), "127.0.0.1", port
        )
