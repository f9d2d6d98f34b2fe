from pathlib import Path

from pydantic import PositiveInt

from duskway.settings import BaseUrl, EnvironmentSettings, StrongSecret


class AgentSettings(EnvironmentSettings):
    api_url: BaseUrl
    gateway_token: StrongSecret
    replica_path: Path = Path("/var/lib/duskway/replica.db")
    vici_socket: Path = Path("/run/charon.vici")
    # The tunnel count that is reported as a load of 100.
    gateway_capacity: PositiveInt = 1000
