from flask_openapi3.blueprint import APIBlueprint
from sqlalchemy import select

from app.context import get_app_state
from app.schemas import ErrorResponse, HealthResponse

health_blueprint = APIBlueprint("health", __name__)


@health_blueprint.get("/health", operation_id="getHealth", responses={200: HealthResponse, 503: ErrorResponse})
def get_health() -> dict[str, str]:
    """Reports whether the database answers."""
    with get_app_state().engine.connect() as connection:
        connection.execute(select(1))
    return {"status": "ok"}
