from collections import Counter
from typing import TypeVar

from stallwatch.catalog.models import CatalogSource
from stallwatch.catalog.rathena.checkout import Checkout
from stallwatch.catalog.rathena.entries import (
    DatabaseEntry,
    ItemEntry,
    JobLevelEntry,
    MonsterEntry,
    SkillEntry,
    SkillTreeEntry,
)
from stallwatch.catalog.rathena.items import convert_items
from stallwatch.catalog.rathena.monsters import convert_drops, convert_monster
from stallwatch.catalog.rathena.script_effects import ScriptDescriber
from stallwatch.catalog.rathena.skills import convert_jobs, convert_skill_trees, convert_skills
from stallwatch.catalog.rathena.spawns import read_spawn_counts
from stallwatch.catalog.records import Catalog
from stallwatch.catalog.skill_trees import flatten_skill_tree

EntryT = TypeVar("EntryT", bound=DatabaseEntry)


def _read_unique_entries(checkout: Checkout, entry_type: type[EntryT], key: str) -> list[EntryT]:
    entries = checkout.read_entries(entry_type)
    [(value, count)] = Counter(getattr(entry, key) for entry in entries).most_common(1)
    if count > 1:
        raise checkout.create_error(entry_type, f"{count} entries have the {key.title()} {value}")
    return entries


def read_rathena_catalog(checkout: Checkout) -> Catalog:
    """Read and validate the whole checkout. Raises `CatalogFileError`."""
    items = _read_unique_entries(checkout, ItemEntry, "id")
    monsters = _read_unique_entries(checkout, MonsterEntry, "id")
    skills = _read_unique_entries(checkout, SkillEntry, "id")
    tree_entries = _read_unique_entries(checkout, SkillTreeEntry, "job")
    trees = convert_skill_trees(checkout, tree_entries, skills)
    jobs = convert_jobs(checkout, tree_entries, checkout.read_entries(JobLevelEntry))
    job_skills = [job_skill for job in jobs for job_skill in flatten_skill_tree(job, trees)]
    learnable_skill_ids = {job_skill.skill_id for job_skill in job_skills}
    spawn_counts = read_spawn_counts(checkout)
    describer = ScriptDescriber(
        {
            "item": {key: item.name for item in items for key in (str(item.id), item.aegis_name)},
            "monster": {str(monster.id): monster.name for monster in monsters},
            "skill": {
                key: skill.description for skill in skills for key in (str(skill.id), skill.name)
            },
        }
    )
    return Catalog(
        source=CatalogSource.RATHENA,
        items=convert_items(items, describer),
        monsters=[convert_monster(monster, spawn_counts) for monster in monsters],
        drops=list(convert_drops(checkout, monsters, items)),
        jobs=jobs,
        skills=convert_skills(skill for skill in skills if skill.id in learnable_skill_ids),
        job_skills=job_skills,
    )
