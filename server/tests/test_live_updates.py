import os
from contextlib import ExitStack
from queue import SimpleQueue

import pytest
import socketio

from tests.support.database import list_files
from tests.support.device import OTHER_EMAIL, Device, build_create, build_update
from tests.support.processes import TIMEOUT_SECONDS, wait_until

REDIS_URL = os.environ.get("TEARSHEET_TEST_REDIS_URL")


@pytest.fixture
def connect_in_process(application):
    def connect_in_process(auth):
        return application.flask.extensions["socketio"].test_client(application.flask, auth=auth)

    return connect_in_process


@pytest.fixture
def connect_websocket(deployment):
    """Connect a device to its real server and return the queue of its events' arguments."""
    with ExitStack() as stack:

        def connect_websocket(device):
            events = SimpleQueue()
            client = socketio.Client(reconnection=False, handle_sigint=False)
            client.on("changes_available", lambda *arguments: events.put(arguments))
            client.connect(
                str(device.client.base_url),
                auth={"token": device.token},
                transports=["websocket"],
                wait_timeout=TIMEOUT_SECONDS,
            )
            stack.callback(client.eio.disconnect, abort=True)
            return events

        yield connect_websocket


@pytest.mark.parametrize("auth", [None, {}, {"token": 1}, {"token": "a.b.c"}, {"token": "\ud800"}])
def test_socket_refuses_a_missing_or_malformed_token(connect_in_process, auth):
    assert not connect_in_process(auth).is_connected()


def test_socket_refuses_a_revoked_token(connect_in_process, device):
    device.request("DELETE", "/sessions/current")
    assert not connect_in_process({"token": device.token}).is_connected()


def test_event_reaches_only_live_sessions_of_the_account(connect_in_process, client, device):
    listeners = {
        "same": Device(client),
        "revoked": Device(client),
        "other": Device(client, OTHER_EMAIL),
    }
    sockets = {name: connect_in_process({"token": item.token}) for name, item in listeners.items()}
    listeners["revoked"].request("DELETE", "/sessions/current")
    device.push(build_create("board", "id"))
    event_counts = {name: len(socket.get_received()) for name, socket in sockets.items()}
    assert event_counts == {"same": 1, "revoked": 0, "other": 0}


def test_push_without_effect_emits_nothing(connect_in_process, device):
    socket = connect_in_process({"token": device.token})
    device.push(build_update("board", "missing"))
    assert socket.get_received() == []


@pytest.mark.parametrize(
    ("headers", "expected_status"),
    [
        ({}, 200),
        ({"Origin": "https://library.test", "Host": "library.test:5050"}, 200),
        ({"Origin": "https://library.test:8443", "X-Forwarded-Host": "library.test"}, 200),
        ({"Origin": "https://listed.test"}, 200),
        ({"Origin": "https://unlisted.test"}, 400),
    ],
)
def test_handshake_allows_the_servers_host_and_listed_origins(
    open_application, headers, expected_status
):
    client = open_application(TEARSHEET_CORS_ORIGINS="https://listed.test").client
    response = client.get("/socket.io/?EIO=4&transport=polling", headers=headers)
    assert response.status_code == expected_status


def test_websocket_delivers_an_event_without_content(deployment, connect_websocket):
    client = deployment.start_server()
    events = connect_websocket(Device(client))
    Device(client).push(build_create("board", "id"))
    assert events.get(timeout=TIMEOUT_SECONDS) == ()


@pytest.mark.skipif(not REDIS_URL, reason="TEARSHEET_TEST_REDIS_URL is not set")
def test_two_servers_share_events_and_tasks_through_redis(
    deployment, connect_websocket, data_directory
):
    names = ["CELERY_BROKER_URL", "SOCKETIO_MESSAGE_QUEUE", "RATELIMIT_STORAGE_URI"]
    deployment.environment |= dict.fromkeys(names, REDIS_URL)
    deployment.start_worker()
    devices = [Device(deployment.start_server()) for _ in range(2)]
    event_queues = [connect_websocket(device) for device in devices]
    for index, device in enumerate(devices):
        device.push(build_create("board", f"board-{index}"))
        assert [events.get(timeout=TIMEOUT_SECONDS) for events in event_queues] == [(), ()]
    devices[0].upload()
    wait_until(lambda: list_files(data_directory / "renditions"))
