"""The text of the seeded posts. All names are invented."""

from dataclasses import dataclass, field

from dev.seed.community_images import draw_game_window, draw_route_map
from stallwatch.community.models import Board
from stallwatch.game_server import GameServer
from stallwatch.moderation.models import ReportReason


@dataclass(frozen=True)
class SeedComment:
    author: str
    body: str
    report_reasons: tuple[ReportReason, ...] = ()


@dataclass(frozen=True)
class SeedPost:
    board: Board
    author: str
    age_minutes: int
    title: str
    body: str
    server: GameServer | None = None
    suspect_name: str | None = None
    images: list[bytes] = field(default_factory=list)
    comments: list[SeedComment] = field(default_factory=list)
    report_reasons: tuple[ReportReason, ...] = ()


def list_seed_posts() -> list[SeedPost]:
    return [*_list_free_posts(), *_list_tips_posts(), *_list_scam_posts()]


def _list_free_posts() -> list[SeedPost]:
    refine_attempts = [
        ("+4 to +5", "Success"),
        ("+5 to +6", "Success"),
        ("+6 to +7", "Success"),
        ("Oridecon used", "7"),
    ]
    return [
        SeedPost(
            Board.FREE,
            "Juniper",
            12,
            "Finally, a +7 Katana on the first try",
            "I bought five spares and didn't need any of them. Keep it or sell it?",
            images=[draw_game_window("Refine: Katana [4]", refine_attempts)],
            comments=[
                SeedComment("Torvald", "Keep it. You'll regret selling the moment you reach 70."),
                SeedComment("Mirelle", "Check the +7 price history first, it moved a lot lately."),
                SeedComment("Juniper", "Keeping it. The spares go in my stall tonight."),
            ],
        ),
        SeedPost(
            Board.FREE,
            "Kestrel",
            55,
            "Why is Elunium so expensive this week?",
            "It was 32k last Friday and now I can't find one under 38k. Did I miss an event?",
            comments=[
                SeedComment("Oswin", "Siege is on Sunday. Everyone refines armor beforehand."),
                SeedComment(
                    "ZenyKing",
                    "Only an idiot pays that. Learn to play.",
                    report_reasons=(ReportReason.ABUSE, ReportReason.ABUSE),
                ),
            ],
        ),
        SeedPost(
            Board.FREE,
            "달빛사제",
            140,
            "복귀했는데 요즘 사냥터 어디가 좋나요?",
            "레벨 62 프리스트입니다. 혼자서도 할 만한 곳 추천 부탁드려요.",
            comments=[SeedComment("포링상인", "글래스트 헤임 수도원 추천합니다. 파티도 많아요.")],
        ),
        SeedPost(
            Board.FREE,
            "ZenyKing",
            190,
            "CHEAP ZENY, instant delivery",
            "100m in stock on both servers. Whisper me for the payment link.",
            report_reasons=(*[ReportReason.SPAM] * 3, *[ReportReason.SCAM] * 2),
        ),
        SeedPost(
            Board.FREE,
            "Oswin",
            1500,
            "Thanks to the priest at the Payon cave entrance",
            "You buffed every novice who walked past for a full hour. I hope your card drops.",
        ),
    ]


def _list_tips_posts() -> list[SeedPost]:
    return [
        SeedPost(
            Board.TIPS,
            "Mirelle",
            35,
            "My three farming loops for levels 40 to 70",
            "Follow the numbers and the first spawn is back by the time you finish.\n\n"
            "Payon Cave until 50, Orc Dungeon until 60, then Sphinx. Bring a fire weapon for the "
            "first two, and sell the drops through a Merchant with Overcharge.",
            images=[
                draw_route_map("Payon Cave, floor 1", "#A5D6A0", "#5E9C68"),
                draw_route_map("Orc Dungeon, floor 1", "#A9B4D0", "#6B7899"),
                draw_route_map("Sphinx, floor 2", "#F0D9A0", "#CFA75E"),
            ],
            comments=[
                SeedComment("Kestrel", "Did the second loop for an hour and gained two levels."),
                SeedComment("Juniper", "Does it work for an Archer without a tank?"),
                SeedComment("Mirelle", "Yes, but skip stop 4. It gets crowded there."),
            ],
        ),
        SeedPost(
            Board.TIPS,
            "Torvald",
            300,
            "Count the zeros before you buy",
            "Stalls next to each other often list the same card at 450,000 and 4,500,000. "
            "Set an alert with a maximum price and you never have to squint again.",
            comments=[SeedComment("Oswin", "Learned this one the expensive way.")],
        ),
        SeedPost(
            Board.TIPS,
            "포링상인",
            2100,
            "노점 자리 잡는 요령",
            "카프라 근처보다 남문 길목이 더 잘 팔립니다. 제목에 아이템 이름을 꼭 넣으세요.",
        ),
    ]


def _list_scam_posts() -> list[SeedPost]:
    return [
        SeedPost(
            Board.SCAM,
            "Kestrel",
            80,
            "Swapped the item after cancelling the trade",
            "Showed a slotted Muffler, cancelled due to “lag”, then offered one without a slot.",
            GameServer.ROZ,
            "LilOrc",
            images=[
                draw_game_window("First trade", [("Muffler [1]", "x1"), ("Zeny", "850,000")]),
                draw_game_window("Second trade", [("Muffler", "x1"), ("Zeny", "850,000")]),
            ],
            comments=[SeedComment("Torvald", "Tried the same on a guildmate yesterday.")],
        ),
        SeedPost(
            Board.SCAM,
            "Oswin",
            900,
            "Took my gear for a “damage test”",
            "Asked to borrow my Blade for one hit and logged out.",
            GameServer.ROZ,
            "LilOrc",
        ),
        SeedPost(
            Board.SCAM,
            "Juniper",
            1300,
            "Pretends to be a guild leader's second character",
            "Asks members for a loan. The name is spelled with a capital I and a zero.",
            GameServer.ROZ,
            "LiI0rc",
            report_reasons=(ReportReason.OTHER,),
        ),
        SeedPost(
            Board.SCAM,
            "Torvald",
            2600,
            "Paid for a leveling run that never happened",
            "Collected 200k from each of four party members and warped away.",
            GameServer.RO,
            "SwiftLeech",
        ),
    ]
