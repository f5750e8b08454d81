from uuid import uuid4

import pytest

from stallwatch.accounts.blocks import BLOCKS_PER_USER
from stallwatch.accounts.devices import DEVICE_REGISTRATIONS
from stallwatch.accounts.users import ACCOUNT_UPDATES, NICKNAME_CHANGES
from stallwatch.clock import get_current_time
from stallwatch.planner.models import SaveKind
from stallwatch.planner.service import DELETION_RATE_LIMIT, UPLOAD_RATE_LIMIT
from stallwatch.rate_limits.models import RateLimitCounter
from tests.factories.accounts import create_user
from tests.factories.planner import build_save_body

OTHER_USER_ID = uuid4()
OUTFIT_PATH = f"/outfits/{uuid4()}"

WRITES = [
    (ACCOUNT_UPDATES, "PATCH", "/me", {"locale": "ko"}),
    (NICKNAME_CHANGES, "PATCH", "/me", {"nickname": "Mirelle"}),
    (DEVICE_REGISTRATIONS, "POST", "/devices", {"pushToken": "token-1", "platform": "ios"}),
    (BLOCKS_PER_USER, "POST", "/blocks", {"userId": str(OTHER_USER_ID)}),
    (UPLOAD_RATE_LIMIT, "PUT", OUTFIT_PATH, build_save_body(SaveKind.OUTFIT)),
    (DELETION_RATE_LIMIT, "DELETE", OUTFIT_PATH, None),
]


@pytest.mark.parametrize(
    ("limit", "method", "path", "body"), WRITES, ids=[limit.name for limit, *_ in WRITES]
)
async def test_refuses_first_write_past_limit(session, sign_in, limit, method, path, body):
    user = await create_user(session)
    await create_user(session, id=OTHER_USER_ID)
    session.add(
        RateLimitCounter(
            key=limit.build_key(user.id),
            hit_count=limit.max_hits,
            expires_at=get_current_time() + limit.window,
        )
    )
    await session.commit()

    response = await (await sign_in(user)).request(method, path, json=body)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
