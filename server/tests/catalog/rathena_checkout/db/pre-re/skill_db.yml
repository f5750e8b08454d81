Header:
  Type: SKILL_DB
  Version: 4

Body:
  - { Id: 9101, Name: T_WALK, Description: Walk, MaxLevel: 9 }
  - { Id: 9102, Name: T_SWING, Description: Swing, MaxLevel: 10 }
  - { Id: 9103, Name: T_SHOUT, Description: Shout, MaxLevel: 10 }
  - { Id: 9104, Name: T_NAP, Description: Nap, MaxLevel: 1, Flags: { IsQuest: true } }
  - { Id: 9105, Name: T_CHARGE, Description: Charge, MaxLevel: 10 }
  - { Id: 9106, Name: T_LINK, Description: Link, MaxLevel: 1, Flags: { IsSpirit: true } }
  - { Id: 9107, Name: T_VOW, Description: Vow, MaxLevel: 1, Flags: { IsWedding: true } }
  - { Id: 9108, Name: T_RULE, Description: Rule, MaxLevel: 5 }
