import httpx
import pytest

from stallwatch.api import create_app
from stallwatch.settings import Settings
from tests.faults.processes import build_environment


@pytest.fixture
def load_settings(settings, monkeypatch):
    def load_from_environment(**variables):
        for name, value in (build_environment(settings) | variables).items():
            monkeypatch.setenv(name, value)
        return Settings()

    return load_from_environment


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "postgresql:///stallwatch"),
        ("INGEST_TOKEN", "feed-token"),
        ("MAIL_FROM", "Stallwatch <codes@example.com>"),
        ("MARKET_TIME_ZONE", "Europe/Berlin"),
        ("PUSH_IOS_TOPIC", "app.stallwatch"),
        ("PUSH_RELAY_TOKEN", "relay-token"),
        ("RO_SOURCE_FORMAT", "fluxcp"),
    ],
)
def test_ignores_whitespace_around_value(load_settings, name, value):
    assert load_settings(**{name: f" {value} \r\n"}) == load_settings(**{name: value})


def test_blank_value_counts_as_unset(load_settings):
    assert load_settings(INGEST_TOKEN=" \r").ingest_token is None


@pytest.mark.parametrize("name", ["SECRET_KEY", "UPLOAD_DIRECTORY"])
def test_keeps_whitespace_in_value_that_stored_data_depends_on(load_settings, name):
    value = "x" * 32

    assert load_settings(**{name: f"{value} "}) != load_settings(**{name: value})


async def test_allows_cors_origin_with_trailing_slash(load_settings):
    app = create_app(load_settings(CORS_ORIGINS="http://localhost:8081/"))

    async with httpx.AsyncClient(transport=httpx.ASGITransport(app)) as client:
        response = await client.options(
            "http://localhost/health",
            headers={"Origin": "http://localhost:8081", "Access-Control-Request-Method": "GET"},
        )

    assert response.status_code == 200
