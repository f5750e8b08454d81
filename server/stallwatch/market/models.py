"""The market's tables. docs/market.md explains how they work together."""

import datetime as dt
from enum import StrEnum
from typing import Annotated, Any, TypedDict

from sqlalchemy import (
    BigInteger,
    Identity,
    Index,
    Integer,
    Text,
    func,
    select,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, column_property, mapped_column

from stallwatch.catalog.models import ItemCategory
from stallwatch.database import Base
from stallwatch.game_server import GameServer

# An id that the source assigned. Byte order is independent of the locale, and fast to compare.
SourceId = Annotated[str, mapped_column(Text(collation="C"))]
Int64 = Annotated[int, mapped_column(BigInteger)]
# The column values of one row of `listings`.
ListingValues = dict[str, Any]

# Index-only scans need a current visibility map, so busy tables are vacuumed early.
EAGER_AUTOVACUUM = {
    "autovacuum_vacuum_scale_factor": 0.01,
    "autovacuum_vacuum_insert_scale_factor": 0.01,
    "autovacuum_analyze_scale_factor": 0.02,
}


class StoredCard(TypedDict):
    item_id: int | None
    name: str
    catalog_name: str | None


class StoredOption(TypedDict):
    name: str
    value: int | None


class Sighting(Base):
    """The last sighting of a live listing.

    Every crawl rewrites these rows. They are narrow, and half of each page is free, so the updates
    stay in place and neither this table nor `listings` grows. It has no foreign key: PostgreSQL
    would check one row by row, with a plan cached while `listings` was still small.
    """

    __tablename__ = "sightings"
    __table_args__ = ({"postgresql_with": {"fillfactor": 45}},)

    server: Mapped[GameServer] = mapped_column(primary_key=True)
    listing_id: Mapped[SourceId] = mapped_column(primary_key=True)
    seen_at: Mapped[dt.datetime]
    fingerprint: Mapped[Int64]


class Listing(Base):
    __tablename__ = "listings"
    __table_args__ = (
        Index(None, "server", "stall_title", postgresql_where=text("NOT sold_out")),
        Index(None, "final_seen_at", postgresql_where=text("sold_out")),
        {"postgresql_with": EAGER_AUTOVACUUM},
    )

    server: Mapped[GameServer] = mapped_column(primary_key=True)
    id: Mapped[SourceId] = mapped_column(primary_key=True)
    item_id: Mapped[int]
    item_name: Mapped[str]
    catalog_name: Mapped[str | None]
    category: Mapped[ItemCategory]
    icon: Mapped[str]
    refine: Mapped[int]
    slots: Mapped[int]
    grade: Mapped[str | None]
    has_details: Mapped[bool]
    cards: Mapped[list[StoredCard]] = mapped_column(JSONB)
    enchants: Mapped[list[str]] = mapped_column(ARRAY(Text))
    options: Mapped[list[StoredOption]] = mapped_column(JSONB)
    maker_name: Mapped[str | None]
    # With `item_id` and `refine`, the price variant. Null: the listing belongs to no variant.
    has_cards: Mapped[bool | None]
    price: Mapped[Int64]
    quantity: Mapped[int]
    stall_title: Mapped[str]
    seller_name: Mapped[str | None]
    map: Mapped[str | None]
    x: Mapped[int | None]
    y: Mapped[int | None]
    first_seen_at: Mapped[dt.datetime]
    sold_out: Mapped[bool]
    # The time of the last sighting, kept here once the listing is sold out.
    final_seen_at: Mapped[dt.datetime | None] = mapped_column()
    seen_at: Mapped[dt.datetime] = column_property(
        func.coalesce(
            final_seen_at,
            select(Sighting.seen_at)
            .where(Sighting.server == server, Sighting.listing_id == id)  # noqa: A003
            .correlate_except(Sighting)
            .scalar_subquery(),
        )
    )


class NameRole(StrEnum):
    ITEM = "item"
    CARD = "card"
    ENCHANT = "enchant"


class SearchName(Base):
    """A distinct name among a server's listings. Keywords are matched against this small table."""

    __tablename__ = "search_names"
    __table_args__ = (
        Index(None, "server", "item_id"),
        # Without a pending list, which every search would have to scan.
        Index(None, "ngrams", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
        {"postgresql_with": EAGER_AUTOVACUUM},
    )

    # A hash of `server`, `role`, `item_id` and `normalized_name`.
    id: Mapped[Int64] = mapped_column(primary_key=True, autoincrement=False)
    server: Mapped[GameServer]
    role: Mapped[NameRole]
    item_id: Mapped[int | None]
    normalized_name: Mapped[str]
    display_name: Mapped[str]
    # Each character and each pair of adjacent characters of `normalized_name`.
    ngrams: Mapped[list[str]] = mapped_column(ARRAY(Text(collation="C")))


class SearchEntry(Base):
    """One name of one live listing, with the columns that searches filter and sort by."""

    __tablename__ = "search_entries"
    __table_args__ = (
        Index(
            None,
            "name_id",
            postgresql_include=[
                "listing_id",
                "price",
                "first_seen_at",
                "item_id",
                "refine",
                "slots",
                "category",
            ],
        ),
        Index(
            None,
            "server",
            "price",
            "listing_id",
            postgresql_include=["refine", "slots", "category"],
            postgresql_where=text("is_primary"),
        ),
        Index(
            "ix_search_entries_newest",
            "server",
            text("first_seen_at DESC"),
            "listing_id",
            postgresql_where=text("is_primary"),
        ),
        Index(
            None,
            "server",
            "item_id",
            postgresql_include=["refine", "has_cards", "price", "listing_id"],
            postgresql_where=text("is_primary"),
        ),
        {"postgresql_with": EAGER_AUTOVACUUM},
    )

    server: Mapped[GameServer] = mapped_column(primary_key=True)
    listing_id: Mapped[SourceId] = mapped_column(primary_key=True)
    name_id: Mapped[Int64] = mapped_column(primary_key=True)
    # True for the entry of `Listing.item_name`, so for exactly one entry of each live listing.
    is_primary: Mapped[bool]
    item_id: Mapped[int]
    refine: Mapped[int]
    has_cards: Mapped[bool | None]
    slots: Mapped[int]
    category: Mapped[ItemCategory]
    price: Mapped[Int64]
    first_seen_at: Mapped[dt.datetime]


class DailyPrice(Base):
    """A listing's last price on one day, kept until that day's price points are final."""

    __tablename__ = "daily_prices"
    __table_args__ = (
        Index(None, "server", "date", "item_id"),
        {"postgresql_with": EAGER_AUTOVACUUM},
    )

    server: Mapped[GameServer] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    listing_id: Mapped[SourceId] = mapped_column(primary_key=True)
    item_id: Mapped[int]
    refine: Mapped[int]
    has_cards: Mapped[bool | None]
    price: Mapped[Int64]


class PricePoint(Base):
    __tablename__ = "price_points"
    __table_args__ = (Index(None, "date"), {"postgresql_with": EAGER_AUTOVACUUM})

    server: Mapped[GameServer] = mapped_column(primary_key=True)
    item_id: Mapped[int] = mapped_column(primary_key=True)
    refine: Mapped[int] = mapped_column(primary_key=True)
    has_cards: Mapped[bool] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    min: Mapped[Int64]
    median: Mapped[Int64]
    max: Mapped[Int64]
    count: Mapped[int]


class PricePointTask(Base):
    """Items whose price points of today are out of date."""

    __tablename__ = "price_point_tasks"

    id: Mapped[Int64] = mapped_column(Identity(), primary_key=True)
    server: Mapped[GameServer]
    item_ids: Mapped[list[int]] = mapped_column(ARRAY(Integer))


class PriceBaseline(Base):
    """What the prices of a variant with live listings are judged against."""

    __tablename__ = "price_baselines"
    __table_args__ = ({"postgresql_with": EAGER_AUTOVACUUM},)

    server: Mapped[GameServer] = mapped_column(primary_key=True)
    item_id: Mapped[int] = mapped_column(primary_key=True)
    refine: Mapped[int] = mapped_column(primary_key=True)
    has_cards: Mapped[bool] = mapped_column(primary_key=True)
    # The median of all live listings; null when they are too few to identify outliers.
    live_median: Mapped[Int64 | None]
    reference_price: Mapped[Int64 | None]


class Deal(Base):
    """The live listings that are deals, so that `GET /deals` reads one page of an index."""

    __tablename__ = "deals"
    __table_args__ = (
        Index(None, "server", "discount_percent", "listing_id"),
        Index(None, "server", "item_id"),
        {"postgresql_with": EAGER_AUTOVACUUM},
    )

    server: Mapped[GameServer] = mapped_column(primary_key=True)
    listing_id: Mapped[SourceId] = mapped_column(primary_key=True)
    item_id: Mapped[int]
    discount_percent: Mapped[int]


class Megaphone(Base):
    __tablename__ = "megaphones"
    __table_args__ = (Index(None, "server", "seen_at", "id"),)

    server: Mapped[GameServer] = mapped_column(primary_key=True)
    id: Mapped[SourceId] = mapped_column(primary_key=True)
    character_name: Mapped[str]
    text: Mapped[str]
    normalized_text: Mapped[str]
    seen_at: Mapped[dt.datetime]


class MatchTaskKind(StrEnum):
    LISTING = "listing"
    MEGAPHONE = "megaphone"


class MatchTask(Base):
    """A new or changed listing, or a megaphone line, that awaits matching against alert rules."""

    __tablename__ = "match_tasks"

    id: Mapped[Int64] = mapped_column(Identity(), primary_key=True)
    kind: Mapped[MatchTaskKind]
    server: Mapped[GameServer]
    target_id: Mapped[SourceId]
    # The matched columns of a listing before its change. Null for a new listing and a megaphone.
    previous_values: Mapped[ListingValues | None] = mapped_column(JSONB(none_as_null=True))


class SourceStatus(Base):
    __tablename__ = "source_statuses"

    server: Mapped[GameServer] = mapped_column(primary_key=True)
    last_success_at: Mapped[dt.datetime | None]
    failing_since: Mapped[dt.datetime | None]


class SearchDemand(Base):
    """A keyword that a user searched or that the crawler read, on a keyword-driven source."""

    __tablename__ = "search_demands"

    server: Mapped[GameServer] = mapped_column(primary_key=True)
    normalized_keyword: Mapped[str] = mapped_column(primary_key=True)
    keyword: Mapped[str]
    # Both are null unless a crawl is pending.
    requested_at: Mapped[dt.datetime | None] = mapped_column(index=True)
    requester_hash: Mapped[str | None]
    crawled_at: Mapped[dt.datetime | None]
