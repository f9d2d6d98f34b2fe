"""The app's web build, in Chromium inside a phone's host."""

import json
import os
import re
import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from playwright.sync_api import Locator, Page, expect, sync_playwright

from testbed.control_server import serve_control
from testbed.host import REPOSITORY_ROOT
from testbed.phone import Phone

DEBUGGING_PORT = 9222
TIMEOUT_MS = 30_000
CHROMIUM_OPTIONS = (
    "--headless",
    "--no-sandbox",
    "--no-first-run",
    "--disable-background-networking",
    "--disable-component-update",
    # A phone app is not subject to CORS, so the production API sends no CORS headers.
    "--disable-web-security",
    f"--remote-debugging-port={DEBUGGING_PORT}",
)
NGINX_CONFIGURATION = """
daemon off;
events {{}}
http {{
    include mime.types;
    server {{
        listen 127.0.0.1:80;
        root {directory};
        try_files $uri /index.html;
    }}
}}
"""
# Polling from the test would miss a status that is shown only briefly.
STATUS_RECORDER = """
globalThis.statusHistory = [];
new MutationObserver(() => {
    const status = document.querySelector('[data-testid=connect-button]')?.ariaLabel.split('.')[0];
    if (status && status !== statusHistory.at(-1)?.status) {
        statusHistory.push({ status, at: performance.now() });
    }
}).observe(document, { subtree: true, childList: true, attributeFilter: ['aria-label'] });
"""


def build_app(output_directory: Path) -> Path:
    subprocess.run(
        [
            "npx",
            "expo",
            "export",
            "--platform=web",
            "--output-dir",
            output_directory,
            "dev/testbed",
        ],
        cwd=REPOSITORY_ROOT,
        env={**os.environ, "EXPO_OFFLINE": "1", "EXPO_NO_TELEMETRY": "1"},
        stdout=subprocess.DEVNULL,
        check=True,
    )
    return output_directory


class App:
    """What a user does in the app. An action starts and ends on Home unless it says otherwise."""

    def __init__(self, page: Page) -> None:
        self.page = page
        self.connect_button = page.get_by_test_id("connect-button")

    def complete_onboarding(self) -> None:
        for label in ("Continue", "Continue", "Allow VPN configuration"):
            self.get_button(label).click()
        self.wait_for_status("Disconnected")

    def connect(self) -> None:
        self.connect_button.click()
        self.wait_for_status("Connected")

    def disconnect(self) -> None:
        self.connect_button.click()
        self.wait_for_status("Disconnected")

    def choose_location(self, city: str) -> None:
        self.get_button("Change location").click()
        self.page.get_by_role("radio", name=re.compile(f"^{city}")).click()

    def toggle_setting(self, label: str) -> None:
        self.get_button("Settings").click()
        self.page.get_by_role("switch", name=label).click()
        self.page.go_back()

    def open_geo_ip(self) -> None:
        """Leave Home for the Geo IP screen."""
        self.get_button("Geo IP").click()

    def get_button(self, label_prefix: str) -> Locator:
        return self.page.get_by_role("button", name=re.compile(f"^{label_prefix}"))

    def wait_for_status(self, status: str) -> None:
        expect(self.connect_button).to_have_accessible_name(re.compile(rf"^{status}\."))

    def wait_for_status_sequence(self, *statuses: str) -> None:
        """Wait until the last statuses that Home has shown are `statuses`."""
        self.page.wait_for_function(
            "expected => statusHistory.map(entry => entry.status).join().endsWith(expected.join())",
            arg=list(statuses),
        )

    def wait_for_text(self, text: str) -> None:
        expect(self.page.get_by_text(text, exact=True).filter(visible=True).first).to_be_visible()


@contextmanager
def launch_app(phone: Phone, build_directory: Path, api_url: str) -> Iterator[App]:
    """Start the app as a fresh install."""
    host = phone.host
    host.write_file("/etc/nginx/nginx.conf", NGINX_CONFIGURATION.format(directory=build_directory))
    host.start("nginx", "nginx")
    profile_option = f"--user-data-dir={host.directory}/chromium"
    host.start("chromium", "chromium", *CHROMIUM_OPTIONS, profile_option, "about:blank")
    host.wait_for_port(80)
    host.wait_for_port(DEBUGGING_PORT)
    expect.set_options(timeout=TIMEOUT_MS)
    # Playwright's driver process inherits the network namespace, and so reaches Chromium.
    with host.enter_network():
        playwright = sync_playwright().start()
    try:
        browser = playwright.chromium.connect_over_cdp(f"http://127.0.0.1:{DEBUGGING_PORT}")
        page = browser.new_page(viewport={"width": 390, "height": 844}, reduced_motion="reduce")
        page.add_init_script(f"globalThis.testbedApiUrl = {json.dumps(api_url)};{STATUS_RECORDER}")
        with serve_control(host, phone.system):
            page.goto("http://127.0.0.1/")
            yield App(page)
            page.close()
    finally:
        playwright.stop()
