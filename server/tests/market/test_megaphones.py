from datetime import timedelta

from stallwatch.market.jobs import clean_up_market
from tests.factories.market import create_megaphone

LINE = {"id": "a", "server": "RoZ", "characterName": "Ann", "text": "Need a Priest"}


async def test_feed_stores_valid_lines_and_reports_others(client, get_json):
    response = await client.post(
        "/ingest/megaphones",
        json={"megaphones": [LINE | {"id": "b", "text": " "}, LINE, LINE]},
        headers={"Authorization": "Bearer test-ingest-token"},
    )

    report = response.json()
    assert (report["newCount"], [row["index"] for row in report["rejected"]]) == (1, [0])
    assert (await get_json("/megaphones"))["items"] == [LINE | {"seenAt": "2026-12-07T03:00:00Z"}]


async def test_pages_lines_of_server_newest_first(session, clock, get_all_pages):
    await create_megaphone(session, id="a")
    clock.shift(timedelta(minutes=1))
    await create_megaphone(session, id="b")
    await create_megaphone(session, id="c")
    await create_megaphone(session, id="other", server="RO")

    assert [line["id"] for line in await get_all_pages("/megaphones", limit=1)] == ["c", "b", "a"]


async def test_searches_normalized_text(session, get_json):
    await create_megaphone(session, id="a", text="Need a HIGH Priest")
    await create_megaphone(session, id="b", text="Selling cards")

    lines = (await get_json("/megaphones", q="highpriest"))["items"]

    assert [line["id"] for line in lines] == ["a"]


async def test_finds_line_that_holds_hangul_filler(session, get_json):
    await create_megaphone(session, text="포링\u3164카드 팝니다")

    assert len((await get_json("/megaphones", q="포링 카드"))["items"]) == 1


async def test_cleanup_deletes_week_old_lines(session, clock, job_context, get_json):
    await create_megaphone(session, id="old")
    clock.shift(timedelta(days=7, minutes=1))
    await create_megaphone(session, id="new")

    await clean_up_market(job_context)

    assert [line["id"] for line in (await get_json("/megaphones"))["items"]] == ["new"]
