from collections import Counter

import pytest
from sqlalchemy import func, select, update

from stallwatch.catalog.models import CatalogSource, Item, ItemCategory
from stallwatch.catalog.seed_catalog import load_seed_catalog, read_seed_catalog
from stallwatch.catalog.seed_items import read_costume_item_ids
from stallwatch.catalog.seed_monsters import format_item_label
from stallwatch.catalog.storage import fetch_catalog, replace_catalog


@pytest.fixture(scope="module")
def catalog():
    return read_seed_catalog()


def test_has_600_described_items(catalog):
    assert len([item for item in catalog.items if item.description]) == len(catalog.items) >= 600


def test_has_120_cards_with_effects(catalog):
    cards = [item for item in catalog.items if item.type == "Card" and not item.subtype]
    assert len([card for card in cards if card.card_effect]) == len(cards) >= 120


def test_has_150_monsters_with_maps_and_drops(catalog):
    ids_with_maps = {monster.id for monster in catalog.monsters if monster.maps}
    assert len(ids_with_maps & {drop.monster_id for drop in catalog.drops}) >= 150


def test_item_labels_are_unambiguous(catalog):
    label_counts = Counter(format_item_label(item) for item in catalog.items)
    assert [label for label, count in label_counts.items() if count > 1] == []


def test_costume_category_is_the_list_of_drawn_items(catalog):
    costume_ids = {item.id for item in catalog.items if item.category == ItemCategory.COSTUME}
    assert costume_ids == read_costume_item_ids()


async def test_load_restores_changed_item(session):
    await load_seed_catalog(session)
    await session.execute(update(Item).where(Item.id == 985).values(name="Outdated"))

    await load_seed_catalog(session)

    assert await session.scalar(select(Item.name).where(Item.id == 985)) == "Elunium"


async def test_load_keeps_imported_catalog(session, imported_catalog):
    await replace_catalog(session, catalog=imported_catalog)

    await load_seed_catalog(session)

    assert (await fetch_catalog(session)).source == CatalogSource.RATHENA
    assert await session.scalar(select(func.count(Item.id))) == len(imported_catalog.items)
