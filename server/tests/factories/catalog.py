from stallwatch.catalog.models import Item, ItemCategory


async def create_item(session, **overrides):
    defaults = {
        "id": 985,
        "name": "Elunium",
        "type": "Etc",
        "category": ItemCategory.OTHER,
        "icon": "ore",
        "slots": 0,
        "weight": 20,
        "equip_locations": [],
        "description": "A metal for refining armor.",
    }
    item = Item(**defaults | overrides)
    session.add(item)
    await session.commit()
    return item
