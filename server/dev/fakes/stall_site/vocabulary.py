"""The invented sellers and stall titles, and the towns, options and Korean item names."""

from stallwatch.catalog.models import ItemCategory

SELLER_FIRST_NAMES = (
    "Aria", "Bram", "Cleo", "Dara", "Eldon", "Faye", "Garrick", "Hana", "Ivo", "Juno", "Kael",
    "Lumi", "Mochi", "Nell", "Orin", "Pip", "Quinn", "Rina", "Sora", "Taro", "Uma", "Vesper",
    "Wren", "Yuna", "Zed",
)  # fmt: skip
SELLER_SUFFIXES = ("", "Cart", "Smith", "Mart", "Vends", "Trader", "Forge", "Brews", "Shop", "AFK")

GENERAL_TITLES = (
    "Cheapest in town", "Cleaning my storage", "AFK, fair prices", "Everything must go",
    "Guild surplus", "S> loot from tonight", "Need zeny for a reset", "Come in and look <3",
    "Quitting sale", "Odds & ends", "Left of the fountain", "No haggling please",
)  # fmt: skip
CATEGORY_TITLES = {
    ItemCategory.WEAPON: ("Slotted weapons", "S> refined blades", "Weapons for every job"),
    ItemCategory.ARMOR: ("Armor & shields", "Tank gear here", "S> carded armor"),
    ItemCategory.CARD: ("Cards cards cards", "S> fresh card drops", "Card binder sale"),
    ItemCategory.COSTUME: ("Cute hats inside", "Fashion corner", "Rare headgears"),
    ItemCategory.USABLE: ("Pots for siege", "Wings, pots, berries", "Hunting supplies"),
    ItemCategory.OTHER: ("Elu & Ori cheap", "Ores and quest items", "Crafting materials"),
}
KOREAN_TITLES = ("창고 정리합니다", "최저가 도전", "구경하고 가세요", "싸게 팔아요")
BUYING_TITLES = ("B> ores, any amount", "Buying your loot", "B> paying well")

# Map code to (relative share of stalls, center x, center y).
TOWNS = {
    "prontera": (10, 155, 130),
    "morocc": (2, 157, 95),
    "geffen": (2, 120, 68),
    "payon": (2, 165, 150),
    "alberta": (1, 115, 60),
    "izlude": (1, 128, 112),
    "aldebaran": (1, 140, 118),
}

# Option text with a placeholder, and the highest value.
RANDOM_OPTIONS = (
    ("ATK +{}", 30), ("MATK +{}", 30), ("HIT +{}", 15), ("CRIT +{}", 8), ("FLEE +{}", 12),
    ("MaxHP +{}%", 5), ("MaxSP +{}", 60), ("ASPD +{}%", 6),
)  # fmt: skip
ELEMENTS = ("Fire", "Ice", "Wind", "Earth")

# RoZ lists these items under their Korean names.
KOREAN_ITEM_NAMES = {
    501: "빨간포션",
    505: "파란포션",
    512: "사과",
    601: "파리의 날개",
    602: "나비의 날개",
    909: "젤로피",
    999: "강철",
    4002: "파브르 카드",
}
