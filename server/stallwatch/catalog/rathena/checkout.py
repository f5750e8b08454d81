"""Reads and validates the files of a checkout. Every error names its file."""

import gc
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar

import yaml
from pydantic import ValidationError

from stallwatch.catalog.rathena.entries import DatabaseEntry, DatabaseFile, FileModel

EntryT = TypeVar("EntryT", bound=DatabaseEntry)
ModelT = TypeVar("ModelT", bound=FileModel)


class CatalogFileError(Exception):
    def __init__(self, path: Path, cause: str) -> None:
        super().__init__(f"{path}: {cause}")


def _validate(model: type[ModelT], value: object, *, path: Path, context: str = "") -> ModelT:
    try:
        return model.model_validate(value)
    except ValidationError as error:
        problem = error.errors()[0]
        location = ".".join(str(part) for part in problem["loc"])
        found = f" (found {problem['input']!r:.60})" if isinstance(problem["input"], str) else ""
        raise CatalogFileError(path, f"{context}{location}: {problem['msg']}{found}") from error


@dataclass(frozen=True)
class Checkout:
    root: Path
    # Receives progress and warnings.
    report: Callable[[str], None]

    def resolve_path(self, relative_path: str) -> Path:
        """Return the path of a file that the checkout names, relative to its root."""
        if Path(relative_path).is_absolute() or ".." in Path(relative_path).parts:
            raise CatalogFileError(self.root / relative_path, "is outside the checkout")
        return self.root / relative_path

    def read_bytes(self, relative_path: str) -> bytes:
        path = self.resolve_path(relative_path)
        try:
            return path.read_bytes()
        except OSError as error:
            cause = f"{error.strerror}. DIRECTORY must be the root of a complete rAthena checkout."
            raise CatalogFileError(path, cause) from error

    def read_entries(self, entry_type: type[EntryT]) -> list[EntryT]:
        """Return the entries of the database that holds `entry_type`, with its imports."""
        entries = list(self._read_database(entry_type, entry_type.relative_path, ancestors=()))
        if not entries:
            raise self.create_error(entry_type, "has no entries")
        return entries

    def create_error(self, entry_type: type[DatabaseEntry], cause: str) -> CatalogFileError:
        return CatalogFileError(self.root / entry_type.relative_path, cause)

    def _read_database(
        self, entry_type: type[EntryT], relative_path: str, *, ancestors: tuple[Path, ...]
    ) -> Iterator[EntryT]:
        path = self.resolve_path(relative_path)
        if path in ancestors:
            raise CatalogFileError(path, "imports itself")
        self.report(f"Reading {relative_path}")
        content = self._parse_yaml(relative_path)
        if not isinstance(content, dict):
            raise CatalogFileError(path, "is empty, or not a map with a Header")
        file = _validate(DatabaseFile, content, path=path)
        if (file.header.type, file.header.version) != entry_type.header:
            expected = "{} version {}".format(*entry_type.header)
            found = f"{file.header.type} version {file.header.version}"
            raise CatalogFileError(path, f"expected {expected}, found {found}")
        if not file.body and not file.footer.imports:
            self.report(f"Warning: {relative_path} has no entries")
        for entry_number, entry in enumerate(file.body, start=1):
            label = entry.get("Id") or entry.get("Job")
            context = f"entry {entry_number} ({label}), " if label else f"entry {entry_number}, "
            yield _validate(entry_type, entry, path=path, context=context)
        for imported in file.footer.imports:
            if imported.mode.casefold() != "renewal":
                yield from self._read_database(
                    entry_type, imported.path, ancestors=(*ancestors, path)
                )

    def _parse_yaml(self, relative_path: str) -> object:
        # Parsing allocates millions of nodes, and collections meanwhile would double its time.
        gc.disable()
        # The base loader builds only strings, lists and maps, so an item named "No" or "007" keeps
        # its name. Of a repeated key, the last value stays.
        try:
            return yaml.load(self.read_bytes(relative_path), yaml.CBaseLoader)
        except yaml.YAMLError as error:
            cause = " ".join(str(error).replace('in "<byte string>", ', "at ").split())
            raise CatalogFileError(self.root / relative_path, f"invalid YAML: {cause}") from error
        finally:
            gc.enable()
