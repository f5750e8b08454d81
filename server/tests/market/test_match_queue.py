from stallwatch.catalog.models import ItemCategory
from stallwatch.market.match_queue import claim_match_batch
from tests.factories.catalog import create_item
from tests.factories.market import create_listing, create_listings, create_megaphone


async def claim_candidates(session):
    batch = await claim_match_batch(session, limit=100)
    await session.commit()
    return batch.listings


async def claim_listing_ids(session):
    return [candidate.listing.id for candidate in await claim_candidates(session)]


async def test_new_listing_is_claimed_once(session):
    listing = await create_listing(session)

    assert await claim_listing_ids(session) == [listing.id]
    assert await claim_listing_ids(session) == []


async def test_rolled_back_claim_returns_tasks_to_queue(session):
    listing = await create_listing(session)
    await claim_match_batch(session, limit=100)
    await session.rollback()

    assert await claim_listing_ids(session) == [listing.id]


async def test_claim_respects_limit(session):
    await create_listings(session, [100, 200, 300])

    assert (await claim_match_batch(session, limit=2)).task_count == 2


async def test_repeated_sighting_and_partial_sale_are_not_queued(session):
    await create_listing(session, id="a", quantity=5)
    await claim_candidates(session)

    await create_listing(session, id="a", quantity=5)
    await create_listing(session, id="a", quantity=4)

    assert await claim_listing_ids(session) == []


async def test_repriced_listing_is_queued_again(session):
    await create_listing(session, id="a", price=600_000)
    await claim_candidates(session)

    await create_listing(session, id="a", price=400_000)

    assert [candidate.listing.price for candidate in await claim_candidates(session)] == [400_000]


async def test_listing_is_queued_again_when_details_arrive(session):
    blade = {"id": "a", "item_id": 1108, "item_name": "Blade", "slots": 4}
    await create_listing(session, **blade, has_details=False)
    await claim_candidates(session)

    await create_listing(session, **blade, cards=[{"name": "Hydra Card"}], enchants=["STR +3"])

    [candidate] = await claim_candidates(session)
    assert candidate.normalized_names == {"blade", "hydracard", "str+3"}


async def test_candidate_has_catalog_name(session):
    await create_item(session, id=909, name="Jellopy")
    await create_listing(session, item_id=909, item_name="젤로피")

    [candidate] = await claim_candidates(session)

    assert candidate.normalized_names == {"젤로피", "jellopy"}


async def test_outlier_is_queued_with_its_discount(session):
    await create_listings(session, [400_000] * 5)
    await claim_candidates(session)
    await create_listing(session, price=1)

    [candidate] = await claim_candidates(session)

    assert candidate.discount_percent == 99


async def test_costume_is_recognized_by_catalog_or_name(session):
    await create_item(session, id=2214, name="Bunny Band", category=ItemCategory.COSTUME)
    await create_listing(session, id="catalog", item_id=2214, item_name="Bunny Band")
    await create_listing(session, id="english", item_id=20001, item_name="Costume Wings")
    await create_listing(session, id="korean", item_id=20002, item_name="의상 날개")
    await create_listing(session, id="card")

    candidates = await claim_candidates(session)

    costume_ids = {candidate.listing.id for candidate in candidates if candidate.is_costume}
    assert costume_ids == {"catalog", "english", "korean"}


async def test_repeated_megaphone_is_queued_once(session):
    await create_megaphone(session, id="m", text="Need a Priest")
    await create_megaphone(session, id="m", text="Need a Priest")

    batch = await claim_match_batch(session, limit=100)

    assert batch.task_count == 1
    assert [line.normalized_text for line in batch.megaphones] == ["needapriest"]


async def test_candidate_has_state_before_its_first_unclaimed_change(session):
    await create_listing(session, id="a", price=600_000)
    await claim_candidates(session)
    await create_listing(session, id="a", price=400_000)
    await create_listing(session, id="a", price=390_000)

    [candidate] = await claim_candidates(session)

    assert (candidate.previous.listing.price, candidate.listing.price) == (600_000, 390_000)


async def test_listing_changed_before_its_first_claim_counts_as_new(session):
    await create_listing(session, id="a", price=400_000)
    await create_listing(session, id="a", price=390_000)

    [candidate] = await claim_candidates(session)

    assert candidate.previous is None
