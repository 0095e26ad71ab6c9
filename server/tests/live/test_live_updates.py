import socket
import subprocess
import sys
from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from websockets.sync.client import connect

from yieldband.auth.administrators import COOKIE_NAME
from yieldband.live import publisher, router
from yieldband.settings import get_settings

TIMEOUT_SECONDS = 30


def upload_entry(factory):
    work_session = factory.build_session()
    factory.upload([work_session], [factory.build_entry(work_session)])


def wait_until_published():
    publisher.executor.submit(int).result(TIMEOUT_SECONDS)


@contextmanager
def subscribe(admin_client):
    """Start after the messages of the test's own sign-ins, and consume the confirmation."""
    wait_until_published()
    with admin_client.websocket_connect("/admin/live") as websocket:
        assert websocket.receive_text() == "subscribed"
        yield websocket


def receive_close_code(client, **options):
    with (
        pytest.raises(WebSocketDisconnect) as disconnect,
        client.websocket_connect("/admin/live", **options) as websocket,
    ):
        websocket.receive_text()
    return disconnect.value.code


@pytest.fixture
def stopped_redis(monkeypatch):
    """A bound socket that refuses connections until `listen` is called, and never answers."""
    with socket.socket() as server:
        server.bind(("127.0.0.1", 0))
        url = f"redis://127.0.0.1:{server.getsockname()[1]}"
        monkeypatch.setattr(get_settings(), "redis_url", url)
        yield server


@pytest.fixture
def second_api():
    """Another API process on the same database and Redis."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = [sys.executable, "-m", "uvicorn", "yieldband.main:app"]
        descriptor = listener.fileno()
        process = subprocess.Popen([*command, "--fd", str(descriptor)], pass_fds=[descriptor])
        process.live_url = f"ws://127.0.0.1:{listener.getsockname()[1]}/admin/live"
        yield process
        process.kill()
        process.wait()


def connect_to_process(process, admin_client):
    headers = {"Cookie": f"{COOKIE_NAME}={admin_client.cookies[COOKIE_NAME]}"}
    return connect(
        process.live_url, additional_headers=headers, open_timeout=TIMEOUT_SECONDS, proxy=None
    )


def test_an_upload_reaches_a_socket_on_another_process(admin_client, factory, second_api):
    factory.phone_client.get("/sync/master")  # Signs in, which is announced too.
    wait_until_published()
    with connect_to_process(second_api, admin_client) as websocket:
        assert websocket.recv(TIMEOUT_SECONDS) == "subscribed"

        upload_entry(factory)

        assert websocket.recv(TIMEOUT_SECONDS) == "changed"


def test_a_process_with_an_open_socket_shuts_down(admin_client, second_api):
    with connect_to_process(second_api, admin_client) as websocket:
        websocket.recv(TIMEOUT_SECONDS)

        second_api.terminate()

        assert second_api.wait(router.HEARTBEAT_INTERVAL_SECONDS - 1) is not None


def test_the_report_of_a_phone_is_announced(admin_client, phone_client):
    with subscribe(admin_client) as websocket:
        phone_client.post("/auth/refresh", json={"pendingCount": 0})

        assert websocket.receive_text() == "changed"


def test_an_upload_is_announced_after_its_commit(admin_client, factory, monkeypatch):
    progress_when_published = []
    monkeypatch.setattr(
        "yieldband.sync.router.publish_change",
        lambda _: progress_when_published.append(
            admin_client.get("/admin/dashboard").json()["setupProgress"]["entry"]
        ),
    )

    upload_entry(factory)

    assert progress_when_published == [True]


def test_the_upload_of_another_company_is_not_announced(admin_client, other_factory, monkeypatch):
    monkeypatch.setattr(router, "HEARTBEAT_INTERVAL_SECONDS", 1)
    with subscribe(admin_client) as websocket:
        upload_entry(other_factory)

        assert websocket.receive_text() == "heartbeat"


def test_the_socket_closes_after_sign_out(admin_client, monkeypatch):
    monkeypatch.setattr(router, "HEARTBEAT_INTERVAL_SECONDS", 0.1)
    with subscribe(admin_client) as websocket:
        admin_client.post("/admin/logout")

        messages = (websocket.receive() for _ in range(100))
        assert next(item["code"] for item in messages if "code" in item) == 1008


def test_a_socket_without_a_cookie_is_refused(client):
    assert receive_close_code(client) == 1008


def test_a_socket_from_another_origin_is_refused(admin_client):
    assert receive_close_code(admin_client, headers={"Origin": "https://example.com"}) == 1008


@pytest.mark.usefixtures("stopped_redis")
def test_the_socket_closes_when_redis_is_down(admin_client):
    assert receive_close_code(admin_client) == 1013


def test_an_upload_does_not_wait_for_an_unresponsive_redis(factory, stopped_redis, monkeypatch):
    monkeypatch.setattr(publisher, "REDIS_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
    stopped_redis.listen()
    publisher.publish_change(factory.company.id)
    connection, _ = stopped_redis.accept()

    with connection:
        upload_entry(factory)

        # The first message is still being sent, and the upload's is queued behind it.
        assert factory.company.id in publisher.queued_company_ids


def test_a_burst_of_changes_is_announced_once(admin_client, factory, monkeypatch):
    monkeypatch.setattr(router, "HEARTBEAT_INTERVAL_SECONDS", 1)
    with subscribe(admin_client) as websocket:
        for _ in range(10):
            publisher.publish_change(factory.company.id)

        assert [websocket.receive_text(), websocket.receive_text()] == ["changed", "heartbeat"]


def test_publishing_resumes_when_redis_is_back(admin_client, factory, stopped_redis, monkeypatch):
    upload_entry(factory)
    monkeypatch.undo()

    with subscribe(admin_client) as websocket:
        upload_entry(factory)

        assert websocket.receive_text() == "changed"
