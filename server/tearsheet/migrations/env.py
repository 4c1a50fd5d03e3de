from alembic import context
from flask import current_app

from tearsheet.database import db

with db.engine.connect().execution_options(is_write=True) as connection:
    # Altering a table in SQLite recreates it, and dropping the old one must not cascade.
    driver_connection = connection.connection.driver_connection
    assert driver_connection is not None
    driver_connection.execute("PRAGMA foreign_keys = OFF")
    context.configure(
        connection=connection,
        target_metadata=db.metadata,
        transactional_ddl=True,
        **current_app.extensions["migrate"].configure_args,
    )
    with context.begin_transaction():
        context.run_migrations()
    # Keeps the connection without foreign keys from returning to the pool.
    connection.invalidate()
