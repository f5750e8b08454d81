import csv
from pathlib import Path

SEED_DIRECTORY = Path(__file__).with_name("seed")


def read_seed_table(name: str) -> list[dict[str, str]]:
    """Return the rows of the pipe-separated file `seed/<name>.psv`, keyed by its header."""
    with (SEED_DIRECTORY / f"{name}.psv").open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file, delimiter="|", quoting=csv.QUOTE_NONE))


def split_pairs(cell: str) -> list[tuple[str, str]]:
    """Split a cell such as `Bash 10, Magnum Break 3` into (name, number) pairs."""
    entries = (entry.rpartition(" ") for entry in cell.split(", ") if entry)
    return [(name, number) for name, _, number in entries]
