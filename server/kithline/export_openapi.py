"""Prints the OpenAPI document: python -m kithline.export_openapi > openapi.json"""

import json

from kithline.app import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
