"""The HTTP API and its OpenAPI description."""

from flask_openapi3.models.info import Info
from flask_openapi3.openapi import OpenAPI

from app.errors import raise_validation_error
from app.routers.health import health_blueprint
from app.routers.sync import sync_blueprint
from app.schemas import ErrorResponse


def create_api() -> OpenAPI:
    """Returns an application with routes only, which is enough to generate openapi.json without configuration."""
    api = OpenAPI(
        "app",
        info=Info(title="Dogear sync", version="1.0.0"),
        security_schemes={"token": {"type": "http", "scheme": "bearer", "description": "64 hexadecimal characters."}},
        validation_error_model=ErrorResponse,
        validation_error_callback=raise_validation_error,
        doc_ui=False,
        static_folder=None,
    )
    api.register_api(health_blueprint)
    api.register_api(sync_blueprint)
    return api
