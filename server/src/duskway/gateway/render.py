"""Renders a gateway's configuration from the Jinja templates in deploy/gateway."""

import hashlib
import shutil
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated, Literal

import jinja2
import typer

from duskway.gateway.settings import AgentSettings
from duskway.settings import (
    SERVER_DIRECTORY,
    DomainName,
    EnvironmentSettings,
    StrongSecret,
    load_settings,
)

TEMPLATE_DIRECTORY = SERVER_DIRECTORY.parent / "deploy" / "gateway"
RESOLVER_IPV4_ADDRESS = "10.96.0.1"
RESOLVER_IPV6_ADDRESS = "fd64:7573:6b00::1"


@dataclass(frozen=True)
class AddressPool:
    name: str
    ipv4_network: str
    ipv6_network: str


STANDARD_POOL = AddressPool("standard", "10.64.0.0/12", "fd64:7573:6b00:1::/108")
# unbound applies the blocklist to queries from this pool.
FILTERED_POOL = AddressPool("filtered", "10.80.0.0/12", "fd64:7573:6b00:2::/108")


class RenderSettings(EnvironmentSettings):
    gateway_hostname: DomainName
    radius_secret: StrongSecret
    replica_path: Path = AgentSettings.model_fields["replica_path"].default
    esp_backend: Literal["kernel", "userspace"] = "kernel"


def write_configuration(settings: RenderSettings, output_directory: Path) -> list[Path]:
    """Write each template to the same relative path under `output_directory`."""
    templates = jinja2.Environment(
        loader=jinja2.FileSystemLoader(TEMPLATE_DIRECTORY),
        undefined=jinja2.StrictUndefined,
        trim_blocks=True,
        keep_trailing_newline=True,
    )
    # A hexadecimal digest needs no escaping in either daemon's syntax.
    radius_secret = hashlib.sha256(settings.radius_secret.get_secret_value().encode()).hexdigest()
    paths = []
    for name in templates.list_templates():
        content = templates.get_template(name).render(
            hostname=settings.gateway_hostname,
            radius_secret=radius_secret,
            replica_path=settings.replica_path,
            esp_backend=settings.esp_backend,
            resolver_ipv4_address=RESOLVER_IPV4_ADDRESS,
            resolver_ipv6_address=RESOLVER_IPV6_ADDRESS,
            standard_pool=STANDARD_POOL,
            filtered_pool=FILTERED_POOL,
            pools=[STANDARD_POOL, FILTERED_POOL],
        )
        path = output_directory / name
        path.parent.mkdir(parents=True, exist_ok=True)
        path.touch()
        if radius_secret in content:
            path.chmod(0o640)
        else:
            shutil.copymode(TEMPLATE_DIRECTORY / name, path)
        path.write_text(content)
        paths.append(path)
    return paths


def render_configuration(
    output_directory: Annotated[
        Path, typer.Option(file_okay=False, help="Receives an etc/ tree; / on the gateway itself.")
    ],
) -> None:
    """Write the strongSwan, FreeRADIUS, nftables, unbound and systemd configuration."""
    for path in write_configuration(load_settings(RenderSettings), output_directory):
        typer.echo(path)
