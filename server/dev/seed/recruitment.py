from datetime import timedelta
from typing import NamedTuple

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import seed_user
from stallwatch.clock import get_current_time
from stallwatch.game_server import GameServer
from stallwatch.recruitment.models import (
    RECRUIT_LIFETIME,
    JoinRequest,
    JoinRequestState,
    Recruit,
    RecruitKind,
    RecruitPurpose,
)
from stallwatch.settings import Settings

CHARACTER_NAMES = {
    "Mirelle": "Mirelle",
    "Torvald": "Torvald the Red",
    "Juniper": "JuniperBow",
    "Kestrel": "Kestrel",
    "Oswin": "Brother Oswin",
    "Pippa": "Pippa Cart",
    "Rune": "RuneFrost",
    "Sable": "Sable",
    "Trader": "Zeny Hoarder",
}
PENDING_REQUEST_COUNT = 2


class Sample(NamedTuple):
    owner: str
    title: str
    kind: str
    purpose: str
    levels: tuple[int, int]
    filled: int
    slots: int
    age_minutes: int
    start_delay_hours: int | None = None


SAMPLES = {
    GameServer.RO: [
        Sample("Oswin", "Clock Tower, wizard wanted", "party", "leveling", (80, 99), 2, 4, 6),
        Sample("Sable", "Baphomet when he spawns", "party", "boss", (90, 99), 5, 7, 25, 2),
        Sample("Pippa", "Night owls, newcomers welcome", "guild", "social", (1, 99), 4, 9, 70),
        Sample("Trader", "Elunium run, even split", "party", "farming", (60, 85), 1, 2, 110),
        Sample("Rune", "Sign quest, chapter two", "party", "quest", (50, 99), 3, 3, 190),
        Sample("Torvald", "Castle defense needs bards", "guild", "siege", (85, 99), 6, 11, 400),
    ],
    GameServer.ROZ: [
        Sample("Mirelle", "Glast Heim, need a priest", "party", "leveling", (75, 90), 4, 5, 4, 3),
        Sample("Torvald", "Relaxed weekend siege guild", "guild", "siege", (60, 99), 6, 11, 38),
        Sample("Juniper", "Orc Dungeon card hunt", "party", "farming", (45, 60), 1, 4, 75),
        Sample("Kestrel", "Sphinx runs", "party", "leveling", (60, 75), 2, 6, 130),
        Sample("Pippa", "월야화 같이 잡으실 분", "party", "boss", (70, 99), 2, 5, 260, 5),
    ],
}  # fmt: skip


async def seed_recruitment(session: AsyncSession, *, settings: Settings) -> None:
    """Add the samples unless a recruit of the last 24 hours exists."""
    now = get_current_time()
    if await session.scalar(select(exists().where(Recruit.created_at > now - RECRUIT_LIFETIME))):
        return
    users = {
        nickname: await seed_user(session, nickname=nickname, settings=settings)
        for nickname in CHARACTER_NAMES
    }
    current_hour = now.replace(minute=0, second=0, microsecond=0)
    for server, samples in SAMPLES.items():
        for sample in samples:
            start_delay = sample.start_delay_hours
            recruit = Recruit(
                author_id=users[sample.owner].id,
                server=server,
                kind=RecruitKind(sample.kind),
                purpose=RecruitPurpose(sample.purpose),
                title=sample.title,
                min_level=sample.levels[0],
                max_level=sample.levels[1],
                slots=sample.slots,
                filled=sample.filled,
                contact_name=CHARACTER_NAMES[sample.owner],
                starts_at=current_hour + timedelta(hours=start_delay) if start_delay else None,
                created_at=now - timedelta(minutes=sample.age_minutes),
            )
            session.add(recruit)
            await session.flush()
            applicants = [
                nickname for nickname in users if nickname not in (sample.owner, "Trader")
            ]
            states = [JoinRequestState.ACCEPTED] * sample.filled
            states += [JoinRequestState.PENDING] * PENDING_REQUEST_COUNT
            session.add_all(
                JoinRequest(
                    recruit_id=recruit.id,
                    user_id=users[nickname].id,
                    character_name=CHARACTER_NAMES[nickname],
                    state=state,
                    created_at=recruit.created_at + timedelta(seconds=20 * index),
                )
                for index, (nickname, state) in enumerate(zip(applicants, states, strict=False))
            )
