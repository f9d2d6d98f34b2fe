"""A marker appears only where "Identifying values" in docs/privacy.md says."""

import fnmatch
import re

import pytest

from privacy.markers import Marker
from testbed.host import REPOSITORY_ROOT

# The first test to run also starts the servers, and a control test may run both journeys.
pytestmark = pytest.mark.timeout(900)

CONTROL_SOURCES = [
    ("api:/output/nginx.log", Marker.CLIENT_ADDRESS),
    ("api:/output/duskway-api@*.log", Marker.DEVICE_ID),
    ("api:/output/duskway-worker.log", Marker.DEVICE_ID),
    ("api:/output/postgresql.log", Marker.USERNAME),
    ("api:/output/syslog.log", Marker.PURCHASE_TOKEN),
    ("api:/var/log/nginx/access.log", Marker.DESTINATION),
    ("api:/tmp/access.log", Marker.CLIENT_ADDRESS),
    ("api:/var/lib/redis/*", Marker.DEVICE_ID),
    ("broker", Marker.DEVICE_ID),
    ("ca-toronto:/output/syslog.log", Marker.CLIENT_ADDRESS),
    ("ca-toronto:/output/agent.log", Marker.USERNAME),
    ("ca-toronto:/var/log/freeradius/radius.log", Marker.USERNAME),
    ("jp-tokyo:/output/unbound.log", Marker.HOSTNAME),
    ("mail:/output/syslog.log", Marker.SUBJECT),
    ("mail:/output/forwarder.log", Marker.CORRESPONDENT),
]


def read_disclosed_sources(marker):
    """Return the sources in the row of `marker`: during use, and after the deletion."""
    page = (REPOSITORY_ROOT / "docs/privacy.md").read_text()
    [cells] = re.findall(rf"^\| {marker} +\|(.+)\|(.+)\|$", page, re.MULTILINE)
    return [{name.strip(" `") for name in cell.split(",")} - {"None"} for cell in cells]


@pytest.mark.parametrize("marker", Marker)
def test_marker_is_in_exactly_the_disclosed_sources_during_use(findings, marker):
    disclosed_sources, _ = read_disclosed_sources(marker)

    assert findings.during_use[marker] == disclosed_sources


@pytest.mark.parametrize("marker", Marker)
def test_marker_is_in_no_undisclosed_source_after_deletion(findings, marker):
    _, disclosed_sources = read_disclosed_sources(marker)

    assert findings.after_deletion[marker] - disclosed_sources == set()


@pytest.mark.parametrize(("source_pattern", "marker"), CONTROL_SOURCES)
def test_control_with_logging_on_finds_the_marker(control_findings, source_pattern, marker):
    assert fnmatch.filter(control_findings[marker], source_pattern)


def test_control_covers_every_marker():
    assert {marker for _, marker in CONTROL_SOURCES} == set(Marker)
