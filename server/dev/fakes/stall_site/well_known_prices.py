# Item id to its price in zeny on RO. The prices are invented.
WELL_KNOWN_PRICES = {
    501: 45,  # Red Potion
    503: 480,  # Yellow Potion
    504: 1_050,  # White Potion
    505: 4_200,  # Blue Potion
    509: 650,  # White Herb
    510: 2_400,  # Blue Herb
    512: 14,  # Apple
    518: 1_500,  # Honey
    522: 5_500,  # Mastela Fruit
    526: 6_000,  # Royal Jelly
    547: 2_600,  # Condensed White Potion
    578: 1_800,  # Strawberry
    601: 55,  # Fly Wing
    602: 280,  # Butterfly Wing
    603: 95_000,  # Old Blue Box
    604: 22_000,  # Dead Branch
    607: 120_000,  # Yggdrasil Berry
    608: 48_000,  # Yggdrasil Seed
    616: 1_900_000,  # Old Card Album
    617: 260_000,  # Old Purple Box
    714: 650_000,  # Emperium
    717: 520,  # Blue Gemstone
    756: 4_200,  # Rough Oridecon
    757: 6_800,  # Rough Elunium
    909: 12,  # Jellopy
    969: 180_000,  # Gold
    984: 24_000,  # Oridecon
    985: 38_000,  # Elunium
    998: 900,  # Iron
    999: 6_500,  # Steel
    1000: 21_000,  # Star Crumb
    1061: 1_700,  # Witched Starsand
    1108: 42_000,  # Blade [4]
    1117: 85_000,  # Katana [4]
    1164: 7_500_000,  # Muramasa
    1208: 65_000,  # Main Gauche [4]
    1220: 420_000,  # Gladius [3]
    1228: 28_000_000,  # Combat Knife
    1230: 36_000_000,  # Ice Pick
    1251: 380_000,  # Jur [3]
    1408: 110_000,  # Pike [4]
    1520: 240_000,  # Chain [3]
    1705: 75_000,  # Composite Bow [4]
    1716: 520_000,  # Gakkung Bow [2]
    2102: 60_000,  # Guard [1]
    2104: 280_000,  # Buckler [1]
    2213: 650_000,  # Kitty Band
    2214: 1_400_000,  # Bunny Band
    2234: 5_200_000,  # Tiara
    2235: 6_000_000,  # Crown
    2236: 320_000,  # Santa Hat
    2244: 480_000,  # Big Ribbon
    2252: 750_000,  # Wizard Hat
    2254: 4_800_000,  # Angel Wing
    2255: 2_900_000,  # Evil Wing
    2256: 8_500_000,  # Majestic Goat
    2280: 900_000,  # Sakkat
    2285: 2_200_000,  # Apple of Archer
    2286: 3_600_000,  # Elven Ears
    2315: 450_000,  # Chain Mail [1]
    2322: 190_000,  # Silk Robe [1]
    2331: 820_000,  # Tights [1]
    2404: 130_000,  # Shoes [1]
    2406: 340_000,  # Boots [1]
    2504: 210_000,  # Muffler [1]
    2506: 560_000,  # Manteau [1]
    2607: 390_000,  # Clip [1]
    4001: 450_000,  # Poring Card
    4002: 120_000,  # Fabre Card
    4003: 380_000,  # Pupa Card
    4031: 1_300_000,  # Peco Peco Card
    4035: 2_400_000,  # Hydra Card
    4040: 1_100_000,  # Creamy Card
    4044: 1_500_000,  # Smokie Card
    4047: 95_000_000,  # Ghostring Card
    4054: 42_000_000,  # Angeling Card
    4058: 3_200_000,  # Thara Frog Card
    4064: 2_100_000,  # Zerom Card
    4077: 2_700_000,  # Phen Card
    4092: 1_900_000,  # Skeleton Worker Card
    4102: 2_300_000,  # Whisper Card
    4105: 5_400_000,  # Marc Card
    4121: 160_000_000,  # Phreeoni Card
    4123: 120_000_000,  # Eddga Card
    4128: 640_000_000,  # Golden Thief Bug Card
    4131: 210_000_000,  # Moonlight Flower Card
    4132: 190_000_000,  # Mistress Card
    4133: 6_800_000,  # Raydric Card
    4135: 240_000_000,  # Orc Lord Card
    4137: 170_000_000,  # Drake Card
    4140: 14_000_000,  # Abysmal Knight Card
    4142: 380_000_000,  # Doppelganger Card
    4143: 290_000_000,  # Orc Hero Card
    4144: 110_000_000,  # Osiris Card
    4146: 200_000_000,  # Maya Card
    4147: 330_000_000,  # Baphomet Card
    4148: 220_000_000,  # Pharaoh Card
    5019: 3_100_000,  # Corsair
    5035: 1_100_000,  # Poring Hat
    12103: 4_500_000,  # Bloody Branch
}
