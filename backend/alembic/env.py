from alembic import context
from sqlalchemy import Connection

from app.config import load_settings
from app.database import begin_transaction, create_database_engine
from app.models import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata, compare_server_default=True)
    context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    engine = create_database_engine(load_settings().database_url)
    with engine.connect() as new_connection, begin_transaction(new_connection):
        run_migrations(new_connection)
