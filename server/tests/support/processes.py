"""The production processes, on loopback and on a test's own data directory."""

import os
import resource
import signal
import socket
import subprocess
import sys
import time
from contextlib import suppress
from pathlib import Path

import httpx

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 60


def wait_until(is_done):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_done():
        assert time.monotonic() < deadline, f"Timed out after {TIMEOUT_SECONDS} s."
        time.sleep(0.02)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as probe:
        return probe.getsockname()[1]


class Deployment:
    def __init__(self, data_directory, log_path):
        self.environment = {
            "PATH": os.environ["PATH"],
            "TEARSHEET_DATA_DIRECTORY": str(data_directory),
        }
        self.working_directory = SERVER_DIRECTORY
        self.log_path = log_path
        self.processes = []
        self.clients = []

    def spawn(self, *arguments, resource_limits=None):
        def apply_resource_limits():
            for name, value in resource_limits.items():
                resource.setrlimit(name, (value, value))

        with self.log_path.open("ab") as log:
            process = subprocess.Popen(
                [sys.executable, "-m", *arguments],
                cwd=self.working_directory,
                env=self.environment,
                stdout=log,
                stderr=log,
                start_new_session=True,
                preexec_fn=apply_resource_limits if resource_limits else None,
            )
        self.processes.append(process)
        return process

    def run_command(self, *arguments):
        exit_code = self.spawn("flask", "--app", "tearsheet", *arguments).wait(TIMEOUT_SECONDS)
        assert exit_code == 0, self.read_log()

    def start_server(self, resource_limits=None):
        """Start gunicorn and return a client of it. Requests queue until it has loaded."""
        address = ("127.0.0.1", find_free_port())
        process = self.spawn(
            "gunicorn",
            "--config=python:tearsheet.gunicorn_config",
            "--bind={}:{}".format(*address),
            resource_limits=resource_limits,
        )
        url = "http://{}:{}".format(*address)
        client = httpx.Client(base_url=url, timeout=TIMEOUT_SECONDS, trust_env=False)
        self.clients.append(client)

        def is_healthy():
            assert process.poll() is None, self.read_log()
            with suppress(httpx.TransportError):
                return client.get("/health").is_success

        wait_until(is_healthy)
        return client

    def start_worker(self, *arguments):
        self.spawn("celery", "--app=tearsheet.worker", "worker", "--loglevel=info", *arguments)

    def kill(self):
        while self.processes:
            process = self.processes.pop()
            if process.returncode is None:
                os.killpg(process.pid, signal.SIGKILL)
                process.wait()

    def close(self):
        self.kill()
        for client in self.clients:
            client.close()

    def read_log(self):
        return self.log_path.read_text()
