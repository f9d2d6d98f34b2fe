import signal

import pytest

from testbed.network import Network

OUTPUT_LINE_COUNT = 30


def pytest_configure():
    # SIGTERM then runs fixture teardown, as SIGINT does.
    signal.signal(signal.SIGTERM, signal.default_int_handler)


@pytest.fixture(scope="module")
def network():
    with Network() as network:
        yield network


@pytest.hookimpl(wrapper=True)
def pytest_runtest_makereport(item):
    """Append the last output lines of every testbed process to a failure report."""
    report = yield
    network = (item.funcargs or {}).get("network")
    if report.failed and network:
        for path in sorted(network.directory.glob("*/output/*.log")):
            lines = path.read_text(errors="replace").splitlines()[-OUTPUT_LINE_COUNT:]
            if lines:
                report.sections.append((str(path.relative_to(network.directory)), "\n".join(lines)))
    return report
