"""Builds requests for any operation of the OpenAPI document, so new routes need no new test."""

import re
from dataclasses import dataclass
from uuid import uuid4

from pydantic.alias_generators import to_camel

from tests.factories import WORK_DATE
from tests.populated_company import UPDATED_AT
from yieldband.application import create_app

APP = create_app()
DOCUMENT = APP.openapi()

KIND_BY_FIELD = {"linkedBy": "supervisor", "contractorFilter": "contractor"}
SAMPLE_BY_FORMAT = {
    "date": WORK_DATE.isoformat(),
    "date-time": UPDATED_AT.isoformat(),
    "email": "sample@example.com",
}
SAMPLE_BY_TYPE = {"boolean": True, "integer": 1, "number": 1, "object": {}}
# The first that matches the field's pattern is used: a UID or text, a decimal, a currency, a token.
SAMPLE_STRINGS = ["04C0FFEE0102", "1", "USD", "0" * 96]


def resolve_schema(schema):
    """Follow references, and take the first variant of a union."""
    if "$ref" in schema:
        return resolve_schema(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def holds_ids(schema):
    variant = resolve_schema(schema)
    children = [*variant.get("properties", {}).values(), *filter(None, [variant.get("items")])]
    return variant.get("format") == "uuid" or any(map(holds_ids, children))


def build_sample(schema, location, get_id):
    """Fill the required fields and every id. `get_id` receives the id's location."""
    schema = resolve_schema(schema)
    if schema.get("format") == "uuid":
        return get_id(location)
    if "properties" in schema:
        return {
            name: build_sample(child, (*location, name), get_id)
            for name, child in schema["properties"].items()
            if name in schema.get("required", []) or holds_ids(child)
        }
    if "items" in schema:
        return [build_sample(schema["items"], location, get_id)]
    if "enum" in schema:
        return schema["enum"][0]
    if schema.get("format") in SAMPLE_BY_FORMAT:
        return SAMPLE_BY_FORMAT[schema["format"]]
    if schema.get("type") in SAMPLE_BY_TYPE:
        return SAMPLE_BY_TYPE[schema["type"]]
    return next(text for text in SAMPLE_STRINGS if re.search(schema.get("pattern", ""), text))


@dataclass(frozen=True)
class Operation:
    method: str
    path: str

    def __str__(self):
        return f"{self.method.upper()} {self.path}"

    @property
    def definition(self):
        return DOCUMENT["paths"][self.path][self.method]

    def guess_kind(self, location):
        """Name the kind of record at a location: `costCenterId` and `/cost-centers/{id}` agree."""
        name = location[-1]
        if location[0] == "path":
            segment = self.path.partition(f"/{{{name}}}")[0].split("/")[-1]
            return re.sub("ie$", "y", to_camel(segment.replace("-", "_")).removesuffix("s"))
        return KIND_BY_FIELD.get(name) or re.sub("Ids?$", "", name)

    def build_request(self, get_id):
        """Return the arguments for `client.request`."""
        path_values, query = {}, {}
        for parameter in self.definition.get("parameters", []):
            name, schema = parameter["name"], parameter["schema"]
            if parameter["in"] == "path":
                is_choice = "enum" in resolve_schema(schema)
                location = ("path", name)
                path_values[name] = (
                    build_sample(schema, location, get_id) if is_choice else get_id(location)
                )
            elif parameter["in"] == "query" and (parameter.get("required") or holds_ids(schema)):
                query[name] = build_sample(schema, ("query", name), get_id)
        body = self.definition.get("requestBody", {}).get("content", {}).get("application/json")
        return {
            "method": self.method,
            "url": self.path.format(**path_values),
            "params": {name: value for name, value in query.items() if value is not None},
            "json": build_sample(body["schema"], ("body",), get_id) if body else None,
        }

    def list_id_locations(self):
        locations = []
        self.build_request(locations.append)
        return locations

    def is_optional_filter(self, location):
        return any(
            ("query", parameter["name"]) == location and not parameter.get("required")
            for parameter in self.definition.get("parameters", [])
        )

    def build_request_with_ids(self, ids, overrides=None):
        """Use the id of the matching kind at each location, or a new id where there is none."""

        def get_id(location):
            default = ids.get(self.guess_kind(location), str(uuid4()))
            return (overrides or {}).get(location, default)

        return self.build_request(get_id)


OPERATIONS = [
    Operation(method, path) for path, methods in DOCUMENT["paths"].items() for method in methods
]
