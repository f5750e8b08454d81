"""The parts of rAthena's YAML formats that the importer reads, with rAthena's defaults."""

from typing import Annotated, Any, ClassVar, get_args

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field, model_validator
from pydantic.alias_generators import to_pascal

from stallwatch.catalog.vocabulary import Element, ItemType, Race, Size
from stallwatch.schemas import MAX_INT32, CatalogId, InputText

_NULL_SPELLINGS = ("", "~", "null", "Null", "NULL")
_SUBTYPES = (
    *("Fist", "Dagger", "1hSword", "2hSword", "1hSpear", "2hSpear", "1hAxe", "2hAxe", "Mace"),
    *("2hMace", "Staff", "2hStaff", "Bow", "Knuckle", "Musical", "Whip", "Book", "Katar"),
    *("Revolver", "Rifle", "Gatling", "Shotgun", "Grenade", "Huuma", "Arrow", "Bullet", "Shell"),
    *("Shuriken", "Kunai", "Cannonball", "Throwweapon", "Normal", "Enchant"),
)


def _remove_nulls(value: object) -> object:
    if not isinstance(value, dict):
        return value
    return {key: item for key, item in value.items() if item not in _NULL_SPELLINGS}


def _ignore_case(spellings: tuple[str, ...]) -> BeforeValidator:
    """Return a validator that maps a term in any letter case to its entry in `spellings`."""
    canonical = {spelling.casefold(): spelling for spelling in spellings}
    return BeforeValidator(lambda value: canonical.get(str(value).casefold(), value))


def _collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def _keep_enabled_flags(flags: dict[str, bool]) -> dict[str, bool]:
    return {name.casefold(): True for name, is_enabled in flags.items() if is_enabled}


Count = Annotated[int, Field(ge=0, le=MAX_INT32)]
Name = Annotated[InputText, Field(min_length=1), AfterValidator(_collapse_whitespace)]
# rAthena compares the names by which entries refer to each other without regard to case.
Key = Annotated[Name, AfterValidator(str.casefold)]
# A map of booleans, reduced to its true entries under case-folded names.
Flags = Annotated[
    dict[InputText, bool], BeforeValidator(_remove_nulls), AfterValidator(_keep_enabled_flags)
]


class FileModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_pascal)

    @model_validator(mode="before")
    @classmethod
    def apply_defaults_to_nulls(cls, value: object) -> object:
        return _remove_nulls(value)


class Header(FileModel):
    type: str
    version: int


class Import(FileModel):
    path: Name
    mode: str = ""


class Footer(FileModel):
    imports: list[Import] = []


class DatabaseFile(FileModel):
    header: Header
    body: list[dict[str, Any]] = []
    footer: Footer = Footer()


class DatabaseEntry(FileModel):
    relative_path: ClassVar[str]
    # The only type and version of the file's header that the importer accepts.
    header: ClassVar[tuple[str, int]]


class TradeRestrictions(FileModel):
    no_trade: bool = False


class ItemEntry(DatabaseEntry):
    relative_path = "db/pre-re/item_db.yml"
    header = ("ITEM_DB", 3)

    id: CatalogId
    aegis_name: Key
    name: Name
    type: Annotated[ItemType, _ignore_case(get_args(ItemType))] = "Etc"
    sub_type: Annotated[InputText, _ignore_case(_SUBTYPES)] | None = None
    # In tenths.
    weight: int = Field(default=0, ge=0, le=10_000_000)
    slots: int = Field(default=0, ge=0, le=4)
    attack: Count = 0
    defense: Count = 0
    equip_level_min: Count = 0
    locations: Flags = {}
    trade: TradeRestrictions = TradeRestrictions()
    script: str = ""
    equip_script: str = ""
    un_equip_script: str = ""


class DropEntry(FileModel):
    item: Name
    # Out of 10,000.
    rate: int = Field(ge=0, le=10_000)


class MonsterEntry(DatabaseEntry):
    relative_path = "db/pre-re/mob_db.yml"
    header = ("MOB_DB", 5)

    id: CatalogId
    aegis_name: Key
    name: Name
    japanese_name: Name | None = None
    level: Count = 1
    hp: Count = 1
    size: Annotated[Size, _ignore_case(get_args(Size))] = "Small"
    race: Annotated[Race, _ignore_case(get_args(Race))] = "Formless"
    element: Annotated[Element, _ignore_case(get_args(Element))] = "Neutral"
    element_level: int = Field(default=1, ge=1, le=4)
    modes: Flags = {}
    drops: list[DropEntry] = []
    mvp_drops: list[DropEntry] = []


class SkillEntry(DatabaseEntry):
    relative_path = "db/pre-re/skill_db.yml"
    header = ("SKILL_DB", 4)

    id: CatalogId
    name: Key
    # The display name.
    description: Name
    max_level: Count = 1
    flags: Flags = {}


class RequirementEntry(FileModel):
    name: Name
    level: Count


class TreeSkillEntry(FileModel):
    name: Name
    max_level: Count | None = None
    exclude: bool = False
    requires: list[RequirementEntry] = []


class SkillTreeEntry(DatabaseEntry):
    relative_path = "db/pre-re/skill_tree.yml"
    header = ("SKILL_TREE_DB", 1)

    job: Key
    inherit: Flags = {}
    tree: list[TreeSkillEntry] = []


class JobLevelEntry(DatabaseEntry):
    relative_path = "db/pre-re/job_exp.yml"
    header = ("JOB_STATS", 4)

    jobs: Flags = {}
    max_job_level: Count = 0
