import shlex
import sys
from pathlib import Path

INSTALLED_PROGRAMS = "/opt/duskway/server/.venv/bin"


def read_unit_commands(key: str, *unit_paths: Path) -> list[list[str]]:
    """Return the commands that a systemd unit and its drop-ins assign to `key`."""
    commands: list[list[str]] = []
    for path in unit_paths:
        for line in path.read_text().splitlines():
            name, _, value = line.partition("=")
            if name == key:
                value = value.lstrip("+").replace(
                    INSTALLED_PROGRAMS, str(Path(sys.executable).parent)
                )
                # An empty assignment resets the list.
                commands = [*commands, shlex.split(value)] if value else []
    return commands
