from datetime import timedelta
from decimal import Decimal
from uuid import UUID

import pytest

from tests.factories import WORK_DATE
from tests.queries import read_rows
from tests.worker_imports.importer import IMPORTS_PATH, Importer, list_outcomes
from yieldband.clock import get_current_date, get_current_time
from yieldband.models import TagLink, YieldEntry
from yieldband.worker_imports import committing
from yieldband.worker_imports.uploads import RETENTION, delete_expired_imports, get_upload_path

CSV = "Name,National ID\nAna Soto,1\nLuis Paz,2\n"


def test_preview_changes_no_worker(importer):
    importer.preview(CSV)

    assert importer.list_workers("id") == []


def test_second_import_changes_nothing(importer):
    importer.import_file(CSV)
    versions = importer.list_workers("id", "updatedAt")

    importer.import_file(CSV)

    assert importer.list_workers("id", "updatedAt") == versions


def test_repeated_commit_has_one_effect(importer):
    summary = importer.import_file(CSV)

    assert importer.commit(summary).json()["status"] == "committed"
    assert len(importer.list_workers("id")) == 2


def test_repeated_job_leaves_a_committed_import_alone(importer):
    upload = importer.upload(CSV)
    importer.commit(importer.run_job(upload))

    detail = importer.run_job(upload)

    assert (detail["status"], list_outcomes(detail)) == ("committed", ["new", "new"])


def test_job_for_earlier_options_has_no_effect(importer):
    upload = importer.upload(CSV)
    importer.set_options(upload.json(), contractorId="own")

    assert importer.run_job(upload)["status"] == "processing"


def test_commit_before_the_preview_is_refused(importer):
    assert importer.commit(importer.upload(CSV).json()).json()["code"] == "import_not_ready"


def test_failed_commit_stores_no_worker(importer, monkeypatch):
    monkeypatch.setattr(committing, "log_import", lambda *_: 1 / 0)

    with pytest.raises(ZeroDivisionError):
        importer.import_file(CSV)

    assert importer.list_workers("id") == []


def test_worker_added_since_the_preview_gives_a_new_preview(importer, factory):
    preview = importer.preview(CSV)
    factory.create_worker(full_name="Ana Soto", national_id="1")

    assert importer.commit(preview).json()["code"] == "stale_preview"
    assert list_outcomes(importer.read(preview)) == ["unchanged", "new"]


def test_unrelated_worker_added_since_the_preview_does_not_stop_the_commit(importer, factory):
    preview = importer.preview(CSV)
    factory.create_worker()

    assert importer.commit(preview).json()["status"] == "committed"


def test_commit_of_an_earlier_preview_is_refused(importer):
    preview = importer.preview(CSV)
    importer.run_job(importer.set_options(preview, contractorId="own"))

    response = importer.client.post(f"{IMPORTS_PATH}/{preview['id']}/commit", json={"revision": 1})

    assert response.json()["code"] == "stale_preview"


def test_next_download_has_the_imported_workers(importer, phone_client):
    since = phone_client.get("/sync/master").json()["nextSince"]

    importer.import_file(CSV)

    workers = phone_client.get("/sync/master", params={"since": since}).json()["workers"]
    assert {worker["fullName"] for worker in workers} == {"Ana Soto", "Luis Paz"}


def test_new_contractor_reprices_work_from_today_only(importer, factory):
    factory.update(factory.worker, national_id="1")
    factory.create_rate("1.00")
    factory.create_rate("2.00", contractor_id=factory.create_contractor(name="Agro Andes").id)
    sessions = [factory.build_session(date=day) for day in (WORK_DATE, get_current_date("UTC"))]
    entries = [factory.build_entry(work_session) for work_session in sessions]
    factory.upload(sessions, entries)

    importer.import_file("National ID,Contractor\n1,Agro Andes\n")

    amount_by_id = {str(row.id): row.payable_amount for row in read_rows(YieldEntry)}
    assert [amount_by_id[entry["id"]] for entry in entries] == [Decimal(1), Decimal(2)]


def test_replaced_wristband_is_recorded_as_retired(importer, factory):
    worker = factory.create_worker(national_id="1", nfc_uid="04AAAAAA")

    importer.import_file("National ID,Wristband\n1,04BBBBBB\n")

    links = {(row.value, row.previous_worker_id, row.worker_id) for row in read_rows(TagLink)}
    assert links == {("04AAAAAA", worker.id, None), ("04BBBBBB", None, worker.id)}


def test_activity_lists_the_import_above_its_workers(importer, factory):
    factory.create_worker(full_name="Ana", national_id="1")

    importer.import_file(CSV)

    summary, ana, luis = importer.client.get("/admin/audit-log").json()["items"]
    assert (summary["recordName"], summary["changes"]["newRowCount"]["after"]) == ("crew.csv", 1)
    assert ana["changes"]["fullName"] == {"before": "Ana", "after": "Ana Soto"}
    assert (luis["action"], luis["changes"]["importFile"]["after"]) == ("created", "crew.csv")


def test_cards_of_an_import_cover_only_its_new_workers(importer, factory):
    factory.create_worker(full_name="Ana Soto", national_id="1")
    summary = importer.import_file(CSV)

    response = importer.client.post("/admin/cards", json={"importId": summary["id"]})

    assert response.json() == {"issuedCount": 1}


def test_another_company_cannot_reach_an_import(importer, other_factory):
    preview = importer.preview(CSV)
    outsider = Importer(other_factory.create_admin_client())

    assert outsider.read(preview)["code"] == "not_found"
    assert outsider.set_options(preview).status_code == 404
    assert outsider.commit(preview).status_code == 404
    assert outsider.client.get(IMPORTS_PATH).json() == []


def test_another_companys_contractor_is_refused(importer, other_factory):
    contractor_id = str(other_factory.create_contractor().id)

    assert (
        importer.set_options(importer.preview(CSV), contractorId=contractor_id).status_code == 404
    )


@pytest.mark.parametrize(("extra_hours", "is_kept"), [(-1, True), (1, False)])
def test_upload_is_removed_after_30_days(importer, extra_hours, is_kept):
    preview = importer.preview(CSV)

    delete_expired_imports(get_current_time() + RETENTION + timedelta(hours=extra_hours))

    assert get_upload_path(UUID(preview["id"])).exists() == is_kept
    assert ("rows" in importer.read(preview)) == is_kept


@pytest.mark.usefixtures("unreachable_redis")
def test_upload_without_redis_says_so(importer):
    response = importer.upload(CSV)

    assert (response.status_code, response.json()["code"]) == (503, "jobs_unavailable")


@pytest.mark.usefixtures("unreachable_redis")
def test_export_works_without_redis(importer):
    assert importer.client.get("/admin/exports/workers.xlsx").status_code == 200
