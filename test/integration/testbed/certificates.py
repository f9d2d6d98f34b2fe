import tempfile
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from pathlib import Path

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.x509.oid import ExtendedKeyUsageOID, NameOID


@dataclass(frozen=True)
class Identity:
    key: rsa.RSAPrivateKey
    certificate: x509.Certificate

    @property
    def certificate_pem(self) -> str:
        return self.certificate.public_bytes(serialization.Encoding.PEM).decode()


class CertificateAuthority:
    """Stands in for a public CA. Clients know only the root, two levels above the issuer."""

    def __init__(self) -> None:
        is_authority = x509.BasicConstraints(ca=True, path_length=None)
        self.root = create_identity("Testbed root", None, is_authority)
        cross_signed = create_identity("Testbed cross-signed root", self.root, is_authority)
        self._chain = [create_identity("Testbed issuer", cross_signed, is_authority), cross_signed]

    def write_lineage(self, hostname: str, parent_directory: Path) -> Path:
        """Issue a certificate into a new directory with the file names that certbot uses."""
        leaf = create_identity(
            hostname,
            self._chain[0],
            x509.SubjectAlternativeName([x509.DNSName(hostname)]),
            x509.ExtendedKeyUsage([ExtendedKeyUsageOID.SERVER_AUTH]),
        )
        directory = Path(tempfile.mkdtemp(prefix="lineage-", dir=parent_directory))
        (directory / "cert.pem").write_text(leaf.certificate_pem)
        (directory / "chain.pem").write_text("".join(ca.certificate_pem for ca in self._chain))
        (directory / "privkey.pem").write_bytes(
            leaf.key.private_bytes(
                serialization.Encoding.PEM,
                serialization.PrivateFormat.PKCS8,
                serialization.NoEncryption(),
            )
        )
        return directory


def create_identity(
    common_name: str, issuer: Identity | None, *extensions: x509.ExtensionType
) -> Identity:
    key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    subject = x509.Name([x509.NameAttribute(NameOID.COMMON_NAME, common_name)])
    builder = x509.CertificateBuilder(
        issuer_name=issuer.certificate.subject if issuer else subject,
        subject_name=subject,
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=datetime.now(UTC) - timedelta(days=1),
        not_valid_after=datetime.now(UTC) + timedelta(days=1),
    )
    for extension in extensions:
        builder = builder.add_extension(extension, critical=False)
    return Identity(key, builder.sign(issuer.key if issuer else key, hashes.SHA256()))
