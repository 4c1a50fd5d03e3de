import sqlite3
from contextlib import closing


def query_database(data_directory, sql):
    with closing(sqlite3.connect(data_directory / "tearsheet.sqlite3")) as connection:
        return connection.execute(sql).fetchall()


def assert_database_intact(data_directory):
    assert query_database(data_directory, "PRAGMA integrity_check") == [("ok",)]
    assert query_database(data_directory, "PRAGMA foreign_key_check") == []


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]
