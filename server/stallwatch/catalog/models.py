from collections.abc import Callable
from decimal import Decimal
from enum import StrEnum
from typing import TypedDict

from sqlalchemy import CheckConstraint, ForeignKey, Numeric, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.engine.default import DefaultExecutionContext
from sqlalchemy.orm import Mapped, mapped_column

from stallwatch.database import Base
from stallwatch.normalization import normalize_text


def _normalize_column(column_name: str) -> Callable[[DefaultExecutionContext], str]:
    """Return a column default that is the normalized form of the row's `column_name`."""

    def get_default(context: DefaultExecutionContext) -> str:
        row = context.get_current_parameters()  # type: ignore[no-untyped-call]
        return normalize_text(row.get(column_name) or "")

    return get_default


class CatalogSource(StrEnum):
    SEED = "seed"
    RATHENA = "rathena"


class CatalogState(Base):
    """The origin of the stored catalog. The table has one row once a catalog is stored."""

    __tablename__ = "catalog_state"

    source: Mapped[CatalogSource] = mapped_column(primary_key=True)


class ItemCategory(StrEnum):
    """The grouping of the market's category tiles. It also selects an item's tile color."""

    WEAPON = "weapon"
    ARMOR = "armor"
    CARD = "card"
    COSTUME = "costume"
    USABLE = "usable"
    OTHER = "other"


class Item(Base):
    __tablename__ = "items"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    normalized_name: Mapped[str] = mapped_column(default=_normalize_column("name"))
    # rAthena's `Type` and `SubType`, such as "Weapon" and "1hSword", or "Card" and "Enchant".
    type: Mapped[str]
    subtype: Mapped[str | None]
    category: Mapped[ItemCategory]
    # The name of the item's glyph in the app.
    icon: Mapped[str]
    slots: Mapped[int]
    weight: Mapped[Decimal] = mapped_column(Numeric(8, 1))
    equip_locations: Mapped[list[str]] = mapped_column(ARRAY(Text))
    description: Mapped[str]
    card_effect: Mapped[str | None]
    sprite_url: Mapped[str | None]
    attack: Mapped[int | None]
    defense: Mapped[int | None]
    required_level: Mapped[int | None]
    is_tradable: Mapped[bool] = mapped_column(default=True)


class Monster(Base):
    __tablename__ = "monsters"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    normalized_name: Mapped[str] = mapped_column(default=_normalize_column("name"))
    # Another name that players know the monster by.
    alias: Mapped[str | None]
    normalized_alias: Mapped[str] = mapped_column(default=_normalize_column("alias"))
    icon: Mapped[str]
    level: Mapped[int]
    hp: Mapped[int]
    element: Mapped[str]
    element_level: Mapped[int]
    race: Mapped[str]
    size: Mapped[str]
    is_mvp: Mapped[bool]
    # Map codes such as "prt_fild08", the most populated first.
    maps: Mapped[list[str]] = mapped_column(ARRAY(Text))


class Drop(Base):
    """One row of a drop table. A monster can drop the same item in several rows."""

    __tablename__ = "drops"
    __table_args__ = (CheckConstraint("rate > 0 AND rate <= 100", name="rate_is_percentage"),)

    monster_id: Mapped[int] = mapped_column(ForeignKey("monsters.id"), primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    item_id: Mapped[int] = mapped_column(ForeignKey("items.id"), index=True)
    rate: Mapped[Decimal] = mapped_column(Numeric(5, 2))
    is_mvp_reward: Mapped[bool]


class Job(Base):
    __tablename__ = "jobs"

    # rAthena's name, such as "Lord_Knight".
    id: Mapped[str] = mapped_column(primary_key=True)
    position: Mapped[int]
    name: Mapped[str]
    # The index of the job's own pool of skill points: 0 for a first class, 1 for a second class.
    tier: Mapped[int]
    # The job that earns the preceding pool.
    parent_id: Mapped[str | None] = mapped_column(
        ForeignKey("jobs.id", deferrable=True, initially="DEFERRED")
    )
    max_job_level: Mapped[int]


class Skill(Base):
    __tablename__ = "skills"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    description: Mapped[str]
    icon: Mapped[str]


class Prerequisite(TypedDict):
    skill_id: int
    level: int


class JobSkill(Base):
    """A skill that a job can learn, inherited ones included."""

    __tablename__ = "job_skills"

    job_id: Mapped[str] = mapped_column(ForeignKey("jobs.id"), primary_key=True)
    skill_id: Mapped[int] = mapped_column(ForeignKey("skills.id"), primary_key=True)
    position: Mapped[int]
    # The first pool of skill points that can pay for the skill.
    tier: Mapped[int]
    max_level: Mapped[int]
    is_quest: Mapped[bool]
    prerequisites: Mapped[list[Prerequisite]] = mapped_column(JSONB)
