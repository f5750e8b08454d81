from decimal import Decimal
from enum import StrEnum

from sqlalchemy import Numeric, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from stallwatch.database import Base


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
