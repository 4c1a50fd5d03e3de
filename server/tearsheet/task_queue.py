"""Celery, on the file system unless a broker is configured.

The file system transport loses a running task when the worker is killed, so no task may be the
only record of its work.
"""

from datetime import timedelta
from typing import Any

from celery import Celery, Task
from celery.schedules import schedule
from flask import Flask
from kombu import Queue

from tearsheet.settings import Settings

PURGE_INTERVAL = timedelta(hours=1)


def get_broker_configuration(settings: Settings) -> dict[str, Any]:
    if settings.broker_url:
        return {"broker_url": settings.broker_url}
    message_directory = settings.data_directory / "queue"
    message_directory.mkdir(parents=True, exist_ok=True)
    return {
        "broker_url": "filesystem://localhost//",
        "broker_transport": "tearsheet.file_transport:FileTransport",
        "broker_transport_options": {
            "data_folder_in": str(message_directory),
            "data_folder_out": str(message_directory),
            "control_folder": str(message_directory),
            "polling_interval": 0.2,
        },
    }


def init_task_queue(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        get_broker_configuration(settings),
        beat_schedule={"purge": {"task": "purge_expired", "schedule": schedule(PURGE_INTERVAL)}},
        beat_schedule_filename=str(settings.data_directory / "beat-schedule"),
        task_ignore_result=True,
        # The worker alternates between the queues, so a reset code never waits for a large import.
        task_queues=[Queue(name, routing_key=name) for name in ("celery", "renditions")],
        task_routes={"render_asset": {"queue": "renditions"}},
        worker_enable_remote_control=False,
        # Without an event loop, which the file system transport lacks, other pools stall for
        # seconds between tasks. One task at a time also bounds the memory of decoded images.
        worker_pool="solo",
    )
    celery.set_default()
    app.extensions["celery"] = celery
