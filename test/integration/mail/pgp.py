"""PGP/MIME (RFC 3156) with GnuPG. It runs on a testbed host, so its agent ends with the host."""

from testbed.host import Host
from tests.mail.samples import AUTHOR

PGP_HEADERS = {
    "MIME-Version": "1.0",
    "Content-Type": (
        'multipart/signed; micalg=pgp-sha256;\r\n protocol="application/pgp-signature"; boundary=b'
    ),
}
SIGNED_PART = (
    "Content-Type: text/plain;\r\n   charset=utf-8\r\n\r\nTrailing space \r\n.Dot\r\nCafé\r\n"
).encode()
SIGNATURE_PART_HEADER = b"Content-Type: application/pgp-signature\r\n\r\n"
GPG = ("gpg", "--batch", "--yes", "--passphrase=", "--digest-algo=SHA256")


def build_pgp_body(host: Host) -> bytes:
    part_path = host.directory / "tmp/part"
    part_path.write_bytes(SIGNED_PART)
    host.run(*GPG, "--quick-generate-key", AUTHOR, "ed25519")
    signature = host.run(*GPG, "--armor", "--detach-sign", "--output=-", part_path).stdout
    signature_part = SIGNATURE_PART_HEADER + signature.replace("\n", "\r\n").encode()
    return b"--b\r\n%b\r\n--b\r\n%b\r\n--b--\r\n" % (SIGNED_PART, signature_part)


def verify_pgp_body(host: Host, body: bytes) -> bool:
    signed_part, signature_part = body.removeprefix(b"--b\r\n").split(b"\r\n--b\r\n")
    part_path = host.directory / "tmp/part"
    part_path.write_bytes(signed_part)
    signature = signature_part.removeprefix(SIGNATURE_PART_HEADER).decode()
    result = host.run(*GPG, "--verify", "-", part_path, input_text=signature, check=False)
    return result.returncode == 0
