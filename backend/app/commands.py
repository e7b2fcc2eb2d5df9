"""Operator commands: `flask COMMAND`."""

import click
from flask import Blueprint
from sqlalchemy.exc import DBAPIError

from app.context import get_app_state
from app.data_sets import purge_expired_records, rotate_generation_ids
from app.database import create_database_if_absent, migrate_database

commands_blueprint = Blueprint("commands", __name__, cli_group=None)


@commands_blueprint.cli.command("prepare-database")
def prepare_database() -> None:
    """Create the database if it is absent, and migrate it."""
    engine = get_app_state().engine
    try:
        create_database_if_absent(engine)
        migrate_database(engine)
    except DBAPIError as error:
        address = f"{engine.url.host or 'localhost'}:{engine.url.port or 5432}"
        reason = str(error.orig).splitlines()[0]
        raise click.ClickException(f"Cannot prepare the PostgreSQL database at {address}: {reason}") from None


@commands_blueprint.cli.command("finish-restore")
def finish_restore() -> None:
    """Change every generationId, so that devices upload what a restored backup lacks."""
    click.echo(f"Changed the generationId of {rotate_generation_ids(get_app_state().engine)} data sets.")


@commands_blueprint.cli.command("purge-expired")
def purge_expired() -> None:
    """Delete the expired records of all data sets."""
    click.echo(f"Deleted the expired records of {purge_expired_records(get_app_state().engine)} data sets.")
