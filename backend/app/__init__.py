"""Dogear's sync server."""

from flask_openapi3.openapi import OpenAPI
from werkzeug.middleware.proxy_fix import ProxyFix

from app.commands import commands_blueprint
from app.config import load_settings
from app.context import AppState, set_app_state
from app.database import create_database_engine
from app.errors import register_error_handlers
from app.request_body import configure_request_body
from app.routers import create_api


def create_app() -> OpenAPI:
    """Builds the application from environment variables. Opens no database connection."""
    settings = load_settings()
    app = create_api()
    set_app_state(app, AppState(settings, create_database_engine(settings.database_url)))
    configure_request_body(app)
    register_error_handlers(app)
    app.register_blueprint(commands_blueprint)
    if settings.trusted_proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count)  # type: ignore[method-assign]
    return app
