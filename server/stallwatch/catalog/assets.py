"""Builds the app's bundled catalog. lib/catalog/types.ts declares the same shapes.

The catalog is split so that a screen decodes only what it shows, and sorted here so that the
phone does not have to.
"""

import gzip
import json
from collections.abc import Sequence
from pathlib import Path
from typing import Any

from stallwatch.catalog.classification import list_rule_icons
from stallwatch.catalog.records import Catalog, ItemRecord, JobRecord, MonsterRecord
from stallwatch.catalog.schemas import CatalogDrop, CatalogItem, CatalogMonster
from stallwatch.catalog.seed_items import read_costume_item_ids
from stallwatch.normalization import normalize_text

APP_ASSET_DIRECTORY = Path(__file__).parents[3] / "assets" / "data"
# An item's details are in shard `id % ITEM_SHARD_COUNT`. lib/catalog/assets.ts lists each shard.
ITEM_SHARD_COUNT = 8

JsonObject = dict[str, Any]


def _get_item_sort_key(item: ItemRecord) -> tuple[bool, str, int, int]:
    """Sort by name, with names such as "+5 Refine Ticket" after the alphabet."""
    return not item.name[0].isalpha(), item.name.casefold(), item.slots, item.id


def _build_item_summary(item: ItemRecord) -> JsonObject:
    return {
        "id": item.id,
        "name": item.name,
        "searchKey": normalize_text(item.name),
        "type": item.type,
        "subtype": item.subtype,
        "category": item.category,
        "icon": item.icon,
        "slots": item.slots,
        "equipLocations": item.equip_locations,
    }


def _build_monster(monster: MonsterRecord) -> JsonObject:
    return CatalogMonster.model_validate(monster).model_dump() | {
        "searchKey": normalize_text(monster.name),
        "aliasSearchKey": normalize_text(monster.alias or ""),
    }


def _build_skill_trees(catalog: Catalog) -> list[JsonObject]:
    jobs = {job.id: job for job in sorted(catalog.jobs, key=lambda job: job.position)}
    skills = {skill.id: skill for skill in catalog.skills}
    job_skills = sorted(catalog.job_skills, key=lambda job_skill: job_skill.position)

    def build_tiers(job: JobRecord) -> list[JsonObject]:
        earlier_tiers = build_tiers(jobs[job.parent_id]) if job.parent_id else []
        return [*earlier_tiers, {"name": job.name, "maxJobLevel": job.max_job_level}]

    def build_skills(job: JobRecord) -> list[JsonObject]:
        return [
            {
                **vars(skills[job_skill.skill_id]),
                "maxLevel": job_skill.max_level,
                "isQuest": job_skill.is_quest,
                "tier": job_skill.tier,
                "prerequisites": [
                    {"skillId": prerequisite["skill_id"], "level": prerequisite["level"]}
                    for prerequisite in job_skill.prerequisites
                ],
            }
            for job_skill in job_skills
            if job_skill.job_id == job.id
        ]

    return [
        {"id": job.id, "name": job.name, "tiers": build_tiers(job), "skills": build_skills(job)}
        for job in jobs.values()
    ]


def _build_item_shards(items: Sequence[ItemRecord]) -> dict[str, object]:
    return {
        f"item-details-{shard_index}.json.gz": [
            CatalogItem.model_validate(item).model_dump()
            for item in items
            if item.id % ITEM_SHARD_COUNT == shard_index
        ]
        for shard_index in range(ITEM_SHARD_COUNT)
    }


def build_assets(catalog: Catalog) -> dict[str, object]:
    """Return the JSON content of each asset by file name, whatever the order of the records."""
    items = sorted(catalog.items, key=_get_item_sort_key)
    monsters = sorted(
        catalog.monsters, key=lambda monster: (not monster.maps, monster.level, monster.id)
    )
    drops = sorted(catalog.drops, key=lambda drop: (-drop.rate, drop.monster_id, drop.position))
    return {
        "manifest.json": {"source": catalog.source},
        "icons.json": sorted(list_rule_icons() | {skill.icon for skill in catalog.skills}),
        "items.json.gz": [_build_item_summary(item) for item in items],
        "costumes.json.gz": [
            _build_item_summary(item) for item in items if item.id in read_costume_item_ids()
        ],
        "monsters.json.gz": [_build_monster(monster) for monster in monsters],
        "drops.json.gz": [CatalogDrop.model_validate(drop).model_dump() for drop in drops],
        "skill-trees.json.gz": _build_skill_trees(catalog),
        **_build_item_shards(items),
    }


def write_assets(catalog: Catalog, *, output_directory: Path) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    for file_name, content in build_assets(catalog).items():
        path = output_directory / file_name
        if path.suffix == ".gz":
            # Without a timestamp in the header, equal content gives equal bytes.
            with gzip.GzipFile(path, "wb", mtime=0) as file:
                file.write(json.dumps(content, separators=(",", ":")).encode())
        else:
            path.write_bytes(f"{json.dumps(content, indent=2)}\n".encode())
