import shutil
from pathlib import Path

import pytest

from stallwatch.catalog.rathena.checkout import Checkout
from stallwatch.catalog.rathena.importer import read_rathena_catalog


@pytest.fixture
def messages():
    return []


@pytest.fixture
def checkout(tmp_path, messages):
    """A writable copy of an invented checkout in rAthena's formats."""
    root = shutil.copytree(Path(__file__).with_name("rathena_checkout"), tmp_path / "checkout")
    return Checkout(root, report=messages.append)


@pytest.fixture
def imported_catalog(checkout):
    return read_rathena_catalog(checkout)
