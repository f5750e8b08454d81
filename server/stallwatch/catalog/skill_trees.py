"""Resolves inheritance between skill trees, so that each job lists all that it can learn."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from stallwatch.catalog.models import Prerequisite
from stallwatch.catalog.records import JobRecord, JobSkillRecord


@dataclass(frozen=True, kw_only=True)
class TreeEntry:
    skill_id: int
    # Zero removes a skill that the job would inherit.
    max_level: int
    is_quest: bool
    is_inheritable: bool = True
    prerequisites: Sequence[Prerequisite]


@dataclass(frozen=True, kw_only=True)
class SkillTree:
    # Not recursive: a job inherits only the entries that these jobs declare themselves.
    inherited_job_ids: Sequence[str]
    entries: Sequence[TreeEntry]


def _collect_entries(job_id: str, trees: Mapping[str, SkillTree]) -> dict[int, TreeEntry]:
    inherited_entries = [
        entry
        for inherited_job_id in trees[job_id].inherited_job_ids
        for entry in trees[inherited_job_id].entries
        if entry.is_inheritable
    ]
    entries = {entry.skill_id: entry for entry in [*inherited_entries, *trees[job_id].entries]}
    return {skill_id: entry for skill_id, entry in entries.items() if entry.max_level > 0}


def flatten_skill_tree(job: JobRecord, trees: Mapping[str, SkillTree]) -> list[JobSkillRecord]:
    entries = _collect_entries(job.id, trees)
    parent_entries = _collect_entries(job.parent_id, trees) if job.parent_id else {}
    return [
        JobSkillRecord(
            job_id=job.id,
            skill_id=skill_id,
            position=position,
            tier=job.tier - 1 if skill_id in parent_entries else job.tier,
            max_level=entry.max_level,
            is_quest=entry.is_quest,
            prerequisites=[
                prerequisite
                for prerequisite in entry.prerequisites
                if prerequisite["skill_id"] in entries and prerequisite["level"] > 0
            ],
        )
        for position, (skill_id, entry) in enumerate(entries.items())
    ]
