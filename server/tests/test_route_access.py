"""Checks every route of the OpenAPI document against the access level that it must have."""

import re
from datetime import timedelta
from enum import StrEnum
from uuid import uuid4

import pytest

from stallwatch.api import create_unconfigured_app
from stallwatch.clock import get_current_time
from tests.factories.accounts import create_authorization_headers, create_user


class Access(StrEnum):
    PUBLIC = "public"
    MEMBER = "member"
    UNBANNED_MEMBER = "unbanned_member"
    MODERATOR = "moderator"
    FEED = "feed"


# Path parameters are written as {}.
ROUTES_BY_ACCESS = {
    Access.PUBLIC: [
        "GET /health",
        "POST /auth/codes",
        "POST /auth/tokens",
        "GET /listings",
        "GET /listings/{}",
        "GET /listings/{}/stall",
        "GET /deals",
        "GET /megaphones",
        "GET /market/status",
        "GET /market/items",
        "GET /market/price-check",
        "GET /market/suggestions",
        "GET /market/match-count",
        "GET /items",
        "GET /items/{}",
        "GET /items/{}/history",
        "GET /monsters",
        "GET /monsters/{}",
    ],
    Access.MEMBER: [
        "DELETE /auth/tokens/current",
        "GET /me",
        "PATCH /me",
        "DELETE /me",
        "POST /devices",
        "GET /blocks",
        "POST /blocks",
        "DELETE /blocks/{}",
        "GET /alert-rules",
        "POST /alert-rules",
        "POST /alert-rules/batch",
        "GET /alert-rules/{}",
        "PATCH /alert-rules/{}",
        "DELETE /alert-rules/{}",
        "GET /alert-events",
        "GET /alert-events/unread-count",
        "POST /alert-events/mark-all-read",
        "GET /alert-events/{}",
        "PATCH /alert-events/{}",
        "GET /skill-builds",
        "PUT /skill-builds/{}",
        "DELETE /skill-builds/{}",
        "GET /outfits",
        "PUT /outfits/{}",
        "DELETE /outfits/{}",
        "GET /posts",
        "GET /posts/{}",
        "GET /posts/{}/comments",
        "GET /images/{}",
        "GET /name-checks",
        "GET /recruits",
        "GET /recruits/{}",
        "GET /recruits/{}/join-requests",
    ],
    Access.UNBANNED_MEMBER: [
        "POST /posts",
        "PUT /posts/{}",
        "DELETE /posts/{}",
        "POST /posts/{}/comments",
        "DELETE /posts/{}/comments/{}",
        "POST /images",
        "POST /reports",
        "POST /recruits",
        "PATCH /recruits/{}",
        "POST /recruits/{}/join-requests",
        "PATCH /join-requests/{}",
        "DELETE /join-requests/{}",
    ],
    Access.MODERATOR: [
        "GET /moderation/reports",
        "POST /moderation/reports/{}/dismissal",
        "PATCH /moderation/content/{}/{}",
        "GET /moderation/bans",
        "PUT /moderation/bans/{}",
        "DELETE /moderation/bans/{}",
        "GET /moderation/actions",
    ],
    Access.FEED: ["POST /ingest/listings", "POST /ingest/megaphones"],
}

ROLES = ["guest", "member", "banned_member", "moderator"]

# The outcome for each of ROLES: "allowed", or the error code of the refusal.
EXPECTED_OUTCOMES = {
    Access.PUBLIC: ["allowed", "allowed", "allowed", "allowed"],
    Access.MEMBER: ["unauthorized", "allowed", "allowed", "allowed"],
    Access.UNBANNED_MEMBER: ["unauthorized", "allowed", "banned", "allowed"],
    Access.MODERATOR: ["unauthorized", "forbidden", "banned", "allowed"],
    Access.FEED: ["unauthorized", "unauthorized", "unauthorized", "unauthorized"],
}


async def create_role_headers(session, settings, role):
    if role == "guest":
        return {}
    banned_until = get_current_time() + timedelta(days=1) if role == "banned_member" else None
    user = await create_user(session, banned_until=banned_until, is_moderator=role == "moderator")
    return await create_authorization_headers(session, user, settings)


async def request_outcome(client, route, headers):
    """Access is checked before input, so a validation error or an unknown id means "allowed"."""
    method, path = route.replace("{}", str(uuid4())).split()
    response = await client.request(method, path, headers=headers)
    assert response.status_code < 500
    return response.json()["code"] if response.status_code in (401, 403) else "allowed"


def test_table_lists_each_documented_route_once():
    documented_routes = [
        f"{method.upper()} {re.sub(r'{[^}]+}', '{}', path)}"
        for path, operations in create_unconfigured_app().openapi()["paths"].items()
        for method in operations
    ]

    listed_routes = [route for routes in ROUTES_BY_ACCESS.values() for route in routes]

    assert sorted(listed_routes) == sorted(documented_routes)


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize("access", Access)
async def test_routes_enforce_their_access_level(client, session, settings, access, role):
    routes = ROUTES_BY_ACCESS[access]

    # Each request gets a new account, because some routes end the session or the account.
    outcomes = {
        route: await request_outcome(
            client, route, await create_role_headers(session, settings, role)
        )
        for route in routes
    }

    assert outcomes == dict.fromkeys(routes, EXPECTED_OUTCOMES[access][ROLES.index(role)])
