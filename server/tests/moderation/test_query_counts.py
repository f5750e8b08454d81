"""The community and moderation lists must not query once per row."""

from datetime import timedelta

import pytest
from sqlalchemy import event

from stallwatch.clock import get_current_time
from stallwatch.community.models import PostImage
from stallwatch.moderation.action_log import record_target_action
from stallwatch.moderation.models import ActionType, TargetType
from tests.factories.accounts import create_user
from tests.factories.community import create_comment, create_scam_post
from tests.factories.moderation import create_reports
from tests.factories.recruitment import create_recruit


async def add_row_to_each_list(session, commented_post, moderator):
    user = await create_user(session, banned_until=get_current_time() + timedelta(days=1))
    post = await create_scam_post(session, user, "Trickster")
    session.add(PostImage(owner_id=user.id, post_id=post.id, width=1, height=1))
    targets = {
        TargetType.POST: post,
        TargetType.COMMENT: await create_comment(session, commented_post, user),
        TargetType.RECRUIT: await create_recruit(session, user),
    }
    for target_type, target in targets.items():
        record_target_action(
            session, ActionType.DISMISS, target_type=target_type, target=target, moderator=moderator
        )
        await create_reports(session, target)


async def count_statements(engine, client, path):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", record_statement)
    try:
        (await client.get(path)).raise_for_status()
    finally:
        event.remove(engine.sync_engine, "before_cursor_execute", record_statement)
    return len(statements)


@pytest.mark.parametrize(
    "path_template",
    [
        "/posts?board=scam",
        "/posts?q=elunium",
        "/posts/{post_id}/comments",
        "/name-checks?name=Trickster",
        "/moderation/reports",
        "/moderation/actions",
        "/moderation/bans",
    ],
)
async def test_statement_count_does_not_grow_with_rows(
    engine, session, post, moderator, moderator_client, path_template
):
    path = path_template.format(post_id=post.id)
    await add_row_to_each_list(session, post, moderator)
    initial_count = await count_statements(engine, moderator_client, path)

    for _ in range(3):
        await add_row_to_each_list(session, post, moderator)

    assert await count_statements(engine, moderator_client, path) == initial_count
