from pydantic_core import to_jsonable_python
from sqlmodel import select

from yieldband.models import AuditLog
from yieldband.workers import cards


def issue_cards(client, **selection):
    return client.post("/admin/cards", json=to_jsonable_python(selection)).json()["issuedCount"]


def find_cards(client, **selection):
    return client.post("/admin/cards/search", json=to_jsonable_python(selection)).json()


def replace_card(client, worker):
    body = to_jsonable_python({"updatedAt": worker.updated_at})
    return client.post(f"/admin/workers/{worker.id}/card", json=body)


def test_issued_cards_reach_the_phone_on_its_next_download(factory, admin_client, phone_client):
    factory.create_worker()
    since = phone_client.get("/sync/master").json()["nextSince"]

    issue_cards(admin_client)

    [worker] = phone_client.get("/sync/master", params={"since": since}).json()["workers"]
    assert (len(worker["qrCode"]), len(worker["cardCode"])) == (28, 6)


def test_an_issued_card_is_audited(factory, admin_client, session, read_worker):
    worker = factory.create_worker()

    issue_cards(admin_client)

    log = session.exec(select(AuditLog)).one()
    assert (log.record_type, log.record_id) == ("worker", worker.id)
    assert log.changes == {"cardCode": {"before": None, "after": read_worker(worker)["cardCode"]}}


def test_issuing_cards_keeps_the_existing_ones(factory, admin_client, read_worker):
    worker = factory.create_worker(qr_code="existing")

    assert issue_cards(admin_client) == 0
    assert read_worker(worker)["qrCode"] == "existing"


def test_cards_are_issued_to_the_active_workers_of_a_contractor(factory, admin_client):
    contractor = factory.create_contractor()
    factory.create_worker(full_name="Rosa", contractor_id=contractor.id)
    factory.create_worker(contractor_id=contractor.id, active=False)
    factory.create_worker()

    assert issue_cards(admin_client, contractorId=contractor.id) == 1
    assert [worker["fullName"] for worker in find_cards(admin_client)["items"]] == ["Rosa"]


def test_a_worker_of_another_company_gets_no_card(admin_client, other_factory):
    assert issue_cards(admin_client, workerIds=[other_factory.worker.id]) == 0


def test_a_search_counts_the_selected_workers_without_a_card(factory, admin_client):
    selected = [factory.create_worker(qr_code="existing"), factory.create_worker()]
    factory.create_worker()

    batch = find_cards(admin_client, workerIds=[worker.id for worker in selected])

    assert (batch["totalCount"], batch["missingCardCount"]) == (1, 1)


def test_a_short_code_in_use_is_not_issued_again(factory, session, monkeypatch):
    factory.create_worker(card_code="AAAAAA")
    generated_codes = iter(["AAAAAA", "BBBBBB"])
    monkeypatch.setattr(cards, "generate_card_code", lambda: next(generated_codes))

    assert cards.generate_card_codes(session, factory.company.id, 1) == {"BBBBBB"}


def test_replacing_a_card_retires_the_old_code(factory, admin_client, read_history):
    worker = factory.create_worker(qr_code="lost", card_code="AAAAAA")

    new_code = replace_card(admin_client, worker).json()["qrCode"]

    assert [(event["value"], event["workerId"]) for event in read_history(worker)["tags"]] == [
        (new_code, str(worker.id)),
        ("lost", None),
    ]


def test_a_repeated_replacement_does_not_retire_the_new_card(factory, admin_client):
    replace_card(admin_client, factory.worker)

    assert replace_card(admin_client, factory.worker).json()["code"] == "stale_record"
