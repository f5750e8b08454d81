from dataclasses import dataclass, field


@dataclass(frozen=True)
class SlotItem:
    item_id: int
    name: str


@dataclass(frozen=True)
class StallListing:
    # Shown as the `ssi` in the item_deal format. The fluxcp format has no listing id.
    id: str
    item_id: int
    item_name: str
    price: int
    quantity: int = 1
    refine: int = 0
    slots: int = 0
    slot_items: tuple[SlotItem, ...] = ()
    options: tuple[str, ...] = ()
    grade: str | None = None
    maker_name: str | None = None
    element: str | None = None


@dataclass(frozen=True)
class Stall:
    vendor_id: int
    seller_name: str
    title: str
    map_code: str
    x: int
    y: int
    listings: list[StallListing] = field(default_factory=list)
    is_buying: bool = False
