from typing import Annotated

from fastapi import APIRouter, Query

from stallwatch.catalog import service
from stallwatch.catalog.schemas import (
    CatalogItem,
    CatalogItemDetail,
    CatalogMonster,
    CatalogMonsterDetail,
    ItemSearchParameters,
    MonsterSearchParameters,
)
from stallwatch.dependencies import DatabaseSession
from stallwatch.schemas import CatalogId, Page

router = APIRouter(tags=["catalog"])


@router.get("/items")
async def search_items(
    session: DatabaseSession, parameters: Annotated[ItemSearchParameters, Query()]
) -> Page[CatalogItem]:
    """List the items whose name contains `q`, in id order."""
    return await service.search_items(session, parameters=parameters)


@router.get("/items/{item_id}")
async def get_item(session: DatabaseSession, item_id: CatalogId) -> CatalogItemDetail:
    """Return an item and the drops that yield it, the best rate first."""
    return await service.fetch_item_detail(session, item_id=item_id)


@router.get("/monsters")
async def search_monsters(
    session: DatabaseSession, parameters: Annotated[MonsterSearchParameters, Query()]
) -> Page[CatalogMonster]:
    """List the monsters whose name or alias contains `q`, in id order."""
    return await service.search_monsters(session, parameters=parameters)


@router.get("/monsters/{monster_id}")
async def get_monster(session: DatabaseSession, monster_id: CatalogId) -> CatalogMonsterDetail:
    """Return a monster and its drops, the best rate first."""
    return await service.fetch_monster_detail(session, monster_id=monster_id)
