from datetime import timedelta

from stallwatch.market.jobs import clean_up_market, expire_listings
from stallwatch.market.match_queue import claim_match_batch
from tests.factories.market import create_listing, store_listings


async def test_listing_unseen_for_30_minutes_is_hidden(session, clock, job_context, get_json):
    await create_listing(session, id="a")
    clock.shift(timedelta(minutes=31))
    await store_listings(session, [])

    await expire_listings(job_context)

    page = await get_json("/listings", q="poring")
    assert (page["items"], page["summary"]["median"]) == ([], None)


async def test_repeated_sighting_keeps_listing_live(session, clock, job_context, search_ids):
    await create_listing(session, id="a")
    clock.shift(timedelta(minutes=20))
    await create_listing(session, id="a")
    clock.shift(timedelta(minutes=29))

    await expire_listings(job_context)

    assert await search_ids() == ["a"]


async def test_sold_out_listing_still_opens(session, clock, job_context, get_json):
    await create_listing(session, id="a")
    clock.shift(timedelta(minutes=31))
    await expire_listings(job_context)

    listing = await get_json("/listings/a")

    assert (listing["soldOut"], listing["seenAt"]) == (True, "2026-12-07T03:00:00Z")


async def test_sold_out_listing_returns_without_second_match(
    session, clock, job_context, search_ids
):
    await create_listing(session, id="a")
    await claim_match_batch(session, limit=10)
    await session.commit()
    clock.shift(timedelta(minutes=31))
    await expire_listings(job_context)
    await clean_up_market(job_context)

    await create_listing(session, id="a")

    assert await search_ids(q="poring") == ["a"]
    assert (await claim_match_batch(session, limit=10)).task_count == 0


async def test_cleanup_deletes_only_long_sold_out_listings(session, clock, job_context, client):
    for listing_id in ("old", "recent"):
        await create_listing(session, id=listing_id)
        clock.shift(timedelta(days=16))
    await create_listing(session, id="live")
    await expire_listings(job_context)

    await clean_up_market(job_context)

    statuses = [
        (await client.get(f"/listings/{listing_id}?server=RoZ")).status_code
        for listing_id in ("old", "recent", "live")
    ]
    assert statuses == [404, 200, 200]
