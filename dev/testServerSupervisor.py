"""Runs the real server for testServer.ts: one JSON request per input line, one reply per request.

It imports the server once and forks, which makes restarts and commands quick. It kills its
children when its input closes, so no server outlives a test process that crashed.
"""

import json
import multiprocessing.connection
import os
import shutil
import signal
import socket
import sys
import time
import urllib.request
from collections.abc import Callable
from contextlib import suppress
from typing import Any

from gunicorn.app.wsgiapp import run as run_gunicorn

from tearsheet import create_app
from tearsheet.database import db

START_TIMEOUT_SECONDS = 120

app = create_app()
data_directory = app.config["SETTINGS"].data_directory
processes: list[multiprocessing.process.BaseProcess] = []


def run_command(arguments: list[str]) -> str:
    with app.app_context():
        result = app.test_cli_runner().invoke(args=arguments)
    with app.app_context():
        db.engine.dispose()  # SQLite connections must not cross a fork or a restore.
    if result.exit_code:
        raise RuntimeError(result.output or repr(result.exception))
    return result.output


def fork_process(target: Callable[[], object]) -> None:
    def run_detached() -> None:
        os.setsid()
        os.dup2(sys.stderr.fileno(), sys.stdout.fileno())  # Standard output carries the replies.
        target()

    process = multiprocessing.get_context("fork").Process(target=run_detached)
    process.start()
    processes.append(process)


def run_worker() -> None:
    from tearsheet.worker import app as celery

    celery.start(["--quiet", "worker", "--loglevel", "warning"])


def wait_until_healthy(port: int) -> None:
    opener = urllib.request.build_opener(urllib.request.ProxyHandler({}))
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while processes[0].is_alive() and time.monotonic() < deadline:
        with suppress(OSError), opener.open(f"http://127.0.0.1:{port}/health", timeout=5):
            return
        time.sleep(0.02)
    raise RuntimeError(f"The server did not start on port {port}.")


def start_server(host: str, port: int, has_worker: bool) -> int:
    # Fails when the port is taken, instead of letting another server answer the health check.
    with socket.create_server((host, port)) as probe:
        port = probe.getsockname()[1]
    sys.argv = ["gunicorn", "--config", "python:tearsheet.gunicorn_config"]
    sys.argv += ["--bind", f"{host}:{port}", "--log-level", "warning"]
    fork_process(run_gunicorn)
    if has_worker:
        fork_process(run_worker)
    wait_until_healthy(port)
    return port


def stop_server() -> None:
    while processes:
        process = processes.pop()
        assert process.pid is not None
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.kill()
        # gunicorn's own child inherits the sentinel, which closes when both have exited.
        multiprocessing.connection.wait([process.sentinel])
        process.join()


def restore_backup(backup_directory: str) -> None:
    shutil.rmtree(data_directory)
    shutil.copytree(backup_directory, data_directory)
    (data_directory / "tmp").mkdir()


HANDLERS: dict[str, Callable[..., Any]] = {
    handler.__name__: handler
    for handler in (run_command, start_server, stop_server, restore_backup)
}


def main() -> None:
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, lambda *_: sys.exit())
    try:
        for line in sys.stdin:
            name, *arguments = json.loads(line)
            try:
                reply = {"value": HANDLERS[name](*arguments)}
            except Exception as error:
                reply = {"error": str(error)}
            print(json.dumps(reply), flush=True)
    finally:
        stop_server()


if __name__ == "__main__":
    main()
