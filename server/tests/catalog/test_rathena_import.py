from decimal import Decimal

import pytest

from stallwatch.catalog.rathena.checkout import CatalogFileError, Checkout
from stallwatch.catalog.rathena.importer import read_rathena_catalog

ITEM_INDEX = "db/pre-re/item_db.yml"
ITEMS = "db/pre-re/item_db_test.yml"
MONSTERS = "db/pre-re/mob_db.yml"
SKILL_TREES = "db/pre-re/skill_tree.yml"


def find_record(records, record_id):
    return next(record for record in records if record.id == record_id)


def replace_text(checkout, relative_path, old, new):
    path = checkout.root / relative_path
    assert old in path.read_text()
    path.write_text(path.read_text().replace(old, new, 1))


def get_job_skills(catalog, job_id):
    names = {skill.id: skill.name for skill in catalog.skills}
    return {names[row.skill_id]: row for row in catalog.job_skills if row.job_id == job_id}


class TestItems:
    def test_applies_defaults_to_omitted_keys(self, imported_catalog):
        item = find_record(imported_catalog.items, 90001)
        assert (item.type, item.weight, item.slots) == ("Etc", 0, 0)

    def test_reads_weight_in_tenths(self, imported_catalog):
        assert find_record(imported_catalog.items, 90002).weight == Decimal("40.5")

    def test_keeps_only_enabled_locations(self, imported_catalog):
        assert find_record(imported_catalog.items, 90002).equip_locations == ["Right_Hand"]

    def test_keeps_every_slot_that_a_headgear_covers(self, imported_catalog):
        item = find_record(imported_catalog.items, 90006)
        assert item.equip_locations == ["Head_Top", "Head_Mid", "Head_Low"]

    def test_marks_untradable_item(self, imported_catalog):
        assert [item.id for item in imported_catalog.items if not item.is_tradable] == [90006]

    def test_composes_description_from_stats(self, imported_catalog):
        description = find_record(imported_catalog.items, 90002).description
        assert description == "A weapon with 12 ATK and 3 slots. Requires level 5. DEX +1."

    def test_describes_flat_card_script(self, imported_catalog):
        effect = find_record(imported_catalog.items, 90004).card_effect
        assert effect == "Damage to Fish monsters +20%."

    def test_says_that_conditional_card_script_is_not_described(self, imported_catalog):
        effect = find_record(imported_catalog.items, 90005).card_effect
        assert effect == "Its effect is not described."

    def test_combines_seed_text_with_imported_stats(self, imported_catalog):
        item = find_record(imported_catalog.items, 4001)
        assert (item.card_effect, item.weight) == ("LUK +2 and Perfect Dodge +1.", 7)

    @pytest.mark.parametrize("name", ["No", "007"])
    def test_keeps_name_that_resembles_another_yaml_type(self, checkout, name):
        replace_text(checkout, ITEMS, "    Name: Pebble", f"    Name: {name}")
        assert find_record(read_rathena_catalog(checkout).items, 90001).name == name


class TestMonsters:
    def test_applies_defaults_to_omitted_keys(self, imported_catalog):
        monster = find_record(imported_catalog.monsters, 9003)
        assert (monster.level, monster.hp, monster.size) == (1, 1, "Small")
        assert (monster.race, monster.element, monster.element_level) == ("Formless", "Neutral", 1)

    def test_reads_mvp_from_modes_and_not_from_class(self, imported_catalog):
        assert [monster.id for monster in imported_catalog.monsters if monster.is_mvp] == [9002]

    def test_reads_japanese_name_as_alias(self, imported_catalog):
        assert find_record(imported_catalog.monsters, 9001).alias == "Puddle"

    def test_keeps_repeated_drops(self, imported_catalog):
        rates = [drop.rate for drop in imported_catalog.drops if drop.item_id == 90001]
        assert rates == [10, Decimal("1.5")]

    def test_distinguishes_drop_by_trailing_underscore(self, imported_catalog):
        drop = next(drop for drop in imported_catalog.drops if drop.rate == Decimal("0.01"))
        assert drop.item_id == 90003

    def test_flags_mvp_reward(self, imported_catalog):
        assert [drop.item_id for drop in imported_catalog.drops if drop.is_mvp_reward] == [90002]

    def test_orders_maps_by_population_without_commented_spawns(self, imported_catalog):
        assert find_record(imported_catalog.monsters, 9001).maps == ["meadow02", "meadow01"]

    def test_reads_boss_spawn_that_names_a_constant(self, imported_catalog):
        assert find_record(imported_catalog.monsters, 9002).maps == ["meadow02"]

    def test_warns_of_missing_spawn_file(self, checkout, messages):
        read_rathena_catalog(checkout)
        assert [message for message in messages if message.startswith("Warning")] == [
            "Warning: npc/pre-re/mobs/absent.txt is missing; its spawns are left out"
        ]


class TestSkillTrees:
    def test_skips_mounted_baby_and_uncapped_jobs(self, imported_catalog):
        job_ids = [job.id for job in imported_catalog.jobs]
        assert job_ids == ["Novice", "Squire", "Rider", "Lord_Rider"]

    def test_gives_transcendent_job_the_first_class_as_parent(self, imported_catalog):
        job = find_record(imported_catalog.jobs, "Lord_Rider")
        assert (job.parent_id, job.tier, job.max_job_level) == ("Squire", 1, 70)

    def test_hides_novice_soul_link_and_wedding_skills(self, imported_catalog):
        assert list(get_job_skills(imported_catalog, "Squire")) == ["Swing", "Shout", "Nap"]

    def test_reads_quest_flag(self, imported_catalog):
        assert get_job_skills(imported_catalog, "Squire")["Nap"].is_quest

    def test_does_not_inherit_excluded_skill(self, imported_catalog):
        assert "Nap" not in get_job_skills(imported_catalog, "Rider")

    def test_prefers_own_row_to_inherited_row(self, imported_catalog):
        assert get_job_skills(imported_catalog, "Rider")["Shout"].max_level == 3

    def test_prefers_tree_max_level_to_skill_max_level(self, imported_catalog):
        assert get_job_skills(imported_catalog, "Rider")["Charge"].max_level == 5

    def test_reads_prerequisites(self, imported_catalog):
        prerequisites = get_job_skills(imported_catalog, "Rider")["Charge"].prerequisites
        assert prerequisites == [{"skill_id": 9102, "level": 4}]

    def test_assigns_skills_to_point_pools(self, imported_catalog):
        job_skills = get_job_skills(imported_catalog, "Lord_Rider")
        tiers = {name: job_skill.tier for name, job_skill in job_skills.items()}
        assert tiers == {"Swing": 0, "Shout": 0, "Charge": 1, "Rule": 1}

    def test_does_not_inherit_recursively(self, checkout):
        old = "Lord_Rider\n    Inherit: { Novice: true, Squire: true, Rider: true }"
        replace_text(checkout, SKILL_TREES, old, old.replace("Rider: true", "Rider2: true"))
        assert "Charge" not in get_job_skills(read_rathena_catalog(checkout), "Lord_Rider")

    def test_removes_skill_with_max_level_zero(self, checkout):
        replace_text(checkout, SKILL_TREES, "T_SHOUT, MaxLevel: 3", "T_SHOUT, MaxLevel: 0")
        assert "Shout" not in get_job_skills(read_rathena_catalog(checkout), "Rider")


@pytest.mark.parametrize(
    ("relative_path", "old", "new"),
    [
        (ITEMS, "Type: Weapon\n    SubType: Dagger", "Type: weapon\n    SubType: DAGGER"),
        (ITEMS, "Right_Hand: true", "right_hand: True"),
        (ITEMS, "    Name: Pebble", "    Name: Pebble\n    Weight:\n    Locations: null"),
        (ITEMS, "Attack: 12", "Attack: 99\n    Attack: 12"),
        (ITEMS, "Header:", "\ufeffHeader:"),
        (MONSTERS, "Item: Shiv_", "Item: SHIV_"),
        (MONSTERS, "Name: Blob King", "Name: Blob\u00a0King"),
        (MONSTERS, "Race: Plant", "Race: PLANT"),
    ],
)
def test_reads_equivalent_spelling(checkout, imported_catalog, relative_path, old, new):
    replace_text(checkout, relative_path, old, new)
    assert read_rathena_catalog(checkout) == imported_catalog


def test_reads_windows_line_endings(checkout, imported_catalog):
    for path in checkout.root.rglob("*.*"):
        path.write_bytes(path.read_bytes().replace(b"\n", b"\r\n"))
    assert read_rathena_catalog(checkout) == imported_catalog


@pytest.mark.parametrize(
    ("relative_path", "old", "new", "expected_message"),
    [
        (MONSTERS, "Version: 5", "Version: 6", "mob_db.yml: expected MOB_DB version 5, found"),
        (MONSTERS, "Type: MOB_DB", "Type: ITEM_DB", "found ITEM_DB version 5"),
        (MONSTERS, "Level: 3", "Level: [3", r"mob_db.yml: invalid YAML: .* line \d+"),
        (MONSTERS, "Hp: 40", "Hp: many", r"mob_db.yml: entry 1 \(9001\), Hp: .*'many'"),
        (MONSTERS, "Hp: 40", f"Hp: {10**30}", "Hp: Input should be less than"),
        (MONSTERS, "Rate: 150", "Rate: 10001", "Drops.2.Rate"),
        (MONSTERS, "Item: Shiv_", "Item: Spoon", "mob_db.yml: monster 9001 drops 'Spoon'"),
        (MONSTERS, "Id: 9003", "Id: 9002", "2 entries have the Id 9002"),
        (MONSTERS, "Name: Blob Guard", r'Name: "Blob\0"', "NUL"),
        (MONSTERS, "Body:", "Entries:", "mob_db.yml: has no entries"),
        (ITEMS, "    Name: Pebble\n", "", r"item_db_test.yml: entry 1 \(90001\), Name"),
        (ITEM_INDEX, "item_db_test", "item_db_lost", "item_db_lost.yml: No such file"),
        (ITEM_INDEX, "item_db_test", "item_db", "item_db.yml: imports itself"),
        (ITEM_INDEX, "db/pre-re/item_db_test", "../items", "is outside the checkout"),
        (SKILL_TREES, "Name: T_SWING, Level", "Name: T_FLY, Level", "skill_tree.yml: .*'T_FLY'"),
        (SKILL_TREES, "Job: Squire", "Job: Page", "Rider inherits Squire, which has no tree"),
    ],
)
def test_names_file_and_cause(checkout, relative_path, old, new, expected_message):
    replace_text(checkout, relative_path, old, new)
    with pytest.raises(CatalogFileError, match=expected_message):
        read_rathena_catalog(checkout)


def test_rejects_empty_file(checkout):
    (checkout.root / MONSTERS).write_text("")
    with pytest.raises(CatalogFileError, match=r"mob_db\.yml: is empty"):
        read_rathena_catalog(checkout)


def test_rejects_directory_that_is_not_the_root(checkout):
    with pytest.raises(CatalogFileError, match=r"item_db\.yml: .* root of a complete rAthena"):
        read_rathena_catalog(Checkout(checkout.root / "db", checkout.report))
