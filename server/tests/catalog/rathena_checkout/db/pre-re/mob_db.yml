Header:
  Type: MOB_DB
  Version: 5

Body:
  - Id: 9001
    AegisName: BLOB
    Name: Blob
    JapaneseName: Puddle
    Level: 3
    Hp: 40
    Size: Medium
    Race: Plant
    Element: Water
    ElementLevel: 2
    Drops:
      - Item: Pebble
        Rate: 1000
      - Item: Shiv_
        Rate: 1
      - Item: Pebble
        Rate: 150
  - Id: 9002
    AegisName: BLOB_KING
    Name: Blob King
    Class: Boss
    Modes:
      Mvp: true
    MvpDrops:
      - Item: Shiv
        Rate: 5000
  - Id: 9003
    AegisName: BLOB_GUARD
    Name: Blob Guard
    Class: Boss
