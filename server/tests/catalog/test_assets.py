import gzip
import json

from stallwatch.catalog.assets import APP_ASSET_DIRECTORY, build_assets, write_assets
from stallwatch.catalog.seed_catalog import load_seed_catalog, read_seed_catalog
from stallwatch.catalog.storage import fetch_catalog


def read_asset(path):
    content = path.read_bytes()
    return json.loads(gzip.decompress(content) if path.suffix == ".gz" else content)


def read_files(directory):
    return {path.name: path.read_bytes() for path in directory.iterdir()}


def test_committed_assets_match_seed_catalog():
    outdated_names = [
        name
        for name, content in build_assets(read_seed_catalog()).items()
        if read_asset(APP_ASSET_DIRECTORY / name) != content
    ]
    assert outdated_names == [], "run `stallwatch export-catalog --seed`"


def test_bytes_do_not_depend_on_time(tmp_path, time_machine, imported_catalog):
    for date in ("2030-01-01", "2031-06-01"):
        time_machine.move_to(date)
        write_assets(imported_catalog, output_directory=tmp_path / date)

    assert read_files(tmp_path / "2030-01-01") == read_files(tmp_path / "2031-06-01")


async def test_stored_seed_catalog_exports_like_seed_files(session):
    await load_seed_catalog(session)
    assert build_assets(await fetch_catalog(session)) == build_assets(read_seed_catalog())


def test_sorts_monsters_that_spawn_first(imported_catalog):
    monsters = build_assets(imported_catalog)["monsters.json.gz"]
    assert [monster["name"] for monster in monsters] == ["Blob King", "Blob", "Blob Guard"]


def test_lists_one_tier_per_point_pool(imported_catalog):
    lord_rider = build_assets(imported_catalog)["skill-trees.json.gz"][-1]
    assert lord_rider["tiers"] == [
        {"name": "Squire", "maxJobLevel": 50},
        {"name": "Lord Rider", "maxJobLevel": 70},
    ]


def test_icon_list_covers_imported_catalog(imported_catalog):
    records = [*imported_catalog.items, *imported_catalog.monsters, *imported_catalog.skills]
    assert {record.icon for record in records} <= set(
        read_asset(APP_ASSET_DIRECTORY / "icons.json")
    )
