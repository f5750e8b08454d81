from sqlalchemy import select

from stallwatch.alerts.party_matching import match_recruit
from stallwatch.community.models import Comment
from stallwatch.game_server import GameServer
from stallwatch.recruitment.recruits import PURPOSE_LABELS
from tests.factories.accounts import create_user
from tests.factories.alerts import create_rule, fetch_events
from tests.factories.community import create_comment
from tests.factories.moderation import build_report_body, create_reports
from tests.factories.recruitment import create_recruit


async def list_cases(client):
    return (await client.get("/moderation/reports")).json()["items"]


async def list_actions(client):
    return (await client.get("/moderation/actions")).json()["items"]


async def set_state(client, target, state):
    path = "/moderation/content/{targetType}/{targetId}".format(**build_report_body(target))
    (await client.patch(path, json={"state": state})).raise_for_status()


async def delete_rows(session, rows):
    for row in rows:
        await session.delete(row)
    await session.commit()


async def test_queue_groups_reports_by_target(session, target, moderator_client):
    await create_reports(session, target, 1, reason="abuse")
    await create_reports(session, target, 2, reason="spam")

    [case] = await list_cases(moderator_client)

    assert case["target"]["id"] == str(target.id)
    assert case["reasons"] == [{"reason": "spam", "count": 2}, {"reason": "abuse", "count": 1}]


async def test_queue_shows_comment_with_its_post(session, post, moderator_client):
    comment = await create_comment(session, post, await create_user(session), body="Rude")
    await create_reports(session, comment)

    [case] = await list_cases(moderator_client)

    context = (case["target"]["body"], case["target"]["title"], case["target"]["postId"])
    assert context == ("Rude", post.title, str(post.id))


async def test_queue_does_not_identify_reporters(session, post, moderator_client):
    [reporter] = await create_reports(session, post)

    response_text = (await moderator_client.get("/moderation/reports")).text

    assert str(reporter.id) not in response_text
    assert f'"{reporter.nickname}"' not in response_text


async def test_hiding_resolves_reports(session, target, moderator_client):
    await create_reports(session, target)

    await set_state(moderator_client, target, "hidden")

    await session.refresh(target)
    assert target.is_hidden
    assert await list_cases(moderator_client) == []


async def test_restoring_makes_content_visible(session, target, moderator_client):
    await set_state(moderator_client, target, "hidden")

    await set_state(moderator_client, target, "visible")

    await session.refresh(target)
    assert not target.is_hidden


async def test_confirming_auto_hide_ends_the_review(session, post, moderator_client):
    await create_reports(session, post, 5)

    await set_state(moderator_client, post, "hidden")

    response = (await moderator_client.get(f"/posts/{post.id}")).json()
    assert (response["state"], response["isUnderReview"]) == ("hidden", False)


async def test_earlier_reports_do_not_count_after_restore(
    session, post, moderator_client, member_client
):
    await create_reports(session, post, 5)
    await set_state(moderator_client, post, "visible")

    await create_reports(session, post, 4)

    assert (await member_client.get(f"/posts/{post.id}")).status_code == 200


async def test_dismissal_restores_auto_hidden_post(session, post, moderator_client, member_client):
    await create_reports(session, post, 5)
    [case] = await list_cases(moderator_client)

    await moderator_client.post(f"/moderation/reports/{case['id']}/dismissal")

    assert (await member_client.get(f"/posts/{post.id}")).status_code == 200
    assert await list_cases(moderator_client) == []


async def test_late_dismissal_does_not_undo_another_decision(session, post, moderator_client):
    await create_reports(session, post)
    [case] = await list_cases(moderator_client)
    await set_state(moderator_client, post, "hidden")

    response = await moderator_client.post(f"/moderation/reports/{case['id']}/dismissal")

    assert (response.status_code, response.json()["code"]) == (409, "already_resolved")


async def test_deleting_target_removes_its_case(session, target, moderator_client):
    await create_reports(session, target)

    await delete_rows(session, [target])

    assert await list_cases(moderator_client) == []


async def test_case_leaves_queue_with_its_only_reporter(session, post, moderator_client):
    await delete_rows(session, await create_reports(session, post))

    assert await list_cases(moderator_client) == []


async def test_post_under_review_stays_queued_without_reporters(session, post, moderator_client):
    await delete_rows(session, await create_reports(session, post, 5))

    assert len(await list_cases(moderator_client)) == 1


async def test_log_records_each_decision_once(session, author, post, moderator, moderator_client):
    await create_reports(session, post, 5)
    for state in ["hidden", "hidden", "visible"]:
        await set_state(moderator_client, post, state)

    actions = await list_actions(moderator_client)

    assert [action["type"] for action in actions] == ["restore", "hide", "auto_hide"]
    assert actions[0]["moderator"]["id"] == str(moderator.id)
    assert {action["subject"]["id"] for action in actions} == {str(author.id)}


async def test_log_outlives_target_and_author(session, author, post, moderator_client):
    await set_state(moderator_client, post, "hidden")

    await delete_rows(session, [post, author])

    [action] = await list_actions(moderator_client)
    assert (action["targetType"], action["target"], action["subject"]) == ("post", None, None)


async def test_hidden_comment_leaves_inbox(session, post, member_client, moderator_client):
    for body in ("Rude", "Kind"):
        await member_client.post(f"/posts/{post.id}/comments", json={"body": body})
    comment = await session.scalar(select(Comment).filter_by(body="Rude"))

    await set_state(moderator_client, comment, "hidden")

    assert [event.body for event in await fetch_events(session)] == ["Kind"]


async def test_hidden_recruit_leaves_inbox(session, author, moderator, moderator_client):
    recruit = await create_recruit(session, author)
    await create_rule(session, moderator, type="party", keyword=recruit.title)
    await match_recruit(
        session,
        recruit_id=recruit.id,
        author_id=author.id,
        server=GameServer.ROZ,
        title=recruit.title,
        purpose_labels=PURPOSE_LABELS[recruit.purpose],
    )
    await session.commit()
    assert len(await fetch_events(session)) == 1

    await set_state(moderator_client, recruit, "hidden")

    assert await fetch_events(session) == []
