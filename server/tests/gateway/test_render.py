import secrets
import stat

import pytest
from typer.testing import CliRunner

from duskway.cli import cli


@pytest.fixture
def render_configuration(tmp_path):
    def render_configuration(**overrides):
        environment = {
            "GATEWAY_HOSTNAME": "ca-toronto.vpn.example",
            "RADIUS_SECRET": secrets.token_urlsafe(32),
            **overrides,
        }
        arguments = ["gateway", "render", "--output-directory", str(tmp_path)]
        return CliRunner().invoke(cli, arguments, env=environment)

    return render_configuration


def read_files(directory):
    return {path: path.read_text() for path in directory.rglob("*") if path.is_file()}


def test_render_prints_every_written_path(render_configuration, tmp_path):
    result = render_configuration()

    assert sorted(result.stdout.split()) == sorted(map(str, read_files(tmp_path)))


def test_render_normalizes_the_hostname(render_configuration, tmp_path):
    render_configuration(GATEWAY_HOSTNAME=" Tokyo.VPN.example\n")

    assert "id = tokyo.vpn.example\n" in (tmp_path / "etc/swanctl/conf.d/duskway.conf").read_text()


def test_render_hides_the_radius_secret_from_other_users(render_configuration, tmp_path):
    render_configuration()

    paths = [path for path, text in read_files(tmp_path).items() if "secret = " in text]
    assert [stat.S_IMODE(path.stat().st_mode) for path in paths] == [0o640, 0o640]


def test_render_is_repeatable(render_configuration, tmp_path):
    secret = secrets.token_urlsafe(32)
    render_configuration(RADIUS_SECRET=secret)
    first_files = read_files(tmp_path)

    render_configuration(RADIUS_SECRET=secret)

    assert read_files(tmp_path) == first_files


def test_esp_backend_changes_only_the_plugin_list_and_the_ruleset(render_configuration, tmp_path):
    secret = secrets.token_urlsafe(32)
    render_configuration(RADIUS_SECRET=secret)
    kernel_files = read_files(tmp_path)

    render_configuration(RADIUS_SECRET=secret, ESP_BACKEND="userspace")

    changed = {
        path.name for path, text in read_files(tmp_path).items() if text != kernel_files[path]
    }
    assert changed == {"strongswan.conf", "nftables.conf"}


@pytest.mark.parametrize(
    ("variable", "value"),
    [
        ("GATEWAY_HOSTNAME", ""),
        ("GATEWAY_HOSTNAME", "vpn.example }"),
        ("RADIUS_SECRET", "testing123"),
        ("ESP_BACKEND", "hardware"),
    ],
)
def test_render_names_an_invalid_variable_and_writes_nothing(
    render_configuration, tmp_path, variable, value
):
    result = render_configuration(**{variable: value})

    assert result.exit_code == 1
    assert result.output.startswith(f"{variable}: ")
    assert read_files(tmp_path) == {}
