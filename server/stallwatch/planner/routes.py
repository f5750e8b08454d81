from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import APIRouter, Query

from stallwatch.accounts.dependencies import Member
from stallwatch.dependencies import DatabaseSession
from stallwatch.pagination import PageParameters
from stallwatch.planner import service
from stallwatch.planner.models import Save, SaveKind
from stallwatch.planner.schemas import (
    OutfitInput,
    OutfitResponse,
    SaveIdentity,
    SkillBuildInput,
    SkillBuildResponse,
)
from stallwatch.schemas import Page

ResponseT = TypeVar("ResponseT", bound=SaveIdentity)

router = APIRouter(tags=["planner"])


def _serialize_save(save: Save, response_type: type[ResponseT]) -> ResponseT:
    identity = SaveIdentity.model_validate(save).model_dump()
    return response_type.model_validate((save.content or {}) | identity)


@router.get("/skill-builds")
async def list_skill_builds(
    page: Annotated[PageParameters, Query()], user: Member, session: DatabaseSession
) -> Page[SkillBuildResponse]:
    saves, next_cursor = await service.list_saves(
        session, user_id=user.id, kind=SaveKind.SKILL_BUILD, page=page
    )
    items = [_serialize_save(save, SkillBuildResponse) for save in saves]
    return Page(items=items, next_cursor=next_cursor)


@router.put("/skill-builds/{save_id}")
async def put_skill_build(
    save_id: UUID, body: SkillBuildInput, user: Member, session: DatabaseSession
) -> SkillBuildResponse:
    """Create or replace a build. The response is the version with the later `updatedAt`."""
    save = await service.put_save(
        session, user_id=user.id, kind=SaveKind.SKILL_BUILD, save_id=save_id, body=body
    )
    return _serialize_save(save, SkillBuildResponse)


@router.delete("/skill-builds/{save_id}", status_code=204)
async def delete_skill_build(save_id: UUID, user: Member, session: DatabaseSession) -> None:
    await service.delete_save(session, user_id=user.id, kind=SaveKind.SKILL_BUILD, save_id=save_id)


@router.get("/outfits")
async def list_outfits(
    page: Annotated[PageParameters, Query()], user: Member, session: DatabaseSession
) -> Page[OutfitResponse]:
    saves, next_cursor = await service.list_saves(
        session, user_id=user.id, kind=SaveKind.OUTFIT, page=page
    )
    items = [_serialize_save(save, OutfitResponse) for save in saves]
    return Page(items=items, next_cursor=next_cursor)


@router.put("/outfits/{save_id}")
async def put_outfit(
    save_id: UUID, body: OutfitInput, user: Member, session: DatabaseSession
) -> OutfitResponse:
    """Create or replace an outfit. The response is the version with the later `updatedAt`."""
    save = await service.put_save(
        session, user_id=user.id, kind=SaveKind.OUTFIT, save_id=save_id, body=body
    )
    return _serialize_save(save, OutfitResponse)


@router.delete("/outfits/{save_id}", status_code=204)
async def delete_outfit(save_id: UUID, user: Member, session: DatabaseSession) -> None:
    await service.delete_save(session, user_id=user.id, kind=SaveKind.OUTFIT, save_id=save_id)
