"""The shapes of saves. Skill rules and the costume catalog are checked by the app alone."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, field_validator

from stallwatch.schemas import ApiModel, CatalogId, InputText

SaveName = Annotated[InputText, Field(min_length=1, max_length=40)]
JobId = Annotated[InputText, Field(min_length=1, max_length=40)]
Level = Annotated[int, Field(ge=1, le=999)]
StyleIndex = Annotated[int, Field(ge=0, le=255)]


class Gender(StrEnum):
    MALE = "male"
    FEMALE = "female"


class SaveInput(ApiModel):
    name: SaveName
    job: JobId
    updated_at: AwareDatetime


class SaveIdentity(ApiModel):
    id: UUID
    user_id: UUID
    updated_at: datetime


class AllocatedSkill(ApiModel):
    skill_id: CatalogId
    level: Level


class SkillBuildInput(SaveInput):
    base_level: Level
    job_level: Level
    first_job_level: int | None = Field(default=None, ge=40, le=50)
    skills: list[AllocatedSkill] = Field(max_length=200)

    @field_validator("skills")
    @classmethod
    def reject_repeated_skills(cls, skills: list[AllocatedSkill]) -> list[AllocatedSkill]:
        if len({skill.skill_id for skill in skills}) < len(skills):
            raise ValueError("must not repeat a skillId")
        return skills


class SkillBuildResponse(SaveIdentity, SkillBuildInput):
    pass


class OutfitSlots(ApiModel):
    top: CatalogId | None = None
    mid: CatalogId | None = None
    low: CatalogId | None = None
    garment: CatalogId | None = None
    costume: CatalogId | None = None


class OutfitInput(SaveInput):
    gender: Gender
    hair: StyleIndex
    hair_color: StyleIndex
    slots: OutfitSlots


class OutfitResponse(SaveIdentity, OutfitInput):
    pass
