from datetime import timedelta
from uuid import uuid4

import pytest
from sqlmodel import update

from tests.mail.reading import get_text, get_token
from yieldband.mail.outbox import queue_password_reset
from yieldband.models import MailMessage

NEW_PASSWORD = "a new password"
INVITED = {"name": "Ana <b>Soto</b>", "email": "ana@example.com"}


def use_link(client, token):
    return client.post("/admin/password-links/use", json={"token": token, "password": NEW_PASSWORD})


def sign_in(client, email):
    return client.post("/admin/login", json={"email": email, "password": NEW_PASSWORD})


def backdate_messages(session, age):
    session.exec(update(MailMessage).values(created_at=MailMessage.created_at - age))
    session.commit()


class TestPasswordReset:
    @pytest.fixture
    def token(self, factory, deliver_mail):
        queue_password_reset(uuid4(), factory.administrator.email, "en")
        return get_token(deliver_mail()[0])

    def test_link_sets_the_password(self, client, factory, token):
        use_link(client, token)

        assert sign_in(client, factory.administrator.email).status_code == 200

    def test_link_works_once(self, client, token):
        use_link(client, token)

        assert use_link(client, token).json()["code"] == "invalid_link"

    def test_link_expires_after_an_hour(self, client, session, token):
        backdate_messages(session, timedelta(minutes=61))

        assert use_link(client, token).json()["code"] == "invalid_link"

    def test_link_with_another_signature_is_refused(self, client, token):
        assert use_link(client, token[:32] + "0" * 64).json()["code"] == "invalid_link"

    def test_link_of_a_deactivated_account_is_refused(self, client, factory, token):
        factory.update(factory.administrator, active=False)

        assert use_link(client, token).json()["code"] == "invalid_link"

    def test_new_password_signs_out_every_browser(self, client, admin_client, token):
        use_link(client, token)

        assert admin_client.get("/admin/me").status_code == 401

    def test_unknown_address_gets_the_same_answer(self, client, factory):
        responses = [
            client.post("/admin/password-resets", json={"email": email})
            for email in (factory.administrator.email, "unknown@example.com")
        ]

        assert [(item.status_code, item.text) for item in responses] == [(204, ""), (204, "")]

    def test_unknown_address_gets_no_mail(self, session, deliver_mail):
        queue_password_reset(uuid4(), "unknown@example.com", "en")

        assert deliver_mail() == []

    def test_repeated_jobs_send_one_message(self, factory, deliver_mail):
        message_id = uuid4()
        for _ in range(2):
            queue_password_reset(message_id, factory.administrator.email, "en")
            inbox = deliver_mail()

        assert len(inbox) == 1

    @pytest.mark.parametrize(
        ("language", "word"), [("en", "password"), ("es", "contraseña"), ("pt", "senha")]
    )
    def test_message_is_in_the_requested_language(self, factory, deliver_mail, language, word):
        queue_password_reset(uuid4(), factory.administrator.email, language)

        assert word in deliver_mail()[0]["Subject"]


class TestInvitation:
    @pytest.fixture
    def path(self, admin_client):
        invited = admin_client.post("/admin/administrators", json=INVITED).json()
        return f"/admin/administrators/{invited['id']}"

    def test_accepting_it_lets_the_administrator_sign_in(self, client, path, deliver_mail):
        use_link(client, get_token(deliver_mail()[0]))

        assert sign_in(client, INVITED["email"]).status_code == 200
        assert client.get(path).json()["invitationStatus"] is None

    def test_it_expires_after_a_week(self, admin_client, session, path, deliver_mail):
        token = get_token(deliver_mail()[0])

        backdate_messages(session, timedelta(days=7, minutes=1))

        assert use_link(admin_client, token).json()["code"] == "invalid_link"
        assert admin_client.get(path).json()["invitationStatus"] == "expired"

    def test_sending_it_again_replaces_the_link(self, admin_client, path, deliver_mail):
        deliver_mail()

        admin_client.post(f"{path}/invitation")

        statuses = [use_link(admin_client, get_token(item)).status_code for item in deliver_mail()]
        assert statuses == [422, 204]

    def test_names_stay_text_in_the_html(self, path, deliver_mail):
        assert "Ana &lt;b&gt;Soto" in get_text(deliver_mail()[0], "html")

    def test_company_name_cannot_add_a_header(self, factory, path, deliver_mail):
        factory.update(factory.company, name="Farm\r\nBcc: other@example.com")

        assert deliver_mail()[0]["Bcc"] is None


@pytest.mark.parametrize(
    ("outage", "code"),
    [("unreachable_redis", "jobs_unavailable"), ("unreachable_mail_server", "mail_unavailable")],
)
class TestOutage:
    @pytest.fixture(autouse=True)
    def start_outage(self, request, outage):
        request.getfixturevalue(outage)

    def test_password_reset_says_so(self, client, code):
        response = client.post("/admin/password-resets", json={"email": "unknown@example.com"})

        assert (response.status_code, response.json()["code"]) == (503, code)

    def test_invitation_says_so_and_a_password_still_works(self, admin_client, code):
        refused = admin_client.post("/admin/administrators", json=INVITED)
        added = admin_client.post(
            "/admin/administrators", json=INVITED | {"password": NEW_PASSWORD}
        )

        assert (refused.json()["code"], added.status_code) == (code, 201)
