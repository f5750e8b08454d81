Header:
  Type: JOB_STATS
  Version: 4

Body:
  - Jobs: { Novice: true, Squire: true, Unreleased: true }
    MaxBaseLevel: 99
  - Jobs: { Novice: true }
    MaxJobLevel: 10
  - Jobs: { Squire: true, Rider: true, Rider2: true, Baby_Rider: true }
    MaxJobLevel: 50
  - Jobs: { Lord_Rider: true }
    MaxJobLevel: 70
