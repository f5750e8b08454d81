import asyncio
from datetime import timedelta

import asyncpg
import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import delete, update

from stallwatch.accounts.models import Locale, User
from stallwatch.alerts.event_writer import USER_IDS_PER_SIGNAL, publish_inbox_changed
from stallwatch.alerts.jobs import clean_up_alerts, drain_match_queue
from stallwatch.alerts.market_matching import match_next_batch
from stallwatch.alerts.rule_terms import LOOKUP_KEY_LENGTH, list_text_lookup_keys
from stallwatch.catalog.models import ItemCategory
from stallwatch.clock import get_current_time
from stallwatch.market.models import Listing
from stallwatch.signals import Channel
from tests.factories.accounts import create_user
from tests.factories.alerts import create_rule, fetch_events
from tests.factories.catalog import create_item
from tests.factories.market import create_listing, create_listings, create_megaphone

KATANA = {"item_id": 1117, "item_name": "Katana [4]"}


@pytest.fixture
def match_events(session, job_context):
    """Return a function that drains the match queue and returns all stored events."""

    async def drain_and_fetch_events():
        await drain_match_queue(job_context)
        return await fetch_events(session)

    return drain_and_fetch_events


@pytest.mark.parametrize(
    ("rule", "listing", "is_match"),
    [
        ({"keyword": "poring card"}, {}, True),
        ({"keyword": "\ufeffPoring\u200b Card"}, {}, True),
        ({"keyword": "ＰＯＲＩＮＧＣＡＲＤ"}, {}, True),
        ({"keyword": "Poring Card"}, {"item_id": 4005, "item_name": "Santa Poring Card"}, True),
        ({"keyword": "Santa Poring Hat"}, {"item_name": "Santa Poring Card"}, False),
        ({"keyword": "Ghostring Card of Luck"}, {"item_name": "Ghostring Card of Doom"}, False),
        ({"keyword": "Angel’s"}, {"item_name": "Angel's Kiss"}, True),
        ({"keyword": "포링"}, {"item_name": "포링 카드"}, True),
        ({"keyword": "포링 카드"}, {"item_name": "포링\u3164카드"}, True),
        ({"keyword": "P%g"}, {}, False),
        ({"keyword": "Hydra"}, KATANA | {"cards": [{"name": "Hydra Card"}]}, True),
        ({"keyword": "STR+3"}, KATANA | {"enchants": ["STR +3"]}, True),
        ({"keyword": "Katana Hydra"}, KATANA | {"cards": [{"name": "Hydra Card"}]}, False),
        ({"server": "RO"}, {}, False),
        ({"enabled": False}, {}, False),
        ({"type": "party"}, {}, False),
        ({"type": "megaphone"}, {}, False),
        ({"max_price": 500_000}, {"price": 500_000}, True),
        ({"max_price": 500_000}, {"price": 600_000}, False),
        ({"keyword": "Katana", "min_refine": 7}, KATANA | {"refine": 7}, True),
        ({"keyword": "Katana", "min_refine": 7}, KATANA | {"refine": 6}, False),
        ({"keyword": "+7 Katana"}, KATANA | {"refine": 8}, True),
        ({"keyword": "+7 Katana", "min_refine": 4}, KATANA | {"refine": 6}, False),
        ({"keyword": "Katana [4]"}, KATANA, True),
        ({"keyword": "Katana [3]"}, KATANA, False),
        ({"item_id": 4001}, {"item_name": "포링 카드"}, True),
        ({"item_id": 4001}, {"item_id": 4005, "item_name": "Santa Poring Card"}, False),
        ({"item_id": 4001}, KATANA | {"cards": [{"item_id": 4001, "name": "Poring Card"}]}, False),
        ({"type": "outfit", "keyword": "Crown"}, {"item_name": "Costume Crown"}, True),
        ({"type": "outfit", "keyword": "왕관"}, {"item_name": "의상 왕관"}, True),
        ({"type": "outfit"}, {}, False),
        ({"min_discount_percent": 1}, {"price": 1}, False),
    ],
)
async def test_matches_rule_conditions(session, user, match_events, rule, listing, is_match):
    await create_rule(session, user, **rule)
    await create_listing(session, **listing)

    assert len(await match_events()) == is_match


async def test_large_batch_matches_by_scan(session, user, match_events, monkeypatch):
    monkeypatch.setattr("stallwatch.alerts.rule_lookup.MAX_INDEXED_TEXT_LENGTH", 0)
    rule = await create_rule(session, user)
    for overrides in ({"keyword": "Elunium"}, {"server": "RO"}, {"enabled": False}):
        await create_rule(session, user, **overrides)
    await create_listing(session)

    assert [event.rule_id for event in await match_events()] == [rule.id]


async def test_matches_catalog_name(session, user, match_events):
    await create_item(session, id=909, name="Jellopy")
    await create_rule(session, user, keyword="Jellopy")
    await create_listing(session, item_id=909, item_name="젤로피")

    assert [event.title for event in await match_events()] == ["젤로피"]


async def test_outfit_rule_matches_costume_catalog(session, user, match_events):
    await create_item(session, id=2252, name="Wizard Hat", category=ItemCategory.COSTUME)
    await create_rule(session, user, type="outfit", keyword="Wizard Hat")
    await create_listing(session, item_id=2252, item_name="Wizard Hat")

    assert [event.kind for event in await match_events()] == ["outfit"]


async def test_event_names_item_price_and_map(session, user, match_events):
    rule = await create_rule(session, user, keyword="Katana")
    listing = await create_listing(session, **KATANA, refine=7, price=2_000_000)

    [event] = await match_events()

    await session.refresh(rule)
    assert (event.title, event.body) == ("+7 Katana [4]", "2,000,000 z · prontera")
    assert (event.ref_id, event.read, rule.last_fired_at) == (listing.id, False, event.created_at)


@pytest.mark.parametrize(
    ("price", "max_price", "bodies"),
    [
        (700_000, None, ["700,000 z · prontera · 평소보다 30% 저렴"]),
        (800_000, None, ["800,000 z · prontera · 평소보다 20% 저렴"]),
        (800_001, None, []),
        (700_000, 600_000, []),
        (1, None, ["1 z · prontera · 평소보다 99% 저렴"]),
    ],
)
async def test_deal_rule_compares_reference_price(session, match_events, price, max_price, bodies):
    user = await create_user(session, locale=Locale.KO)
    await create_rule(session, user, min_discount_percent=20, max_price=max_price)

    await create_listings(session, [1_000_000] * 5 + [price])

    assert [event.body for event in await match_events()] == bodies


async def test_freak_price_fires_rule(session, user, match_events):
    await create_rule(session, user, max_price=100_000)

    await create_listings(session, [1, 400_000, 420_000, 450_000, 480_000])

    assert [event.body.partition(" ·")[0] for event in await match_events()] == ["1 z"]


async def test_deal_rule_ignores_prices_of_other_refines(session, user, match_events):
    await create_rule(session, user, keyword="Katana", min_discount_percent=20)

    await create_listings(session, [2_000_000] * 5, **KATANA, refine=7)
    await create_listing(session, **KATANA, price=10_000)

    assert await match_events() == []


async def test_fires_once_per_listing_id(session, user, match_events):
    await create_rule(session, user, max_price=500_000)

    for price in (400_000, 400_000, 390_000, 600_000, 380_000):
        await create_listing(session, id="same", price=price)
        events = await match_events()

    assert [event.body for event in events] == ["400,000 z · prontera"]


async def test_fires_when_older_listing_is_repriced_into_match(session, user, match_events):
    await create_listing(session, id="same", price=600_000)
    await match_events()
    await create_rule(session, user, max_price=500_000)

    await create_listing(session, id="same", price=450_000)

    assert len(await match_events()) == 1


async def test_fires_when_details_arrive(session, user, match_events):
    await create_listing(session, id="same", **KATANA, has_details=False)
    await match_events()
    await create_rule(session, user, keyword="Hydra")

    await create_listing(session, id="same", **KATANA, cards=[{"name": "Hydra Card"}])

    assert len(await match_events()) == 1


async def test_new_rule_ignores_queued_targets(session, user, match_events):
    await create_listing(session)
    await create_megaphone(session)

    await create_rule(session, user)
    await create_rule(session, user, type="megaphone")

    assert await match_events() == []


async def test_new_rule_ignores_change_of_listing_that_matched(session, user, match_events):
    await create_listing(session, id="same", **KATANA, has_details=False)
    await match_events()
    await create_rule(session, user, keyword="Katana")

    await create_listing(session, id="same", **KATANA, cards=[{"name": "Hydra Card"}])

    assert await match_events() == []


async def test_edited_rule_applies_to_next_listing(session, user, member, match_events):
    rule = await create_rule(session, user, keyword="Elunium")
    await create_listing(session)
    await match_events()
    await member.patch(f"/alert-rules/{rule.id}", json={"keyword": "Poring"})

    listing = await create_listing(session)

    assert [event.ref_id for event in await match_events()] == [listing.id]


async def test_matches_megaphone_text(session, user, match_events):
    await create_rule(session, user, type="megaphone", keyword="+7 katana")
    await create_megaphone(session, text="Selling +7 Katana, whisper me")
    await create_megaphone(session, text="Selling Katana")

    [event] = await match_events()

    assert (event.title, event.body) == ("Loudmouth", "Selling +7 Katana, whisper me")


async def test_replays_batch_after_rollback(session, user, match_events):
    await create_rule(session, user)
    await create_listing(session)

    await match_next_batch(session)
    await session.rollback()

    assert len(await match_events()) == 1


async def test_account_deletion_during_matching_spares_other_users(
    session, session_factory, user, match_events
):
    leaving_user = await create_user(session)
    await create_rule(session, user)
    await create_rule(session, leaving_user)
    await create_listing(session)

    async with session_factory.begin() as deletion:
        await deletion.execute(delete(User).where(User.id == leaving_user.id))
        matching = asyncio.create_task(match_events())
        await asyncio.wait([matching], timeout=0.3)

    assert [event.user_id for event in await matching] == [user.id]


async def test_signals_inbox_of_each_user(session, user, database_url, match_events):
    payloads = asyncio.Queue()
    connection = await asyncpg.connect(database_url)
    await connection.add_listener(Channel.INBOX_CHANGED, lambda *args: payloads.put_nowait(args[3]))
    await create_rule(session, user)
    await create_listing(session)
    try:
        await match_events()
        await publish_inbox_changed(session, user_ids=[user.id] * (USER_IDS_PER_SIGNAL + 2))
        await session.commit()
        received = [await asyncio.wait_for(payloads.get(), 10) for _ in range(3)]
    finally:
        await connection.close()

    assert [payload.count(str(user.id)) for payload in received] == [1, USER_IDS_PER_SIGNAL, 2]


@pytest.mark.parametrize(
    ("age_days", "is_sold_out", "is_kept"), [(29, True, True), (31, False, True), (31, True, False)]
)
async def test_keeps_event_for_30_days_or_while_listed(
    session, user, job_context, match_events, time_machine, age_days, is_sold_out, is_kept
):
    await create_rule(session, user)
    await create_listing(session)
    await match_events()
    await session.execute(update(Listing).values(sold_out=is_sold_out))
    await session.commit()
    time_machine.move_to(get_current_time() + timedelta(days=age_days))

    await clean_up_alerts(job_context)

    assert len(await fetch_events(session)) == is_kept


@given(prefix=st.text(max_size=20), keyword=st.text(min_size=1, max_size=40), suffix=st.text())
def test_lookup_keys_cover_every_contained_keyword(prefix, keyword, suffix):
    assert keyword[:LOOKUP_KEY_LENGTH] in list_text_lookup_keys(prefix + keyword + suffix)
