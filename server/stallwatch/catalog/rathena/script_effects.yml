# Sentences for the statements of item scripts. A key is a statement's name and its count of
# arguments. `{1:+}` is the second argument with its sign, `{1:/100}` is that argument divided by
# 100, and any other format names a table of terms: one of those below, or item, monster or skill.

sentences:
  bStr/1: STR {0:+}.
  bAgi/1: AGI {0:+}.
  bVit/1: VIT {0:+}.
  bInt/1: INT {0:+}.
  bDex/1: DEX {0:+}.
  bLuk/1: LUK {0:+}.
  bAllStats/1: All stats {0:+}.
  bBaseAtk/1: ATK {0:+}.
  bMatk/1: MATK {0:+}.
  bMatkRate/1: MATK {0:+}%.
  bDef/1: DEF {0:+}.
  bMdef/1: MDEF {0:+}.
  bHit/1: HIT {0:+}.
  bFlee/1: FLEE {0:+}.
  bFlee2/1: Perfect Dodge {0:+}.
  bCritical/1: CRIT {0:+}.
  bCriticalLong/1: CRIT {0:+} on ranged attacks.
  bCritAtkRate/1: Critical damage {0:+}%.
  bMaxHP/1: Max HP {0:+}.
  bMaxSP/1: Max SP {0:+}.
  bMaxHPrate/1: Max HP {0:+}%.
  bMaxSPrate/1: Max SP {0:+}%.
  bHPrecovRate/1: HP recovery {0:+}%.
  bSPrecovRate/1: SP recovery {0:+}%.
  bAspdRate/1: Attack speed {0:+}%.
  bSpeedRate/1: Movement speed {0:+}%.
  bCastrate/1: Cast time {0:+}%.
  bCastrate/2: Cast time of {0:skill} {1:+}%.
  bDelayRate/1: Skill delay {0:+}%.
  bUseSPrate/1: SP cost of skills {0:+}%.
  bHealPower/1: Healing done {0:+}%.
  bLongAtkRate/1: Ranged damage {0:+}%.
  bLongAtkDef/1: Resistance to ranged attacks {0:+}%.
  bAtkEle/1: The weapon's element is {0:element}.
  bDefEle/1: Your armor becomes {0:element}.
  bAddEle/2: Damage to {0:element} enemies {1:+}%.
  bSubEle/2: Resistance to {0:element} damage {1:+}%.
  bAddRace/2: Damage to {0:race} {1:+}%.
  bAddRace2/2: Damage to {0:family} {1:+}%.
  bMagicAddRace/2: Magic damage to {0:race} {1:+}%.
  bSubRace/2: Resistance to {0:race} {1:+}%.
  bCriticalAddRace/2: CRIT {1:+} against {0:race}.
  bExpAddRace/2: Experience from {0:race} {1:+}%.
  bSPGainRace/2: SP {1:+} when you defeat {0:race} in melee.
  bIgnoreDefRace/1: Ignores the defense of {0:race}.
  bAddSize/2: Damage to {0:size} enemies {1:+}%.
  bSubSize/2: Resistance to {0:size} enemies {1:+}%.
  bAddClass/2: Damage to {0:class} {1:+}%.
  bSubClass/2: Resistance to {0:class} {1:+}%.
  bIgnoreDefClass/1: Ignores the defense of {0:class}.
  bIgnoreMdefClassRate/2: Ignores {1}% of the magic defense of {0:class}.
  bDefRatioAtkClass/1: Damage to {0:class} rises with their defense.
  bComaClass/2: Attacks have a {1:/100}% chance to put {0:class} in a coma.
  bAddDamageClass/2: Damage to {0:monster} {1:+}%.
  bAddDefMonster/2: Resistance to {0:monster} {1:+}%.
  bAddEff/2: Attacks have a {1:/100}% chance to cause {0:status}.
  bAddEff/3: "{2:range} attacks have a {1:/100}% chance to cause {0:status}."
  bAddEff2/2: Attacks have a {1:/100}% chance to cause {0:status} to yourself.
  bAddEffWhenHit/2: When you are hit, a {1:/100}% chance to cause {0:status} to the attacker.
  bResEff/2: Resistance to {0:status} {1:+/100}%.
  bSkillAtk/2: Damage of {0:skill} {1:+}%.
  bAddSkillBlow/2: "{0:skill} knocks the target back {1} cells."
  bAutoSpell/3: Attacks have a {2:/10}% chance to cast {0:skill} level {1}.
  bAutoSpellWhenHit/3: When you are hit, a {2:/10}% chance to cast {0:skill} level {1}.
  bAddMonsterDropItem/2: Defeated monsters have a {1:/100}% chance to drop {0:item}.
  bAddMonsterDropItem/3: Defeated {1:race} have a {2:/100}% chance to drop {0:item}.
  bAddItemHealRate/2: HP restored by {0:item} {1:+}%.
  bAddItemGroupHealRate/2: HP restored by {0:item_group} {1:+}%.
  bHPDrainRate/2: Attacks have a {0:/10}% chance to restore HP equal to {1}% of the damage.
  bSPDrainRate/2: Attacks have a {0:/10}% chance to restore SP equal to {1}% of the damage.
  bSPDrainValue/1: SP {0:+} with each attack.
  bHPGainValue/1: HP {0:+} when you defeat an enemy in melee.
  bSPGainValue/1: SP {0:+} when you defeat an enemy in melee.
  bHPLossRate/2: You lose {0} HP every {1:/1000} seconds.
  bHPRegenRate/2: You gain {0} HP every {1:/1000} seconds.
  bSPRegenRate/2: You gain {0} SP every {1:/1000} seconds.
  bGetZenyNum/2: Defeating a monster has a {1}% chance to give up to {0} zeny.
  bBreakArmorRate/1: Attacks have a {0:/100}% chance to break the target's armor.
  bBreakWeaponRate/1: Attacks have a {0:/100}% chance to break the target's weapon.
  bClassChange/1: Attacks have a {0:/100}% chance to turn a monster into another.
  bShortWeaponDamageReturn/1: Reflects {0}% of melee damage.
  bMagicDamageReturn/1: A {0}% chance to reflect spells aimed at you.
  bNoMagicDamage/1: Blocks {0}% of magic aimed at you.
  bSplashRange/1: Attacks also hit enemies within {0} cell of the target.
  bIntravision/0: You see hidden enemies.
  bNoCastCancel/0: Hits do not interrupt your casting.
  bNoGemStone/0: Spells need no gemstones.
  bNoKnockback/0: You cannot be knocked back.
  bNoSizeFix/0: Your weapon deals full damage to enemies of every size.
  bNoWalkDelay/0: Hits never make you flinch.
  bRestartFullRecover/0: You revive with full HP and SP.
  bUnbreakableArmor/0: The armor cannot break.
  bUnbreakableWeapon/0: The weapon cannot break.
  bUnbreakableHelm/0: The headgear cannot break.
  bUnbreakableShield/0: The shield cannot break.
  bUnbreakableGarment/0: The garment cannot break.
  bUnbreakableShoes/0: The footwear cannot break.
  skill/2: Lets you use {0:skill} level {1}.

terms:
  element:
    Ele_Neutral: Neutral
    Ele_Water: Water
    Ele_Earth: Earth
    Ele_Fire: Fire
    Ele_Wind: Wind
    Ele_Poison: Poison
    Ele_Holy: Holy
    Ele_Dark: Shadow
    Ele_Ghost: Ghost
    Ele_Undead: Undead
  race:
    RC_Formless: Formless monsters
    RC_Undead: Undead monsters
    RC_Brute: Brute monsters
    RC_Plant: Plant monsters
    RC_Insect: Insect monsters
    RC_Fish: Fish monsters
    RC_Demon: Demon monsters
    RC_DemiHuman: Demi-Human monsters
    RC_Angel: Angel monsters
    RC_Dragon: Dragon monsters
    RC_Player_Human: human players
    RC_Player_Doram: Doram players
    RC_All: enemies of any race
  family:
    RC2_Goblin: goblins
    RC2_Kobold: kobolds
    RC2_Orc: orcs
    RC2_Golem: golems
  size:
    Size_Small: Small
    Size_Medium: Medium
    Size_Large: Large
  class:
    Class_Normal: normal enemies
    Class_Boss: bosses
    Class_All: all enemies
  range:
    ATF_SHORT: Melee
    ATF_LONG: Ranged
  status:
    Eff_Stun: stun
    Eff_Blind: blindness
    Eff_Sleep: sleep
    Eff_Poison: poison
    Eff_Silence: silence
    Eff_Freeze: freezing
    Eff_Stone: petrification
    Eff_Curse: a curse
    Eff_Confusion: confusion
    Eff_Bleeding: bleeding
  item_group:
    IG_Juice: juices
    IG_Candy: sweets
    IG_Meat: meat
    IG_Herb: herbs
    IG_Fish: fish
    IG_Potion: potions
