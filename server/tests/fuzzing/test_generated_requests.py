"""Sends generated requests to each route. `--hypothesis-profile=thorough` sends 10 times more."""

import asyncio

import hypothesis
import pytest
from hypothesis import strategies as st

from stallwatch.api import create_unconfigured_app
from tests.fuzzing.request_strategies import RequestStrategies

DOCUMENT = create_unconfigured_app().openapi()
ROUTES = [(method, path) for path, methods in DOCUMENT["paths"].items() for method in methods]
ROLES = ["guest", "member", "moderator", "feed"]
TIMEOUT_SECONDS = 30


def select_main_role(path):
    """Return the role that gets furthest in the route, which sends most of its requests."""
    roles_by_prefix = {"moderation": "moderator", "ingest": "feed"}
    return roles_by_prefix.get(path.split("/")[1], "member")


@pytest.fixture
def request_strategy(populated_api, method, path):
    strategies = RequestStrategies(DOCUMENT, populated_api.stored_values)
    return strategies.build_request_strategy(path, DOCUMENT["paths"][path][method])


@pytest.mark.parametrize(("method", "path"), ROUTES)
@hypothesis.settings(
    max_examples=hypothesis.settings.default.max_examples // 5,
    suppress_health_check=list(hypothesis.HealthCheck),
)
@hypothesis.given(data=st.data())
async def test_answers_with_result_or_client_error(
    populated_api, request_strategy, method, path, data
):
    role = data.draw(st.sampled_from([select_main_role(path)] * 12 + ROLES))
    request = data.draw(request_strategy)

    async with populated_api.open_client(role) as client, asyncio.timeout(TIMEOUT_SECONDS):
        response = await client.request(method, **request)

    hypothesis.event(f"status {response.status_code}")
    assert response.status_code < 500
    assert not response.is_error or {"code", "message"} <= response.json().keys()
