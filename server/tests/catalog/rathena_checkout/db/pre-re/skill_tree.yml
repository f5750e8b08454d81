Header:
  Type: SKILL_TREE_DB
  Version: 1

Body:
  - Job: Novice
    Tree:
      - { Name: T_WALK, MaxLevel: 9 }
  - Job: Squire
    Inherit: { Novice: true }
    Tree:
      - { Name: T_SWING, MaxLevel: 10 }
      - { Name: T_SHOUT, MaxLevel: 10 }
      - { Name: T_NAP, MaxLevel: 1, Exclude: true }
      - { Name: T_LINK, MaxLevel: 1 }
      - { Name: T_VOW, MaxLevel: 1 }
  - Job: Rider
    Inherit: { Novice: true, Squire: true }
    Tree:
      - { Name: T_SHOUT, MaxLevel: 3 }
      - Name: T_CHARGE
        MaxLevel: 5
        Requires:
          - { Name: T_SWING, Level: 4 }
  - Job: Rider2
    Inherit: { Novice: true, Squire: true, Rider: true }
  - Job: Baby_Rider
    Inherit: { Squire: true, Rider: true }
  - Job: Lord_Rider
    Inherit: { Novice: true, Squire: true, Rider: true }
    Tree:
      - { Name: T_RULE, MaxLevel: 5 }
  - Job: Unreleased
    Inherit: { Novice: true }
