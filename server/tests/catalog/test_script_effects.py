import pytest

from stallwatch.catalog.rathena.script_effects import ScriptDescriber


@pytest.fixture(scope="module")
def describer():
    return ScriptDescriber({"item": {"7": "Pebble"}, "monster": {}, "skill": {"T_NAP": "Nap"}})


@pytest.mark.parametrize(
    ("script", "expected"),
    [
        ("bonus bStr,2;\nbonus bMaxHPrate,-25;", "STR +2. Max HP -25%."),
        ("bonus BSTR, 2; /* bonus bAgi,9; */ // note", "STR +2."),
        ("bonus bNoGemStone;", "Spells need no gemstones."),
        ("bonus2 bAddEff,Eff_Stun,50;", "Attacks have a 0.5% chance to cause stun."),
        ("bonus2 bResEff,Eff_Sleep,10000;", "Resistance to sleep +100%."),
        ('bonus3 bAutoSpell,"T_NAP",3,20;', "Attacks have a 2% chance to cast Nap level 3."),
        ('skill "T_NAP",1;', "Lets you use Nap level 1."),
        (
            "bonus2 bAddMonsterDropItem,7,2000;",
            "Defeated monsters have a 20% chance to drop Pebble.",
        ),
    ],
)
def test_describes_flat_script(describer, script, expected):
    assert describer.describe_script(script) == expected


@pytest.mark.parametrize(
    "script",
    [
        "",
        "bonus bStr,2; bonus bUnheardOf,1;",
        "bonus bStr,getrefine();",
        "bonus bStr,BaseLevel;",
        "bonus bStr,2; if (BaseLevel > 9) { bonus bAgi,1; }",
        "bonus2 bAddRace,RC_Unknown,5;",
        "bonus2 bAddDamageClass,1,30;",
    ],
)
def test_does_not_guess_at_script(describer, script):
    assert describer.describe_script(script) is None
