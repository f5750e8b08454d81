from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.clock import get_current_time
from stallwatch.game_server import GameServer
from stallwatch.market.models import Megaphone
from stallwatch.normalization import normalize_text
from stallwatch.settings import Settings

# Character name and text, newest first.
LINES = {
    GameServer.RO: [
        ("Brannoch", "B> Thara Frog Card, paying above market. Whisper me in Prontera"),
        ("Wrenna", "Need a Priest for Glast Heim, even share 70-80"),
        ("OreBaron", "Elunium and Oridecon restocked, south of the Prontera fountain"),
        ("Halcyon", "Silver Oath is recruiting for Saturday's siege. Wizards welcome!"),
        ("Tamsin", "S> +7 Blade [4], clean. Offers over 2m only"),
        ("Fennick", "Dead Branch party at the west gate in ten minutes, bring potions"),
        ("Marigold", "Thank you to whoever returned my Bunny Band. Faith restored"),
    ],
    GameServer.ROZ: [
        ("Isolde", "S> Poring Card x3, cheapest in town. Stall by the Kafra"),
        ("달빛상인", "에르늄, 오리데오콘 대량 삽니다. 귓말 주세요"),
        ("Corvin", "LF Bard or Dancer for Orc Dungeon, leaving soon"),
        ("포링사냥꾼", "오늘 밤 9시 보스 파티 모집합니다. 프리스트 우대"),
        ("Nettle", "B> Angel Wing, any refine. Zeny in hand"),
        ("Garrick", "Free forging tonight in Geffen if you bring the materials"),
        ("Odalys", "Congratulations to Pim on reaching 99!"),
    ],
}


async def seed_megaphones(session: AsyncSession, *, settings: Settings) -> None:
    now = get_current_time()
    session.add_all(
        Megaphone(
            server=server,
            id=f"seed-{index}",
            character_name=character_name,
            text=text,
            normalized_text=normalize_text(text),
            seen_at=now - timedelta(minutes=2 + 5 * index**2),
        )
        for server, lines in LINES.items()
        for index, (character_name, text) in enumerate(lines)
    )
