"""Generates believable stalls. A server's sequence of stalls is the same on every run."""

from dataclasses import replace
from itertools import count
from random import Random

from dev.fakes.stall_site import vocabulary
from dev.fakes.stall_site.items import (
    POPULAR_ITEM_WEIGHTS,
    get_listed_name,
    get_listing_weight,
    is_refinable,
    list_cards,
    list_enchants,
    list_traded_items,
)
from dev.fakes.stall_site.prices import get_base_price, round_price
from dev.fakes.stall_site.stalls import SlotItem, Stall, StallListing
from stallwatch.catalog.models import ItemCategory
from stallwatch.catalog.records import ItemRecord
from stallwatch.game_server import GameServer

FIRST_LISTING_ID = 7_600_000_000_000_000_001
MAX_PRICE = 1_000_000_000
MAX_SLOTTED_CARD_PRICE = 10_000_000
REFINE_WEIGHTS = {0: 56, 4: 12, 5: 7, 6: 5, 7: 14, 8: 3, 9: 2, 10: 1}
JOKE_PRICES = (1, 99_999_999, 777_777_777)
JOKE_PRICE_RATE = 0.01
DEAL_RATE = 0.035
BUYING_STALL_RATE = 0.06


class StallGenerator:
    def __init__(self, server: GameServer) -> None:
        self._server = server
        self._random = Random(server.value)
        self._vendor_ids = count(1)
        self._listing_ids = count(FIRST_LISTING_ID)

    def create_vendor_id(self) -> int:
        return next(self._vendor_ids)

    def create_listing_id(self) -> str:
        return str(next(self._listing_ids))

    def create_stall(self) -> Stall:
        random = self._random
        # Only the item_deal format shows offers to buy.
        is_buying = self._server is GameServer.ROZ and random.random() < BUYING_STALL_RATE
        category = ItemCategory.OTHER if is_buying else self._choose_category()
        items = self._choose_items(category, 4 if is_buying else random.randint(7, 12))
        listings = [self._create_listing(item) for item in items]
        if is_buying:
            listings = [replace(row, price=round_price(row.price * 0.7)) for row in listings]

        town_weights = [weight for weight, _, _ in vocabulary.TOWNS.values()]
        map_code = random.choices(list(vocabulary.TOWNS), town_weights)[0]
        _, center_x, center_y = vocabulary.TOWNS[map_code]
        return Stall(
            vendor_id=self.create_vendor_id(),
            seller_name=self._choose_seller_name(),
            title=self._choose_title(category, is_buying),
            map_code=map_code,
            x=center_x + random.randint(-14, 14),
            y=center_y + random.randint(-30, 30),
            listings=listings,
            is_buying=is_buying,
        )

    def _choose_category(self) -> ItemCategory | None:
        """Return the category that a stall specializes in, or None for a mixed stall."""
        return self._choose_items(None, 1)[0].category if self._random.random() < 0.5 else None

    def _choose_items(self, category: ItemCategory | None, item_count: int) -> list[ItemRecord]:
        traded_items = list_traded_items(self._server)
        items = [item for item in traded_items if category in (None, item.category)]
        choices = self._random.choices(items, list(map(get_listing_weight, items)), k=item_count)
        # Equipment takes a row for each piece; other items stack in one row.
        return [
            item
            for index, item in enumerate(choices)
            if _is_equipment(item) or item not in choices[:index]
        ]

    def _choose_seller_name(self) -> str:
        first_name = self._random.choice(vocabulary.SELLER_FIRST_NAMES)
        suffix = self._random.choice(vocabulary.SELLER_SUFFIXES)
        return f"{first_name}{suffix}{self._random.choice(('', self._random.randint(2, 99)))}"

    def _choose_title(self, category: ItemCategory | None, is_buying: bool) -> str:
        if is_buying:
            return self._random.choice(vocabulary.BUYING_TITLES)
        if category:
            return self._random.choice(vocabulary.CATEGORY_TITLES[category])
        korean_titles = vocabulary.KOREAN_TITLES if self._server is GameServer.ROZ else ()
        return self._random.choice((*vocabulary.GENERAL_TITLES, *korean_titles))

    def _create_listing(self, item: ItemRecord) -> StallListing:
        listing = StallListing(
            id=self.create_listing_id(),
            item_id=item.id,
            item_name=get_listed_name(item, self._server),
            price=get_base_price(item.id, self._server),
            slots=item.slots,
        )
        if _is_equipment(item):
            listing = self._add_extras(self._add_refine(listing, item), item)
        elif item.category is not ItemCategory.CARD:
            max_quantity = min(500, max(2, 3_000_000 // listing.price))
            listing = replace(listing, quantity=self._random.randint(1, max_quantity))
        return replace(listing, price=self._vary_price(listing.price, item))

    def _add_refine(self, listing: StallListing, item: ItemRecord) -> StallListing:
        if not is_refinable(item):
            return listing
        refine = self._random.choices(list(REFINE_WEIGHTS), list(REFINE_WEIGHTS.values()))[0]
        return replace(listing, refine=refine, price=get_base_price(item.id, self._server, refine))

    def _add_extras(self, listing: StallListing, item: ItemRecord) -> StallListing:
        """Add cards, an enchant, random options, a grade or a maker to some of the equipment."""
        random = self._random
        if item.type == "Weapon" and random.random() < 0.04:
            element = random.choice(vocabulary.ELEMENTS)
            maker_name = self._choose_seller_name()
            return replace(listing, maker_name=maker_name, element=element, price=listing.price * 3)

        slot_items = self._choose_cards(item) if item.slots and random.random() < 0.3 else []
        price = listing.price + sum(get_base_price(card.id, self._server) for card in slot_items)
        if item.type == "Armor" and random.random() < 0.1:
            slot_items.append(random.choice(list_enchants()))
            price *= 2
        option_count = random.randint(1, 3) if random.random() < 0.12 else 0
        options = random.sample(vocabulary.RANDOM_OPTIONS, option_count)
        has_grade = self._server is GameServer.ROZ and option_count == 3
        return replace(
            listing,
            slot_items=tuple(
                SlotItem(entry.id, get_listed_name(entry, self._server)) for entry in slot_items
            ),
            options=tuple(text.format(random.randint(1, maximum)) for text, maximum in options),
            grade="RARE" if has_grade else None,
            price=round(price * (1 + 0.3 * option_count)),
        )

    def _choose_cards(self, item: ItemRecord) -> list[ItemRecord]:
        locations = ["Right_Hand"] if item.type == "Weapon" else item.equip_locations
        cards = [
            card
            for card in list_cards()
            if not set(card.equip_locations).isdisjoint(locations)
            and get_base_price(card.id, self._server) <= MAX_SLOTTED_CARD_PRICE
        ]
        card = self._random.choices(cards, list(map(get_listing_weight, cards)))[0]
        return [card] * self._random.randint(1, item.slots)

    def _vary_price(self, price: int, item: ItemRecord) -> int:
        roll = self._random.random()
        # Only an item with many listings lets the server recognize a joke price as an outlier.
        if roll < JOKE_PRICE_RATE and item.id in POPULAR_ITEM_WEIGHTS and not _is_equipment(item):
            return self._random.choice(JOKE_PRICES)
        is_deal = roll < JOKE_PRICE_RATE + DEAL_RATE
        factor = (
            self._random.uniform(0.6, 0.8) if is_deal else self._random.triangular(0.9, 1.2, 0.95)
        )
        return min(MAX_PRICE, round_price(price * factor))


def _is_equipment(item: ItemRecord) -> bool:
    return item.type in ("Weapon", "Armor")
