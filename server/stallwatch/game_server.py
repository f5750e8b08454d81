from enum import StrEnum


class GameServer(StrEnum):
    RO = "RO"
    ROZ = "RoZ"
