"""Converts a FluxCP shop into listings."""

import json
from collections import Counter
from hashlib import blake2b

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.catalog.classification import ENCHANT_SUBTYPE
from stallwatch.catalog.models import Item
from stallwatch.crawler.fluxcp_parser import Shop, ShopRow, SlotItem
from stallwatch.crawler.markup import convert_valid_rows
from stallwatch.game_server import GameServer
from stallwatch.market.ingest_schemas import CardInput, ListingInput, OptionInput
from stallwatch.market.item_profiles import format_unknown_name, has_card_name


def hash_fields(*fields: object) -> str:
    return blake2b(json.dumps(fields).encode(), digest_size=12).hexdigest()


async def convert_shop(
    session: AsyncSession, *, server: GameServer, shop: Shop
) -> list[ListingInput]:
    slot_item_ids = {item.item_id for row in shop.rows for item in row.slot_items}
    catalog_items = await session.scalars(select(Item).where(Item.id.in_(slot_item_ids)))
    catalog = {item.id: item for item in catalog_items}
    occurrence_counts: Counter[str] = Counter()

    def is_card(slot_item: SlotItem) -> bool:
        if item := catalog.get(slot_item.item_id):
            return item.type == "Card" and item.subtype != ENCHANT_SUBTYPE
        return has_card_name(slot_item.name)

    def convert_row(row: ShopRow) -> ListingInput:
        identity = _hash_row(shop.seller_name, row)
        occurrence_counts[identity] += 1
        element_options = [f"Element: {row.element}"] if row.element else []
        return ListingInput(
            id=hash_fields(identity, occurrence_counts[identity]),
            server=server,
            item_id=row.item_id,
            item_name=row.item_name,
            refine=row.refine,
            # The panel knows no slot count for an item whose name it lacks.
            slots=row.slots if row.item_name else None,
            price=row.price,
            quantity=row.quantity,
            stall_title=shop.title,
            seller_name=shop.seller_name,
            map=shop.map_code,
            x=shop.x,
            y=shop.y,
            cards=[
                CardInput(item_id=item.item_id, name=item.name)
                for item in row.slot_items
                if is_card(item)
            ],
            enchants=[
                item.name or format_unknown_name(item.item_id)
                for item in row.slot_items
                if not is_card(item)
            ],
            options=[OptionInput(name=text) for text in (*row.options, *element_options)],
            maker_name=row.maker_name,
        )

    return convert_valid_rows(shop.rows, convert_row)


def _hash_row(seller_name: str, row: ShopRow) -> str:
    """Hash what identifies a row. The quantity is left out, so a partial sale keeps the id."""
    slot_item_ids = [item.item_id for item in row.slot_items]
    craft = (row.maker_name, row.element)
    return hash_fields(
        seller_name, row.item_id, row.refine, slot_item_ids, row.options, craft, row.price
    )
