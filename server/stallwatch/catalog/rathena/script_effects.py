"""Turns an item script into sentences, if it is a flat list of known bonuses."""

import re
from collections.abc import Mapping
from pathlib import Path
from string import Formatter

import yaml

_COMMENT_PATTERN = re.compile(r"/\*.*?\*/|//[^\n]*", re.DOTALL)
_STATEMENT_PATTERN = re.compile(r'(?:bonus[2-5]?\s+|(?=skill\s))(\w+)[\s,]*([\w\s",-]*)')


def remove_comments(script: str) -> str:
    return _COMMENT_PATTERN.sub("", script)


def _fold_keys(table: Mapping[str, str]) -> dict[str, str]:
    return {key.casefold(): value for key, value in table.items()}


class ScriptDescriber(Formatter):
    def __init__(self, catalog_terms: Mapping[str, Mapping[str, str]]) -> None:
        """`catalog_terms` has the tables `item`, `monster` and `skill`: names by id or constant."""
        content = yaml.safe_load(Path(__file__).with_name("script_effects.yml").read_bytes())
        self._sentences = _fold_keys(content["sentences"])
        self._terms = {
            name: _fold_keys(table) for name, table in {**content["terms"], **catalog_terms}.items()
        }

    def format_field(self, value: str, format_spec: str) -> str:
        if format_spec in self._terms:
            return self._terms[format_spec][value.casefold()]
        sign, _, divisor = format_spec.partition("/")
        return format(int(value) / int(divisor or 1), f"{sign}.10g")

    def describe_script(self, script: str) -> str | None:
        """Return None if the script is empty or any statement is unknown: a part could mislead."""
        sentences = []
        for statement in filter(None, map(str.strip, remove_comments(script).split(";"))):
            match = _STATEMENT_PATTERN.fullmatch(statement)
            if not match:
                return None
            arguments = [part.strip().strip('"') for part in match[2].split(",") if part.strip()]
            try:
                template = self._sentences[f"{match[1].casefold()}/{len(arguments)}"]
                sentences.append(self.format(template, *arguments))
            except (KeyError, ValueError, OverflowError):
                return None
        return " ".join(sentences) or None
