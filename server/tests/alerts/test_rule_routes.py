import asyncio

import pytest

from stallwatch.alerts.rule_keywords import list_rule_keywords
from stallwatch.alerts.rule_service import MAX_STORED_RULES
from stallwatch.game_server import GameServer
from tests.factories.accounts import create_user
from tests.factories.alerts import create_event, create_rule, fetch_events
from tests.factories.catalog import create_item

RULE = {"type": "listing", "keyword": "Poring Card", "server": "RoZ"}


async def create_rules(session, user, rule_count, **overrides):
    return [
        await create_rule(session, user, keyword=f"Item {index}", **overrides)
        for index in range(rule_count)
    ]


async def list_rules(member):
    return (await member.get("/alert-rules", params={"limit": 100})).json()["items"]


def build_batch(*keywords):
    return {"rules": [{"type": "outfit", "keyword": text, "server": "RO"} for text in keywords]}


async def test_lists_created_rule(member):
    conditions = RULE | {"itemId": 4001, "maxPrice": 500_000, "minDiscountPercent": 20}

    response = await member.post("/alert-rules", json=conditions)

    assert response.status_code == 201
    assert response.json().items() >= (conditions | {"enabled": True, "lastFiredAt": None}).items()
    assert await list_rules(member) == [response.json()]


@pytest.mark.parametrize(
    ("changes", "icon"),
    [({"keyword": "elunium"}, "ore"), ({"itemId": 985}, "ore"), ({"keyword": "Elu"}, None)],
)
async def test_takes_icon_of_named_item(session, member, changes, icon):
    await create_item(session, id=985, name="Elunium", icon="ore")

    assert (await member.post("/alert-rules", json=RULE | changes)).json()["icon"] == icon


async def test_requires_sign_in(client):
    assert (await client.post("/alert-rules", json=RULE)).status_code == 401


@pytest.mark.parametrize(
    ("changes", "field"),
    [
        ({"keyword": "a"}, "keyword"),
        ({"keyword": " a  "}, "keyword"),
        ({"keyword": "가" * 41}, "keyword"),
        ({"keyword": "Por\x00ing"}, "keyword"),
        ({"keyword": "+7 [4]"}, "keyword"),
        ({"keyword": None}, "keyword"),
        ({"server": "EU"}, "server"),
        ({"maxPrice": 0}, "maxPrice"),
        ({"maxPrice": 10**30}, "maxPrice"),
        ({"minRefine": 21}, "minRefine"),
        ({"minDiscountPercent": 100}, "minDiscountPercent"),
        ({"itemId": 2**31}, "itemId"),
        ({"type": "party", "maxPrice": 100}, "maxPrice"),
        ({"type": "megaphone", "itemId": 4001}, "itemId"),
    ],
)
async def test_names_invalid_field(session, user, member, changes, field):
    rule = await create_rule(session, user)

    creation = await member.post("/alert-rules", json=RULE | changes)
    update = await member.patch(f"/alert-rules/{rule.id}", json=changes)

    assert (creation.status_code, list(creation.json()["fields"])) == (422, [field])
    assert (update.status_code, list(update.json()["fields"])) == (422, [field])


async def test_rejects_21st_enabled_rule(session, user, member):
    await create_rules(session, user, 20)

    response = await member.post("/alert-rules", json=RULE)

    assert (response.status_code, response.json()["code"]) == (409, "alert_rule_limit_reached")


async def test_rejects_enabling_21st_rule(session, user, member):
    await create_rules(session, user, 20)
    rule = await create_rule(session, user, enabled=False)

    response = await member.patch(f"/alert-rules/{rule.id}", json={"enabled": True})

    assert response.status_code == 409
    assert (await member.get(f"/alert-rules/{rule.id}")).json()["enabled"] is False


async def test_saves_disabled_rule_at_limit(session, user, member):
    await create_rules(session, user, 20)

    assert (await member.post("/alert-rules", json=RULE | {"enabled": False})).status_code == 201


async def test_edits_rule_at_limit(session, user, member):
    rules = await create_rules(session, user, 20)

    response = await member.patch(
        f"/alert-rules/{rules[0].id}", json={"maxPrice": 900, "enabled": True}
    )

    assert (response.status_code, response.json()["maxPrice"]) == (200, 900)


async def test_holds_limit_under_concurrent_requests(session, user, member):
    await create_rules(session, user, 18)
    disabled_rules = await create_rules(session, user, 4, enabled=False)

    await asyncio.gather(
        *(member.post("/alert-rules", json=RULE) for _ in range(4)),
        *(member.patch(f"/alert-rules/{r.id}", json={"enabled": True}) for r in disabled_rules),
    )

    assert sum(rule["enabled"] for rule in await list_rules(member)) == 20


async def test_limits_stored_rules(session, user, member):
    await create_rules(session, user, MAX_STORED_RULES, enabled=False)

    response = await member.post("/alert-rules", json=RULE)

    assert (response.status_code, response.json()["code"]) == (409, "too_many_alert_rules")


async def test_update_clears_only_null_fields(session, user, member):
    rule = await create_rule(session, user, max_price=900, min_refine=7)

    body = (await member.patch(f"/alert-rules/{rule.id}", json={"maxPrice": None})).json()

    assert (body["maxPrice"], body["minRefine"]) == (None, 7)


async def test_new_type_drops_conditions_that_it_lacks(session, user, member):
    rule = await create_rule(session, user, max_price=900, item_id=4001)

    body = (await member.patch(f"/alert-rules/{rule.id}", json={"type": "party"})).json()

    assert (body["type"], body["maxPrice"], body["itemId"]) == ("party", None, None)


async def test_new_keyword_drops_exact_item(session, user, member):
    rule = await create_rule(session, user, item_id=4001)

    body = (await member.patch(f"/alert-rules/{rule.id}", json={"keyword": "Katana"})).json()

    assert body["itemId"] is None


async def test_deleting_rule_keeps_its_events(session, user, member):
    rule = await create_rule(session, user)
    await create_event(session, user, rule_id=rule.id)

    response = await member.delete(f"/alert-rules/{rule.id}")

    assert (response.status_code, await list_rules(member)) == (204, [])
    assert [event.rule_id for event in await fetch_events(session)] == [None]


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_hides_rule_of_other_user(session, member, method):
    rule = await create_rule(session, await create_user(session))

    response = await member.request(method, f"/alert-rules/{rule.id}", json={"enabled": False})

    assert (response.status_code, await list_rules(member)) == (404, [])


async def test_batch_creates_nothing_past_limit(session, user, member):
    await create_rules(session, user, 19)

    response = await member.post("/alert-rules/batch", json=build_batch("Crown", "Wizard Hat"))

    assert (response.status_code, len(await list_rules(member))) == (409, 19)


async def test_batch_enables_identical_rule_in_place_of_duplicate(session, user, member):
    await create_rule(session, user, type="outfit", keyword="Crown", server="RO", enabled=False)

    await member.post("/alert-rules/batch", json=build_batch("Crown", "Wizard Hat", "Wizard Hat"))

    rules = [(rule["keyword"], rule["enabled"]) for rule in await list_rules(member)]
    assert rules == [("Wizard Hat", True), ("Crown", True)]


async def test_crawl_keywords_rank_enabled_item_rules(session, user):
    for keyword in ("Elunium", "+7 Katana [4]", "Katana", "KATANA"):
        await create_rule(session, user, keyword=keyword)
    await create_rule(session, user, keyword="Disabled", enabled=False)
    await create_rule(session, user, keyword="Other server", server="RO")
    await create_rule(session, user, keyword="Glast Heim", type="party")

    keywords = await list_rule_keywords(session, server=GameServer.ROZ)

    assert keywords == [("Katana", "katana", 3), ("Elunium", "elunium", 1)]
