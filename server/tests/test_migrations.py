"""fixtures/schema-REVISION.sql is a populated database as that release wrote it, and
fixtures/schema-REVISION.json what its API returned. Neither changes after the release.
"""

import json
import sqlite3
from contextlib import closing
from pathlib import Path

import pytest
from alembic.script import ScriptDirectory

from tearsheet.database import MIGRATIONS_DIRECTORY
from tests.support.database import assert_database_intact, query_database
from tests.support.device import Device, build_update

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
REVISIONS = [script.revision for script in ScriptDirectory(MIGRATIONS_DIRECTORY).walk_revisions()]


def count_rows(directory):
    tables = query_database(directory, "SELECT name FROM sqlite_schema WHERE type = 'table'")
    return {name: query_database(directory, f"SELECT count(*) FROM {name}") for (name,) in tables}


def test_migrations_match_the_models(application):
    result = application.run_command("db", "check")
    assert result.exit_code == 0, result.output


@pytest.mark.parametrize("revision", REVISIONS)
def test_populated_database_migrates_whole(revision, open_application, tmp_path):
    directory = tmp_path / revision
    directory.mkdir()
    with closing(sqlite3.connect(directory / "tearsheet.sqlite3")) as connection:
        connection.executescript((FIXTURE_DIRECTORY / f"schema-{revision}.sql").read_text("utf-8"))
    expected = json.loads((FIXTURE_DIRECTORY / f"schema-{revision}.json").read_bytes())
    row_counts = count_rows(directory)

    application = open_application(directory)
    assert application.run_command("db", "upgrade").exit_code == 0

    assert_database_intact(directory)
    assert count_rows(directory).items() >= row_counts.items()
    device = Device(application.client)
    assert device.pull_records() == expected["records"]
    assert device.push_one(expected["replayedChange"])["status"] == 409
    device.push(build_update("board", "deleted-board", second=9, deleted=False))
    assert device.pull_records(expected["token"]).keys() == {"deleted-board", "deleted-note"}
