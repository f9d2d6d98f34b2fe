import email
import email.policy
from dataclasses import dataclass
from email.message import EmailMessage


@dataclass(frozen=True)
class Delivery:
    sender: str
    recipient: str
    content: bytes

    @property
    def message(self) -> EmailMessage:
        return email.message_from_bytes(self.content, policy=email.policy.default)

    @property
    def body(self) -> bytes:
        return self.content.partition(b"\r\n\r\n")[2]

    def get_addresses(self, *names: str) -> list[str]:
        return [entry.addr_spec for name in names for entry in self.message[name].addresses]
