"""Hypothesis strategies for the requests that an OpenAPI document describes.

A generic generator sends random ids and several invalid fields at once, so it seldom gets past a
404 or 422. These requests name stored rows, and have at most one hostile value.
"""

import json
from base64 import urlsafe_b64encode
from datetime import timedelta
from urllib.parse import quote, urlencode

from hypothesis import strategies as st
from pydantic.alias_generators import to_camel

from stallwatch.clock import get_current_time
from tests.factories.community import create_image_bytes

HOSTILE_TEXTS = [
    *("", " ", "\x00", "ab\x00", "ab\ud800", "\u200b\u200b", "%_\\", "'\";--", "{0}:x", "a\r\nb"),
    *("ﷺ" * 20, "İß" * 20, "😀" * 40, "+99 [9]", "²²", "٤٠٠١", "9" * 30, "a" * 6000, "a/../b"),
    *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2027-01-01T00:00:00"),
]
HOSTILE_NUMBERS = [
    0,
    -1,
    2**15,
    2**31,
    2**63,
    -(2**63) - 1,
    10**40,
    1.5,
    float("nan"),
    float("inf"),
]
HOSTILE_VALUES = [*HOSTILE_TEXTS, *HOSTILE_NUMBERS, None, True, [], [None], {}, {"\ud800": 1}]
ZERO_UUID = "00000000-0000-0000-0000-000000000000"

_CURSOR_PARTS = [1, "Elunium", "2027-01-01T00:00:00Z", ZERO_UUID]
_CURSORS = st.lists(
    st.sampled_from(_CURSOR_PARTS) | st.sampled_from(HOSTILE_VALUES), min_size=1, max_size=3
).map(lambda sort_key: urlsafe_b64encode(json.dumps(sort_key).encode()).decode())
_FILES = st.builds(
    lambda content, length, suffix: content[:length] + suffix,
    st.sampled_from([create_image_bytes(image_format=name) for name in ("PNG", "JPEG", "WEBP")]),
    st.none() | st.integers(0, 700),
    st.binary(max_size=20),
)


class RequestStrategies:
    def __init__(self, document, stored_values):
        """`stored_values` maps a parameter or property name, in camelCase, to values that exist."""
        self._schemas = document["components"]["schemas"]
        self._stored_values = stored_values

    def build_request_strategy(self, path, operation):
        """Return a strategy for the keyword arguments of an httpx request."""
        sections = {
            location: self._build_parameters(operation.get("parameters", []), location)
            for location in ("path", "query")
        }
        content = operation.get("requestBody", {}).get("content", {})
        if "application/json" in content:
            sections["body"] = self._build_value(content["application/json"]["schema"], "")
        elif content:
            sections["file"] = _FILES
        request = _corrupt_at_most_one_value(st.fixed_dictionaries(sections))
        return request.map(lambda values: _encode_request(path, values))

    def _build_parameters(self, parameters, location):
        selected = [parameter for parameter in parameters if parameter["in"] == location]
        return self._build_object(
            {parameter["name"]: parameter["schema"] for parameter in selected},
            required_names=[parameter["name"] for parameter in selected if parameter["required"]],
        )

    def _build_object(self, schemas, *, required_names):
        required = {name: self._build_value(schema, name) for name, schema in schemas.items()}
        optional = {name: required.pop(name) for name in schemas if name not in required_names}
        return st.fixed_dictionaries(required, optional=optional)

    def _build_value(self, schema, name):
        if "$ref" in schema:
            return self._build_value(self._schemas[schema["$ref"].rpartition("/")[2]], name)
        if "anyOf" in schema:
            return st.one_of(self._build_value(option, name) for option in schema["anyOf"])
        if "enum" in schema or "const" in schema:
            return st.sampled_from(schema.get("enum") or [schema["const"]])
        if schema["type"] == "object":
            return self._build_object(
                schema["properties"], required_names=schema.get("required", [])
            )
        if schema["type"] == "array":
            max_size = min(schema.get("maxItems", 5), 5)
            items = self._build_value(schema["items"], name)
            return st.lists(items, min_size=schema.get("minItems", 0), max_size=max_size)
        generated = _CURSORS if name == "cursor" else _build_scalar(schema)
        stored = self._stored_values.get(to_camel(name))
        if stored is None or schema["type"] == "null":
            return generated
        return st.sampled_from([st.sampled_from(stored)] * 3 + [generated]).flatmap(
            lambda values: values
        )


def _build_scalar(schema):
    match schema["type"], schema.get("format"):
        case "null", _:
            return st.none()
        case "boolean", _:
            return st.booleans()
        case "integer", _:
            bounds = [int(schema.get("minimum", -(2**64))), int(schema.get("maximum", 2**64))]
            return st.sampled_from(bounds) | st.integers(*bounds)
        case "string", "uuid":
            return st.uuids().map(str)
        case "string", "date-time":
            offsets = st.timedeltas(timedelta(days=-1), timedelta(days=1))
            now = get_current_time()
            return offsets.map(lambda offset: (now + offset).isoformat())
        case "string", None:
            min_size, max_size = schema.get("minLength", 0), schema.get("maxLength", 100)
            # U+FDFA has the longest normalized form, of 18 characters.
            samples = ["Elunium"[:max_size], "ﷺ" * max_size, "😀" * max_size]
            return st.sampled_from(samples) | st.text(min_size=min_size, max_size=max_size)
    raise NotImplementedError(f"No strategy for {schema}")


@st.composite
def _corrupt_at_most_one_value(draw, request_strategy):
    request = draw(request_strategy)
    locations = [location for section in request.values() for location in _list_locations(section)]
    if "body" in request:
        locations.append((request, "body"))
    if locations and draw(st.booleans()):
        container, key = draw(st.sampled_from(locations))
        container[key] = draw(st.sampled_from(HOSTILE_VALUES))
    return request


def _list_locations(value):
    """Yield the container and key of everything that is nested in `value`."""
    if isinstance(value, dict | list):
        for key in value if isinstance(value, dict) else range(len(value)):
            yield value, key
            yield from _list_locations(value[key])


def _encode_request(path, values):
    path_values = {
        name: quote(str(value), safe="", errors="surrogatepass")
        for name, value in values["path"].items()
    }
    query = {name: value for name, value in values["query"].items() if value is not None}
    query_string = urlencode(query, doseq=True, errors="surrogatepass")
    request = {"url": f"{path.format(**path_values)}?{query_string}", "headers": {}}
    if "body" in values:
        request["content"] = json.dumps(values["body"])
        request["headers"] = {"Content-Type": "application/json"}
    if "file" in values:
        request["files"] = {"file": ("photo.jpg", values["file"], "image/jpeg")}
    return request
