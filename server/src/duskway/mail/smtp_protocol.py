import asyncio

from aiosmtpd.smtp import SMTP, Envelope, syntax

from duskway.mail.outcomes import Outcome

# 25 MB, which Postfix enforces, and room for the headers that Postfix and the milters add.
MAX_MESSAGE_SIZE = 25 * 1024 * 1024 + 64 * 1024
# Dot-stuffing turns a three-byte line into four bytes, and does not count towards the size.
MAX_TRANSFER_SIZE = MAX_MESSAGE_SIZE * 4 // 3
LINE_END = b"\r\n"
FINAL_LINE = b".\r\n"
END_OF_DATA = LINE_END + FINAL_LINE


class BlockReadingSmtp(SMTP):
    """An SMTP server that reads DATA in blocks and accepts lines of any length.

    The base class keeps an object per line, which takes over 50 times the size of a message of
    short lines.
    """

    # The base class uses this as the size of its read buffer.
    line_length_limit = 256 * 1024

    @syntax("DATA")
    async def smtp_DATA(self, arg: str) -> None:
        envelope = self.envelope
        if envelope is None or not envelope.rcpt_tos:
            await self.push("503 5.5.1 RCPT must precede DATA")
            return
        await self.push("354 End data with <CR><LF>.<CR><LF>")
        self.envelope = Envelope()
        envelope.original_content = await read_data(self._reader)
        if envelope.original_content is None:
            await self.push(Outcome.TOO_LARGE.reply)
        else:
            await self.push(await self.event_handler.handle_DATA(self, self.session, envelope))


async def read_data(reader: asyncio.StreamReader) -> bytes | None:
    """Read to the end of DATA. Return None for a message above MAX_MESSAGE_SIZE."""
    # With this prefix the first line follows a line end, like every other.
    data = bytearray(LINE_END)
    is_too_large = False
    while not data.endswith(END_OF_DATA):
        try:
            data += await reader.readuntil(FINAL_LINE)
        except asyncio.LimitOverrunError as error:
            data += await reader.readexactly(error.consumed)
        if len(data) > MAX_TRANSFER_SIZE:
            is_too_large = True
            del data[: -len(END_OF_DATA)]
    del data[-len(FINAL_LINE) :]
    data = data.replace(b"\r\n.", LINE_END)
    del data[: len(LINE_END)]
    return None if is_too_large or len(data) > MAX_MESSAGE_SIZE else bytes(data)
