"""Messages in the forms that real senders produce."""

import base64
import subprocess

AUTHOR = "alice@sender.example"

CALENDAR_HEADERS = {"Content-Type": 'multipart/alternative;\r\n\tboundary="=_part"'}
CALENDAR_BODY = (
    "--=_part\r\nContent-Type: text/plain; charset=utf-8\r\nContent-Transfer-Encoding: 8bit\r\n"
    "\r\nCafé at nine  \r\n.\r\n..\r\nFrom the office\r\n"
    "--=_part\r\nContent-Type: text/calendar;  method=REQUEST\r\n\r\n"
    "BEGIN:VCALENDAR\r\nMETHOD:REQUEST\r\nBEGIN:VEVENT\r\nDTSTART:20270301T090000Z\r\n"
    f"SUMMARY:A long summary that is\r\n  folded\r\nDESCRIPTION:{'x' * 2000}\r\n"
    "END:VEVENT\r\nEND:VCALENDAR\r\n--=_part--\r\n\r\n\r\n"
).encode()


def build_message(headers, body=b"Hello\r\n"):
    """Join `headers`, over a default From, Subject and Date, with `body`. None omits a header."""
    defaults = {
        "From": f"Alice <{AUTHOR}>",
        "Subject": "Your order",
        "Date": "Mon, 1 Mar 2027 09:00:00 +0000",
    }
    lines = [f"{name}: {value}\r\n" for name, value in (defaults | headers).items() if value]
    return "".join(lines).encode(errors="surrogateescape") + b"\r\n" + body


def encode_base64_body(data):
    return base64.encodebytes(data).replace(b"\n", b"\r\n")


def run_openssl(directory, arguments, content=b""):
    command = ["openssl", *arguments.split()]
    return subprocess.run(command, input=content, cwd=directory, capture_output=True)


def build_smime_message(directory, recipient):
    """Return a multipart/signed message, and write its signer's certificate to `directory`."""
    request = "req -x509 -newkey rsa:2048 -nodes -subj /CN=Alice -keyout key.pem -out cert.pem"
    run_openssl(directory, request).check_returncode()
    part = b"Content-Type: text/plain;\r\n   charset=utf-8\r\n\r\nTrailing space \r\n.Dot\r\n"
    sign = f"smime -sign -crlfeol -signer cert.pem -inkey key.pem -from {AUTHOR} -to {recipient}"
    return run_openssl(directory, sign, part).stdout.replace(b"\r\n", b"\n").replace(b"\n", b"\r\n")


def verify_smime_message(directory, content):
    return run_openssl(directory, "smime -verify -CAfile cert.pem", content).returncode == 0
