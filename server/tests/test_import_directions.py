import ast

import pytest

from stallwatch.migration import PACKAGE_DIRECTORY

# A package may import from the packages of earlier layers only.
LAYERS = [
    {"catalog", "rate_limits"},
    {"accounts", "market"},
    {"alerts", "planner", "realtime"},
    {"community", "crawler", "recruitment"},
    {"moderation"},
    {"account_deletion"},
]
PACKAGES = sorted(path.parent.name for path in PACKAGE_DIRECTORY.glob("*/__init__.py"))


def list_imported_modules(directory):
    return [
        node.module.split(".")
        for path in directory.rglob("*.py")
        for node in ast.walk(ast.parse(path.read_bytes()))
        if isinstance(node, ast.ImportFrom)
    ]


@pytest.mark.parametrize("package", PACKAGES)
def test_package_imports_only_earlier_layers(package):
    [layer_index] = (index for index, layer in enumerate(LAYERS) if package in layer)
    forbidden_packages = set().union(*LAYERS[layer_index:]) - {package}

    modules = list_imported_modules(PACKAGE_DIRECTORY / package)

    assert [
        parts
        for parts in modules
        if parts[0] == "stallwatch" and forbidden_packages & {*parts[1:2]}
    ] == []


def test_shipped_code_imports_no_development_code():
    root_names = {parts[0] for parts in list_imported_modules(PACKAGE_DIRECTORY)}

    assert root_names & {"benchmarks", "dev", "tests"} == set()
