"""The SMTP server, job queue and Celery worker of a test run."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from email import message_from_bytes, policy
from uuid import uuid4

from aiosmtpd.controller import Controller
from redis import Redis

from yieldband.settings import get_settings

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


def wait_until(get_result):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"No result within {TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


@contextmanager
def reserve_closed_port():
    """Yield a port that refuses connections, and that no other process can take."""
    with socket.socket() as reservation:
        reservation.bind(("127.0.0.1", 0))
        yield reservation.getsockname()[1]


class MailServer:
    host = "127.0.0.1"

    def __init__(self, port):
        self.port = port
        self.messages = []
        # How many of the next messages get a temporary failure.
        self.refusal_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.refusal_count > 0:
            self.refusal_count -= 1
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_mail_server(**smtp_options):
    with reserve_closed_port() as port:
        server = MailServer(port)
    controller = Controller(
        server, server.host, port, ready_timeout=TIMEOUT_SECONDS, **smtp_options
    )
    controller.start()
    try:
        yield server
    finally:
        controller.stop()


@contextmanager
def use_job_key_prefix():
    key_prefix = f"yieldband-test-{uuid4().hex}:"
    yield key_prefix
    with Redis.from_url(get_settings().redis_url) as redis:
        for key in redis.scan_iter(f"{key_prefix}*"):
            redis.delete(key)


@contextmanager
def run_celery_worker(key_prefix):
    command = [sys.executable, "-m", "celery", "-A", "yieldband.celery_app", "worker"]
    options = ["--pool=solo", "--without-mingle", "--without-gossip"]
    environment = {**os.environ, "JOB_KEY_PREFIX": key_prefix}
    with subprocess.Popen([*command, *options], env=environment) as process:
        try:
            yield
        finally:
            process.kill()
