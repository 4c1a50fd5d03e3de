"""SQLite in WAL mode: readers see one snapshot, and writers run one at a time."""

import sqlite3
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, Connection, MetaData, event
from sqlalchemy.orm import DeclarativeBase

from tearsheet.settings import ConfigurationError, Settings

MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"
BUSY_TIMEOUT_SECONDS = 60


class Base(DeclarativeBase):
    # Alembic can alter only named constraints in SQLite.
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(column_0_label)s",
        }
    )


db = SQLAlchemy(model_class=Base, session_options={"expire_on_commit": False})

# SQLite's busy handler polls, which can starve a writer. Threads queue here instead.
writer_lock = threading.Lock()


def configure_connection(connection: sqlite3.Connection, connection_record: object) -> None:
    connection.isolation_level = None  # begin_transaction emits BEGIN.
    connection.execute("PRAGMA journal_mode = WAL")
    connection.execute("PRAGMA synchronous = FULL")
    connection.execute("PRAGMA foreign_keys = ON")
    connection.execute("PRAGMA secure_delete = ON")


def begin_transaction(connection: Connection) -> None:
    # A deferred transaction that starts writing after another writer fails without waiting.
    is_write = connection.get_execution_options().get("is_write")
    connection.exec_driver_sql("BEGIN IMMEDIATE" if is_write else "BEGIN")


@contextmanager
def write_transaction() -> Iterator[None]:
    """End the current read snapshot, take the write lock, and commit unless the block raises."""
    db.session.close()
    with writer_lock:
        try:
            db.session.connection(execution_options={"is_write": True})
            yield
            db.session.commit()
        finally:
            db.session.close()


def init_database(app: Flask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = URL.create(
        "sqlite", database=str(settings.database_path)
    )
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "connect_args": {"timeout": BUSY_TIMEOUT_SECONDS},
        "max_overflow": -1,
        # Keeps capture content out of logged exceptions.
        "hide_parameters": True,
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    with app.app_context():
        event.listen(db.engine, "connect", configure_connection)
        event.listen(db.engine, "begin", begin_transaction)


def require_current_schema() -> None:
    with db.engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    expected_revision = ScriptDirectory(MIGRATIONS_DIRECTORY).get_current_head()
    if revision != expected_revision:
        raise ConfigurationError(
            f"The database schema is at revision {revision}, expected {expected_revision}. "
            "Run `flask --app tearsheet db upgrade`."
        )
