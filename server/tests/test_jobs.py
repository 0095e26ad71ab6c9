"""Jobs through Redis, a real Celery worker and an SMTP server."""

import subprocess
import sys

import pytest

from tests.mail.reading import get_token
from tests.services import wait_until
from tests.worker_imports.importer import Importer

pytestmark = pytest.mark.usefixtures("celery_worker")

INVITED = {"name": "Ana Soto", "email": "ana@example.com"}


def wait_for_invitation_status(client, administrator, status):
    path = f"/admin/administrators/{administrator['id']}"
    wait_until(lambda: client.get(path).json()["invitationStatus"] == status)


def test_worker_prepares_an_upload(admin_client):
    importer = Importer(admin_client)

    summary = importer.upload("Name\nAna Soto\n").json()

    wait_until(lambda: importer.read(summary)["status"] != "processing")
    assert importer.read(summary)["counts"]["new"] == 1


def test_worker_sends_a_password_reset(client, factory, inbox):
    client.post("/admin/password-resets", json={"email": factory.administrator.email})

    (message,) = wait_until(lambda: inbox)

    response = client.post("/admin/password-links/check", json={"token": get_token(message)})
    assert response.json()["email"] == factory.administrator.email


def test_refused_mail_is_reported_and_retried(admin_client, mail_server, inbox):
    mail_server.refusal_count = 1

    invited = admin_client.post("/admin/administrators", json=INVITED).json()

    wait_for_invitation_status(admin_client, invited, "failed")
    wait_for_invitation_status(admin_client, invited, "sent")
    assert len(inbox) == 1


def test_every_scheduled_job_is_registered():
    from yieldband.celery_app import app

    assert {entry["task"] for entry in app.conf.beat_schedule.values()} <= set(app.tasks)


def test_api_starts_without_the_spreadsheet_and_mail_libraries():
    script = "import sys, yieldband.main; print(*sys.modules)"

    modules = subprocess.check_output([sys.executable, "-c", script], text=True).split()

    libraries = {"babel", "clevercsv", "fastapi_mail", "openpyxl", "xlsxwriter"}
    assert libraries & set(modules) == set()
