from flask import Response, g, request
from flask_openapi3.blueprint import APIBlueprint

from app.auth import get_token_hash
from app.context import get_app_state
from app.data_sets import delete_data_set
from app.pull import load_page_json
from app.push import store_records
from app.rate_limit import enforce_rate_limits
from app.request_body import check_request_body
from app.schemas import ErrorResponse, PullQuery, PullResponse, PushRequest, PushResponse

sync_blueprint = APIBlueprint(
    "sync",
    __name__,
    abp_security=[{"token": []}],
    abp_responses=dict.fromkeys((401, 410, 429, 503), ErrorResponse),
)


@sync_blueprint.before_request
def check_request() -> None:
    state = get_app_state()
    g.token_hash = get_token_hash()
    # One connection serves the whole request, because each checkout costs a round trip for its ping.
    g.connection = state.engine.connect()
    enforce_rate_limits(g.connection, state.settings, request.remote_addr or "", g.token_hash)
    if request.method == "POST":
        check_request_body()


@sync_blueprint.teardown_request
def release_connection(_error: BaseException | None) -> None:
    if "connection" in g:
        g.connection.close()


@sync_blueprint.after_request
def disable_caching(response: Response) -> Response:
    response.headers["Cache-Control"] = "no-store"
    return response


@sync_blueprint.post(
    "/sync/push",
    operation_id="pushRecords",
    responses={200: PushResponse, **dict.fromkeys((400, 413, 415, 422), ErrorResponse)},
)
def push_records(body: PushRequest) -> dict[str, int]:
    """Stores records atomically, and creates the data set on first use.

    A record replaces the stored one when its updatedAt is later, or equal with a bytewise greater payload string.
    """
    max_bytes = get_app_state().settings.max_data_set_bytes
    return {"acceptedCount": store_records(g.connection, g.token_hash, body.records, max_bytes)}


@sync_blueprint.get(
    "/sync/pull",
    operation_id="pullRecords",
    responses={200: PullResponse, 404: ErrorResponse, 422: ErrorResponse},
)
def pull_records(query: PullQuery) -> Response:
    """Returns the records stored after since, in the order in which they were stored."""
    page_json = load_page_json(g.connection, g.token_hash, query.since, query.limit)
    return Response(page_json, mimetype="application/json")


@sync_blueprint.delete("/sync", operation_id="deleteRecords", responses={204: None})
def delete_records() -> Response:
    """Deletes every record. Later calls with this token get status 410."""
    delete_data_set(g.connection, g.token_hash)
    return Response(status=204)
