"""Reads the seed catalog's monsters and their drop tables."""

from decimal import Decimal

from stallwatch.catalog.classification import select_monster_icon
from stallwatch.catalog.records import DropRecord, ItemRecord, MonsterRecord
from stallwatch.catalog.seed_items import read_seed_items
from stallwatch.catalog.seed_tables import read_seed_table, split_pairs


def format_item_label(item: ItemRecord) -> str:
    """Return the name by which a drop table refers to `item`, such as `Knife [4]`."""
    return f"{item.name} [{item.slots}]" if item.slots else item.name


def _parse_monster(row: dict[str, str]) -> MonsterRecord:
    element, element_level = row["element"].split()
    return MonsterRecord(
        id=int(row["id"]),
        name=row["name"],
        alias=None,
        icon=select_monster_icon(name=row["name"], race=row["race"]),
        level=int(row["level"]),
        hp=int(row["hp"]),
        element=element,
        element_level=int(element_level),
        race=row["race"],
        size=row["size"],
        is_mvp=bool(row["is_mvp"]),
        maps=row["maps"].split(),
    )


def read_seed_monsters() -> list[MonsterRecord]:
    return [_parse_monster(row) for row in read_seed_table("monsters")]


def read_seed_drops() -> list[DropRecord]:
    item_ids = {format_item_label(item): item.id for item in read_seed_items()}
    drops = []
    for row in read_seed_table("monsters"):
        regular_drops = split_pairs(row["drops"])
        for position, (label, rate) in enumerate(regular_drops + split_pairs(row["mvp_rewards"])):
            drops.append(
                DropRecord(
                    monster_id=int(row["id"]),
                    position=position,
                    item_id=item_ids[label],
                    rate=Decimal(rate),
                    is_mvp_reward=position >= len(regular_drops),
                )
            )
    return drops
