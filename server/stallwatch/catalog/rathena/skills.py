"""Converts jobs, skills and skill trees. Jobs are keyed by case-folded name, as in `entries`."""

import re
from collections.abc import Iterable, Mapping, Sequence

from stallwatch.catalog.classification import FALLBACK_SKILL_ICON
from stallwatch.catalog.rathena.checkout import Checkout
from stallwatch.catalog.rathena.entries import (
    JobLevelEntry,
    SkillEntry,
    SkillTreeEntry,
    TreeSkillEntry,
)
from stallwatch.catalog.records import JobRecord, SkillRecord
from stallwatch.catalog.seed_skills import read_seed_jobs, read_seed_skills
from stallwatch.catalog.skill_trees import SkillTree, TreeEntry

UNDESCRIBED_SKILL = "This skill is not described."

_NOVICE = "novice"
# A reborn novice or first class, such as Mage_High, earns the same pool as the job it repeats.
_REBORN_SUFFIX = "_high"
_MOUNTED_OR_BABY_PATTERN = re.compile(r"2$|baby")
_HIDDEN_SKILL_FLAGS = {"isspirit", "iswedding"}


def _format_job_id(job_key: str) -> str:
    return job_key.title()


def _format_job_name(job_key: str, seed_names: Mapping[str, str]) -> str:
    if job_key.endswith(_REBORN_SUFFIX):
        return f"High {_format_job_name(job_key.removesuffix(_REBORN_SUFFIX), seed_names)}"
    job_id = _format_job_id(job_key)
    return seed_names.get(job_id, job_id.replace("_", " ").replace("Supernovice", "Super Novice"))


def _list_inherited_keys(entry: SkillTreeEntry) -> list[str]:
    """Novice skills are paid from the novice's own pool, so later jobs do not list them."""
    is_novice = entry.job.removesuffix(_REBORN_SUFFIX) == _NOVICE
    return [job_key for job_key in entry.inherit if job_key != _NOVICE or is_novice]


def _find_parent_key(entry: SkillTreeEntry) -> str | None:
    if entry.job.endswith(_REBORN_SUFFIX):
        return None
    return next(iter(_list_inherited_keys(entry)), None)


def convert_jobs(
    checkout: Checkout,
    tree_entries: Sequence[SkillTreeEntry],
    level_entries: Iterable[JobLevelEntry],
) -> list[JobRecord]:
    level_caps = {
        job_key: entry.max_job_level
        for entry in level_entries
        if entry.max_job_level
        for job_key in entry.jobs
    }
    parent_keys = {
        entry.job: _find_parent_key(entry)
        for entry in tree_entries
        if entry.job in level_caps and not _MOUNTED_OR_BABY_PATTERN.search(entry.job)
    }
    first_class_keys = {job_key for job_key, parent_key in parent_keys.items() if not parent_key}
    seed_names = {job.id: job.name for job in read_seed_jobs()}
    jobs = []
    for position, (job_key, parent_key) in enumerate(parent_keys.items()):
        if parent_key and parent_key not in first_class_keys:
            cause = (
                f"the first job that {_format_job_id(job_key)} inherits, "
                f"{_format_job_id(parent_key)}, is not a first class with a MaxJobLevel"
            )
            raise checkout.create_error(SkillTreeEntry, cause)
        jobs.append(
            JobRecord(
                id=_format_job_id(job_key),
                position=position,
                name=_format_job_name(job_key, seed_names),
                tier=1 if parent_key else 0,
                parent_id=_format_job_id(parent_key) if parent_key else None,
                max_job_level=level_caps[job_key],
            )
        )
    return jobs


def convert_skill_trees(
    checkout: Checkout, tree_entries: Sequence[SkillTreeEntry], skill_entries: Iterable[SkillEntry]
) -> dict[str, SkillTree]:
    """Return the trees by job id, without soul-link and wedding skills."""
    skills = {skill.name: skill for skill in skill_entries}
    job_keys = {entry.job for entry in tree_entries}

    def find_skill(name: str) -> SkillEntry:
        if name.casefold() not in skills:
            cause = f"the skill {name!r} is not in {SkillEntry.relative_path}"
            raise checkout.create_error(SkillTreeEntry, cause)
        return skills[name.casefold()]

    def convert_entry(tree_skill: TreeSkillEntry) -> TreeEntry:
        skill = find_skill(tree_skill.name)
        return TreeEntry(
            skill_id=skill.id,
            max_level=skill.max_level if tree_skill.max_level is None else tree_skill.max_level,
            is_quest="isquest" in skill.flags,
            is_inheritable=not tree_skill.exclude,
            prerequisites=[
                {"skill_id": find_skill(requirement.name).id, "level": requirement.level}
                for requirement in tree_skill.requires
            ],
        )

    trees = {}
    for entry in tree_entries:
        inherited_keys = _list_inherited_keys(entry)
        if unknown_keys := set(inherited_keys) - job_keys:
            unknown_id = _format_job_id(min(unknown_keys))
            cause = f"{_format_job_id(entry.job)} inherits {unknown_id}, which has no tree"
            raise checkout.create_error(SkillTreeEntry, cause)
        trees[_format_job_id(entry.job)] = SkillTree(
            inherited_job_ids=[_format_job_id(job_key) for job_key in inherited_keys],
            entries=[
                convert_entry(tree_skill)
                for tree_skill in entry.tree
                if _HIDDEN_SKILL_FLAGS.isdisjoint(find_skill(tree_skill.name).flags)
            ],
        )
    return trees


def convert_skills(entries: Iterable[SkillEntry]) -> list[SkillRecord]:
    """Convert `entries`, keeping the seed catalog's text and glyph for the skills that it has."""
    seed_skills = {skill.id: skill for skill in read_seed_skills()}
    return [
        seed_skills.get(entry.id)
        or SkillRecord(
            id=entry.id,
            name=entry.description,
            description=UNDESCRIBED_SKILL,
            icon=FALLBACK_SKILL_ICON,
        )
        for entry in entries
    ]
