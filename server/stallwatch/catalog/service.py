from collections.abc import Sequence
from typing import TypeVar

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.catalog.models import Drop, Item, Monster
from stallwatch.catalog.schemas import (
    CatalogDrop,
    CatalogItem,
    CatalogItemDetail,
    CatalogMonster,
    CatalogMonsterDetail,
    ItemSearchParameters,
    MonsterSearchParameters,
)
from stallwatch.errors import NotFoundError
from stallwatch.normalization import normalize_text
from stallwatch.pagination import PageParameters, decode_cursor, split_page
from stallwatch.schemas import CatalogId, Page

ModelT = TypeVar("ModelT", Item, Monster)

_ID_KEY: TypeAdapter[tuple[int]] = TypeAdapter(tuple[CatalogId])


async def _fetch_page_by_id(
    session: AsyncSession,
    model: type[ModelT],
    *,
    name_condition: ColumnElement[bool],
    filters: dict[str, object],
    page: PageParameters,
) -> tuple[Sequence[ModelT], str | None]:
    statement = select(model).where(name_condition).filter_by(**filters)
    if page.cursor:
        (last_id,) = decode_cursor(page.cursor, _ID_KEY)
        statement = statement.where(model.id > last_id)
    rows = await session.scalars(statement.order_by(model.id).limit(page.limit + 1))
    return split_page(rows.all(), limit=page.limit, get_sort_key=lambda row: (row.id,))


async def _fetch_drops(session: AsyncSession, condition: ColumnElement[bool]) -> list[CatalogDrop]:
    drops = await session.scalars(
        select(Drop).where(condition).order_by(Drop.rate.desc(), Drop.monster_id, Drop.position)
    )
    return [CatalogDrop.model_validate(drop) for drop in drops]


async def search_items(
    session: AsyncSession, *, parameters: ItemSearchParameters
) -> Page[CatalogItem]:
    items, next_cursor = await _fetch_page_by_id(
        session,
        Item,
        name_condition=Item.normalized_name.contains(normalize_text(parameters.q), autoescape=True),
        filters=parameters.model_dump(include={"type", "category"}, exclude_none=True),
        page=parameters,
    )
    return Page(items=[CatalogItem.model_validate(item) for item in items], next_cursor=next_cursor)


async def search_monsters(
    session: AsyncSession, *, parameters: MonsterSearchParameters
) -> Page[CatalogMonster]:
    keyword = normalize_text(parameters.q)
    monsters, next_cursor = await _fetch_page_by_id(
        session,
        Monster,
        name_condition=Monster.normalized_name.contains(keyword, autoescape=True)
        | Monster.normalized_alias.contains(keyword, autoescape=True),
        filters=parameters.model_dump(include={"element", "race", "size"}, exclude_none=True),
        page=parameters,
    )
    return Page(
        items=[CatalogMonster.model_validate(monster) for monster in monsters],
        next_cursor=next_cursor,
    )


async def fetch_item_detail(session: AsyncSession, *, item_id: int) -> CatalogItemDetail:
    item = await session.get(Item, item_id)
    if item is None:
        raise NotFoundError(f"The catalog has no item {item_id}.")
    return CatalogItemDetail(
        **dict(CatalogItem.model_validate(item)),
        dropped_by=await _fetch_drops(session, Drop.item_id == item_id),
    )


async def fetch_monster_detail(session: AsyncSession, *, monster_id: int) -> CatalogMonsterDetail:
    monster = await session.get(Monster, monster_id)
    if monster is None:
        raise NotFoundError(f"The catalog has no monster {monster_id}.")
    return CatalogMonsterDetail(
        **dict(CatalogMonster.model_validate(monster)),
        drops=await _fetch_drops(session, Drop.monster_id == monster_id),
    )
