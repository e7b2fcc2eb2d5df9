"""Prints the OpenAPI document: `python -m app.openapi`. Needs no configuration."""

import json

from app.errors import STATUS_BY_CODE
from app.routers import create_api


def describe_status(status: int) -> str:
    codes = [code for code, code_status in STATUS_BY_CODE.items() if code_status == status]
    return f"Error codes: {', '.join(codes)}" if codes else "Success"


def serialize_openapi_document() -> str:
    document = create_api().api_doc
    for operation in (operation for path in document["paths"].values() for operation in path.values()):
        if "parameters" not in operation and "requestBody" not in operation:
            # flask-openapi3 documents a validation error even for an operation without input.
            del operation["responses"]["422"]
        for status, response in operation["responses"].items():
            # The default is the HTTP reason phrase, which differs between Python versions.
            response["description"] = describe_status(int(status))
    return json.dumps(document, indent=4, sort_keys=True) + "\n"


if __name__ == "__main__":
    print(serialize_openapi_document(), end="")
