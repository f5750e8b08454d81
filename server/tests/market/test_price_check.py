from tests.factories.market import create_listings, create_price_history

BLADE = {"item_id": 1108, "item_name": "Blade", "slots": 4}


async def test_compares_exact_then_same_then_neighboring_refines(session, get_json):
    await create_listings(session, [700, 800], **BLADE, refine=7, cards=[4035, 4043])
    await create_listings(session, [900], **BLADE, refine=7, cards=[4043, 4035])
    await create_listings(session, [600], **BLADE, refine=7, cards=[4035])
    await create_listings(session, [500], **BLADE, refine=7)
    await create_listings(session, [100, 200, 300], **BLADE, refine=6)

    check = await get_json("/market/price-check", itemId=1108, refine=7, cardIds=[4043, 4035])

    comparisons = [
        (row["kind"], row["refine"], row["sampleSize"], row["prices"])
        for row in check["comparisons"]
    ]
    assert comparisons == [
        ("exact", 7, 3, {"min": 700, "median": 800, "max": 900}),
        ("same_refine", 7, 5, {"min": 500, "median": 700, "max": 900}),
        ("neighboring_refine", 6, 3, {"min": 100, "median": 200, "max": 300}),
        ("neighboring_refine", 8, 0, None),
    ]


async def test_small_sample_gives_no_number(session, get_json):
    await create_listings(session, [100, 200], **BLADE)

    exact = (await get_json("/market/price-check", itemId=1108))["comparisons"][0]

    assert (exact["sampleSize"], exact["prices"]) == (2, None)


async def test_joke_price_is_left_out(session, get_json):
    await create_listings(session, [1, 400, 420, 450, 480], **BLADE)

    exact = (await get_json("/market/price-check", itemId=1108))["comparisons"][0]

    assert exact["prices"] == {"min": 400, "median": 435, "max": 480}


async def test_prices_each_loose_card_once(session, get_json):
    await create_price_history(session, [250, 250, 250], item_id=4035)
    await create_listings(session, [100, 200, 300], item_id=4035, item_name="Hydra Card")

    check = await get_json("/market/price-check", itemId=1108, cardIds=[4035, 4035])

    [card] = check["looseCards"]
    assert (card["item"]["name"], card["referencePrice"]) == ("Hydra Card", 250)
    assert card["prices"] == {"min": 100, "median": 200, "max": 300}


async def test_refuses_five_cards(client):
    parameters = {"server": "RO", "itemId": 1108, "cardIds": [4035] * 5}

    response = await client.get("/market/price-check", params=parameters)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["cardIds"])
