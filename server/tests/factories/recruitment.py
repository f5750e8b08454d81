from stallwatch.game_server import GameServer
from stallwatch.recruitment.models import (
    JoinRequest,
    JoinRequestState,
    Recruit,
    RecruitKind,
    RecruitPurpose,
)


async def create_recruit(session, author, **overrides):
    defaults = {
        "server": GameServer.ROZ,
        "kind": RecruitKind.PARTY,
        "purpose": RecruitPurpose.LEVELING,
        "title": "Glast Heim tonight",
        "min_level": 75,
        "max_level": 90,
        "slots": 2,
        "contact_name": "Mirelle",
    }
    recruit = Recruit(author_id=author.id, **defaults | overrides)
    session.add(recruit)
    await session.commit()
    return recruit


async def create_join_request(session, recruit, user, **overrides):
    values = {"character_name": "Kestrel"} | overrides
    join_request = JoinRequest(recruit_id=recruit.id, user_id=user.id, **values)
    if join_request.state == JoinRequestState.ACCEPTED:
        recruit.filled += 1
    session.add(join_request)
    await session.commit()
    return join_request
