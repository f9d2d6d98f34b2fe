"""Downloads the monthly DB-IP Lite databases, which are licensed under CC BY 4.0."""

import gzip
import os
import shutil
import zlib
from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx

from duskway.geoip.databases import GeoIpDatabaseError, open_asn_database, open_city_database
from duskway.settings import GeoIpSettings

DOWNLOAD_TIMEOUT_SECONDS = 60


def update_databases(settings: GeoIpSettings) -> None:
    url = settings.geoip_download_url
    replace_database(f"{url}/dbip-city-lite", settings.geoip_city_path, open_city_database)
    replace_database(f"{url}/dbip-asn-lite", settings.geoip_asn_path, open_asn_database)


def replace_database(url_prefix: str, path: Path, open_database: Callable[[Path], object]) -> None:
    """Replace `path` atomically, and only with a file that `open_database` accepts."""
    try:
        path.parent.mkdir(parents=True, exist_ok=True)
        with TemporaryDirectory(dir=path.parent) as directory:
            archive_path = Path(directory, "download.gz")
            new_path = Path(directory, path.name)
            download_latest_release(url_prefix, archive_path)
            with gzip.open(archive_path) as source, new_path.open("wb") as target:
                shutil.copyfileobj(source, target)
                target.flush()
                os.fsync(target.fileno())
            open_database(new_path)
            new_path.replace(path)
    except (httpx.HTTPError, OSError, EOFError, zlib.error, GeoIpDatabaseError) as error:
        raise GeoIpDatabaseError(f"Cannot update {path}: {error}") from error


def download_latest_release(url_prefix: str, path: Path) -> None:
    # A release appears some time after its month begins, so the previous one is the fallback.
    today = datetime.now(UTC).date()
    for month in (today, today.replace(day=1) - timedelta(days=1)):
        url = f"{url_prefix}-{month:%Y-%m}.mmdb.gz"
        with httpx.stream(
            "GET", url, follow_redirects=True, timeout=DOWNLOAD_TIMEOUT_SECONDS
        ) as response:
            if response.status_code == httpx.codes.NOT_FOUND:
                continue
            response.raise_for_status()
            with path.open("wb") as file:
                file.writelines(response.iter_bytes())
            return
    raise GeoIpDatabaseError(f"{url_prefix} has no release for this month or the previous one")
