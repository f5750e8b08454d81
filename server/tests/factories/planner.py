from uuid import uuid4

from stallwatch.clock import get_current_time
from stallwatch.planner.models import Save, SaveKind

SAVE_CONTENTS = {
    SaveKind.SKILL_BUILD: {
        "name": "Spear knight",
        "job": "Knight",
        "baseLevel": 99,
        "jobLevel": 50,
        "firstJobLevel": 50,
        "skills": [{"skillId": 5, "level": 10}],
    },
    SaveKind.OUTFIT: {
        "name": "Witch",
        "job": "Mage",
        "gender": "female",
        "hair": 3,
        "hairColor": 0,
        "slots": {"top": 2252, "mid": None, "low": None, "garment": None, "costume": None},
    },
}


def build_save_body(kind, **overrides):
    return SAVE_CONTENTS[kind] | {"updatedAt": "2025-03-01T12:00:00Z"} | overrides


async def create_saves(session, user, kind, count=1):
    saves = [
        Save(
            user_id=user.id,
            kind=kind,
            id=uuid4(),
            content=SAVE_CONTENTS[kind],
            updated_at=get_current_time(),
        )
        for _ in range(count)
    ]
    session.add_all(saves)
    await session.commit()
    return saves
