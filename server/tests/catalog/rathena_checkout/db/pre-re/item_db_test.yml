Header:
  Type: ITEM_DB
  Version: 3

Body:
  - Id: 90001
    AegisName: Pebble
    Name: Pebble
  - Id: 90002
    AegisName: Shiv
    Name: Shiv
    Type: Weapon
    SubType: Dagger
    Weight: 405
    Attack: 12
    Slots: 3
    EquipLevelMin: 5
    Locations:
      Right_Hand: true
      Left_Hand: false
    Script: |
      bonus bDex,1;
  - Id: 90003
    AegisName: Shiv_
    Name: Shiv
    Type: Weapon
    SubType: Dagger
    Slots: 4
  - Id: 90004
    AegisName: Blob_Card
    Name: Blob Card
    Type: Card
    Script: |
      bonus2 bAddRace,RC_Fish,20;
  - Id: 90005
    AegisName: Moody_Card
    Name: Moody Card
    Type: Card
    Script: |
      if (getrefine() > 6) bonus bStr,1;
  - Id: 90006
    AegisName: Paper_Bag
    Name: Paper Bag
    Type: Armor
    Locations:
      Head_Low: true
      Head_Mid: true
      Head_Top: true
    Trade:
      NoTrade: true
  - Id: 4001
    AegisName: Poring_Card
    Name: Poring Card
    Type: Card
    Weight: 70
