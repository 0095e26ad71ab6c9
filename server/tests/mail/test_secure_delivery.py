"""Delivery to an SMTP server that requires STARTTLS and a login."""

import ssl
import subprocess
from uuid import uuid4

import pytest
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from tests.services import run_mail_server
from yieldband.mail.delivery import deliver_message
from yieldband.mail.outbox import queue_password_reset
from yieldband.settings import get_settings

USERNAME, PASSWORD = "mailer", "smtp-password"


def check_login(server, session, envelope, mechanism, login):
    return AuthResult(success=login == (USERNAME.encode(), PASSWORD.encode()), handled=False)


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    """A self-signed certificate for 127.0.0.1, in one file with its key."""
    path = tmp_path_factory.mktemp("tls") / "server.pem"
    command = ["openssl", "req", "-x509", "-newkey", "rsa:2048", "-nodes", "-subj", "/CN=smtp"]
    options = ["-addext", "subjectAltName=IP:127.0.0.1", "-keyout", path, "-out", path]
    subprocess.run([*command, *options], check=True, capture_output=True)
    return path


@pytest.fixture
def secure_inbox(certificate_path, monkeypatch):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    with run_mail_server(
        tls_context=context, require_starttls=True, auth_required=True, authenticator=check_login
    ) as server:
        monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
        monkeypatch.setattr(get_settings(), "smtp_port", server.port)
        monkeypatch.setattr(get_settings(), "smtp_security", "starttls")
        monkeypatch.setattr(get_settings(), "smtp_username", USERNAME)
        monkeypatch.setattr(get_settings(), "smtp_password", SecretStr(PASSWORD))
        yield server.messages


@pytest.fixture
def message_id(factory):
    message_id = uuid4()
    queue_password_reset(message_id, factory.administrator.email, "en")
    return message_id


def test_message_is_delivered(factory, secure_inbox, message_id):
    deliver_message(message_id)

    [message] = secure_inbox
    assert factory.administrator.email in message["To"]


def test_wrong_password_fails_the_attempt(secure_inbox, message_id, monkeypatch):
    monkeypatch.setattr(get_settings(), "smtp_password", SecretStr("wrong"))

    assert (deliver_message(message_id), secure_inbox) == (False, [])


def test_untrusted_certificate_fails_the_attempt(secure_inbox, message_id, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    assert (deliver_message(message_id), secure_inbox) == (False, [])
