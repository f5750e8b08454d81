"""Writes and reads a whole catalog."""

from collections.abc import Sequence
from dataclasses import fields
from typing import TYPE_CHECKING, TypeVar

from sqlalchemy import delete, insert, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.catalog.models import (
    CatalogSource,
    CatalogState,
    Drop,
    Item,
    Job,
    JobSkill,
    Monster,
    Skill,
)
from stallwatch.catalog.records import (
    Catalog,
    DropRecord,
    ItemRecord,
    JobRecord,
    JobSkillRecord,
    MonsterRecord,
    SkillRecord,
)
from stallwatch.database import Base

if TYPE_CHECKING:
    from _typeshed import DataclassInstance

RecordT = TypeVar("RecordT", bound="DataclassInstance")


async def lock_catalog(session: AsyncSession) -> CatalogSource | None:
    """Exclude other whole-catalog transactions, and return the stored catalog's source.

    Requests are not blocked: they see the previous catalog until the transaction commits.
    """
    await session.execute(text(f"LOCK TABLE {CatalogState.__tablename__} IN EXCLUSIVE MODE"))
    return await session.scalar(select(CatalogState.source))


async def replace_catalog(session: AsyncSession, *, catalog: Catalog) -> None:
    await lock_catalog(session)
    # Referenced tables come first.
    tables: dict[type[Base], Sequence[object]] = {
        Item: catalog.items,
        Monster: catalog.monsters,
        Drop: catalog.drops,
        Job: catalog.jobs,
        Skill: catalog.skills,
        JobSkill: catalog.job_skills,
    }
    await session.execute(delete(CatalogState))
    for model in reversed(tables):
        await session.execute(delete(model))
    # On the connection, rows with and without nulls share one batch; the ORM would split them.
    connection = await session.connection()
    for model, records in tables.items():
        if records:
            await connection.execute(insert(model), [vars(record) for record in records])
    await session.execute(insert(CatalogState).values(source=catalog.source))


async def _fetch_records(
    session: AsyncSession, model: type[Base], record_type: type[RecordT]
) -> list[RecordT]:
    columns = [model.__table__.c[field.name] for field in fields(record_type)]
    rows = await session.execute(select(*columns))
    return [record_type(**row._asdict()) for row in rows]


async def fetch_catalog(session: AsyncSession) -> Catalog | None:
    """Return the stored catalog in no particular order, or None if none was stored."""
    source = await lock_catalog(session)
    if source is None:
        return None
    return Catalog(
        source=source,
        items=await _fetch_records(session, Item, ItemRecord),
        monsters=await _fetch_records(session, Monster, MonsterRecord),
        drops=await _fetch_records(session, Drop, DropRecord),
        jobs=await _fetch_records(session, Job, JobRecord),
        skills=await _fetch_records(session, Skill, SkillRecord),
        job_skills=await _fetch_records(session, JobSkill, JobSkillRecord),
    )
