"""Statements over thousands of rows or keys."""

from collections.abc import Collection, Mapping, Sequence
from operator import itemgetter
from typing import Any

from sqlalchemy import ColumnElement, Table, any_, bindparam, delete, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from stallwatch.database import Base


def get_table(model: type[Base]) -> Table:
    """Statements on a table skip the ORM's per-row bookkeeping."""
    return model.metadata.tables[model.__tablename__]


def build_any_condition(
    column: InstrumentedAttribute[Any], values: Collection[Any]
) -> ColumnElement[bool]:
    """Like `column.in_(values)`, with one array parameter: a statement takes at most 32,767."""
    return column == any_(literal(list(values), ARRAY(column.type)))


async def upsert_rows(
    session: AsyncSession, model: type[Base], rows: Sequence[Mapping[str, Any]]
) -> None:
    """Insert `rows`, or overwrite the stored rows that have their primary keys."""
    if not rows:
        return
    table = get_table(model)
    statement = insert(table)
    statement = statement.on_conflict_do_update(
        index_elements=table.primary_key,
        set_={
            column.name: statement.excluded[column.name]
            for column in table.columns
            if not column.primary_key
        },
    )
    await session.execute(statement, rows)


async def synchronize_rows(
    session: AsyncSession,
    model: type[Base],
    rows: Sequence[Mapping[str, Any]],
    *,
    scope: ColumnElement[bool],
) -> bool:
    """Make the stored rows in `scope` equal `rows`. Return whether anything had to be written."""
    table = get_table(model)
    key_names = [column.name for column in table.primary_key]
    get_key = itemgetter(*key_names)
    result = await session.execute(select(table).where(scope))
    column_names = list(result.keys())
    stored_rows = [dict(zip(column_names, row, strict=True)) for row in result]
    stored_by_key = {get_key(row): row for row in stored_rows}

    changed_rows = [row for row in rows if stored_by_key.pop(get_key(row), None) != row]
    await upsert_rows(session, model, changed_rows)
    if obsolete_rows := list(stored_by_key.values()):
        has_key = (table.columns[name] == bindparam(name) for name in key_names)
        await session.execute(delete(table).where(*has_key), obsolete_rows)
    return bool(changed_rows or obsolete_rows)
