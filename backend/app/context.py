"""Per-application objects, reachable from views and commands."""

from dataclasses import dataclass
from typing import cast

from flask import Flask, current_app
from sqlalchemy import Engine

from app.config import Settings


@dataclass(frozen=True)
class AppState:
    settings: Settings
    engine: Engine


def set_app_state(app: Flask, state: AppState) -> None:
    app.extensions["dogear"] = state


def get_app_state() -> AppState:
    return cast(AppState, current_app.extensions["dogear"])
