"""Small Geo IP databases that cover only documentation address ranges."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any

from mmdb_writer import MMDBWriter
from netaddr import IPSet

CLIENT_NETWORKS = ("198.51.100.0/24", "2001:db8:1::/48")
EXIT_NETWORK = "203.0.113.0/24"
CLIENT_CITY = {"country": {"iso_code": "PT"}, "city": {"names": {"en": "Lisbon"}}}
CLIENT_ASN = {
    "autonomous_system_number": 64496,
    "autonomous_system_organization": "Example Telecom",
}
EXIT_ASN = {"autonomous_system_number": 64497, "autonomous_system_organization": "Duskway"}


def write_database(path: Path, database_type: str, records: Mapping[str, dict[str, Any]]) -> None:
    """Write `records`, keyed by network, as a MaxMind DB file."""
    writer = MMDBWriter(ip_version=6, ipv4_compatible=True, database_type=database_type)
    for network, record in records.items():
        writer.insert_network(IPSet([network]), record)
    writer.to_db_file(str(path))


def write_city_database(path: Path) -> None:
    write_database(path, "DBIP-City-Lite", dict.fromkeys(CLIENT_NETWORKS, CLIENT_CITY))


def write_asn_database(path: Path) -> None:
    records = dict.fromkeys(CLIENT_NETWORKS, CLIENT_ASN) | {EXIT_NETWORK: EXIT_ASN}
    write_database(path, "DBIP-ASN-Lite (compat=GeoLite2-ASN)", records)
