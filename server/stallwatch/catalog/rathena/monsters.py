"""Converts monster entries and their drop tables."""

from collections import Counter
from collections.abc import Iterable, Iterator, Mapping
from decimal import Decimal

from stallwatch.catalog.classification import select_monster_icon
from stallwatch.catalog.rathena.checkout import Checkout
from stallwatch.catalog.rathena.entries import ItemEntry, MonsterEntry
from stallwatch.catalog.records import DropRecord, MonsterRecord


def convert_monster(entry: MonsterEntry, spawn_counts: Mapping[str, Counter[str]]) -> MonsterRecord:
    populations: Counter[str] = Counter()
    for monster_key in (str(entry.id), entry.aegis_name):
        populations.update(spawn_counts.get(monster_key))
    return MonsterRecord(
        id=entry.id,
        name=entry.name,
        alias=entry.japanese_name if entry.japanese_name != entry.name else None,
        icon=select_monster_icon(name=entry.name, race=entry.race),
        level=entry.level,
        hp=entry.hp,
        element=entry.element,
        element_level=entry.element_level,
        race=entry.race,
        size=entry.size,
        is_mvp="mvp" in entry.modes,
        maps=[map_code for map_code, _ in populations.most_common()],
    )


def convert_drops(
    checkout: Checkout, monsters: Iterable[MonsterEntry], items: Iterable[ItemEntry]
) -> Iterator[DropRecord]:
    item_ids = {item.aegis_name: item.id for item in items}
    for monster in monsters:
        for position, drop in enumerate(monster.drops + monster.mvp_drops):
            item_id = item_ids.get(drop.item.casefold())
            if item_id is None:
                cause = f"monster {monster.id} drops {drop.item!r}, which is no item's AegisName"
                raise checkout.create_error(MonsterEntry, cause)
            if drop.rate > 0:
                yield DropRecord(
                    monster_id=monster.id,
                    position=position,
                    item_id=item_id,
                    rate=Decimal(drop.rate) / 100,
                    is_mvp_reward=position >= len(monster.drops),
                )
