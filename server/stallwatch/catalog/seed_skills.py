"""Reads the seed catalog's jobs, skills and skill trees."""

from collections import defaultdict

from stallwatch.catalog.records import JobRecord, JobSkillRecord, SkillRecord
from stallwatch.catalog.seed_tables import read_seed_table, split_pairs
from stallwatch.catalog.skill_trees import SkillTree, TreeEntry, flatten_skill_tree


def read_seed_jobs() -> list[JobRecord]:
    return [
        JobRecord(
            id=row["id"],
            position=position,
            name=row["name"],
            tier=1 if row["parent_id"] else 0,
            parent_id=row["parent_id"] or None,
            max_job_level=int(row["max_job_level"]),
        )
        for position, row in enumerate(read_seed_table("jobs"))
    ]


def read_seed_skills() -> list[SkillRecord]:
    return [
        SkillRecord(
            id=int(row["id"]), name=row["name"], description=row["description"], icon=row["icon"]
        )
        for row in read_seed_table("skills")
    ]


def read_seed_job_skills() -> list[JobSkillRecord]:
    skill_ids = {skill.name: skill.id for skill in read_seed_skills()}
    entries_by_job_id = defaultdict(list)
    for row in read_seed_table("skill_trees"):
        entries_by_job_id[row["job_id"]].append(
            TreeEntry(
                skill_id=skill_ids[row["skill"]],
                max_level=int(row["max_level"]),
                is_quest=bool(row["is_quest"]),
                prerequisites=[
                    {"skill_id": skill_ids[name], "level": int(level)}
                    for name, level in split_pairs(row["prerequisites"])
                ],
            )
        )
    jobs = read_seed_jobs()
    trees = {
        job.id: SkillTree(
            inherited_job_ids=[job.parent_id] if job.parent_id else [],
            entries=entries_by_job_id[job.id],
        )
        for job in jobs
    }
    return [job_skill for job in jobs for job_skill in flatten_skill_tree(job, trees)]
