from collections.abc import Callable
from pathlib import Path
from typing import Generic, TypeVar

from geoip2.database import Reader
from geoip2.errors import AddressNotFoundError
from geoip2.models import ASN, City
from maxminddb import InvalidDatabaseError

from duskway.dependencies import IpAddress, parse_address
from duskway.settings import GeoIpSettings

RecordT = TypeVar("RecordT")

PROBE_ADDRESS = parse_address("2001:db8::1")


class GeoIpDatabaseError(Exception):
    """A Geo IP database cannot be read or downloaded."""


class GeoIpDatabase(Generic[RecordT]):
    """Reads a MaxMind DB file, and reopens it after `duskway geoip update` replaced it."""

    def __init__(self, path: Path, read_record: Callable[[Reader, IpAddress], RecordT]) -> None:
        self._path = path
        self._read_record = read_record
        try:
            self._inode = path.stat().st_ino
            self._reader = Reader(path)
            # geoip2 reports a wrong database type, or a lack of IPv6, only on a lookup.
            self.find_record(PROBE_ADDRESS)
        except (OSError, InvalidDatabaseError, TypeError, ValueError) as error:
            raise GeoIpDatabaseError(str(error)) from error

    def find_record(self, address: IpAddress) -> RecordT | None:
        inode = self._path.stat().st_ino
        if inode != self._inode:
            self._reader, self._inode = Reader(self._path), inode
        try:
            return self._read_record(self._reader, address)
        except AddressNotFoundError:
            return None


def open_city_database(path: Path) -> GeoIpDatabase[City]:
    return GeoIpDatabase(path, Reader.city)


def open_asn_database(path: Path) -> GeoIpDatabase[ASN]:
    return GeoIpDatabase(path, Reader.asn)


class GeoIpDatabases:
    def __init__(self, settings: GeoIpSettings) -> None:
        try:
            self.city = open_city_database(settings.geoip_city_path)
            self.asn = open_asn_database(settings.geoip_asn_path)
        except GeoIpDatabaseError as error:
            raise SystemExit(
                f"GEOIP_CITY_PATH or GEOIP_ASN_PATH: {error}. Run `duskway geoip update`."
            ) from None
