import re

from yieldband.companies.locking import begin_master_write
from yieldband.database import open_session
from yieldband.models import Worker
from yieldband.sync import download


def download_master(client, since=None):
    params = {"since": since} if since else None
    return client.get("/sync/master", params=params).raise_for_status().json()


def get_worker_names(master_data):
    return sorted(worker["fullName"] for worker in master_data["workers"])


def test_first_download_has_every_kind_of_record(factory, phone_client, work_session):
    factory.create_rate(contractor_id=factory.create_contractor().id)
    factory.create_worker()

    master_data = download_master(phone_client)

    lists = {key: len(value) for key, value in master_data.items() if isinstance(value, list)}
    assert lists == dict.fromkeys(
        [
            "fields",
            "costCenters",
            "contractors",
            "workers",
            "units",
            "tasks",
            "rates",
            "supervisors",
        ],
        1,
    )


def test_later_download_has_only_what_changed(factory, phone_client):
    factory.create_worker(full_name="Earlier")
    since = download_master(phone_client)["nextSince"]
    factory.create_worker(full_name="Later")

    assert get_worker_names(download_master(phone_client, since)) == ["Later"]


def test_deactivation_is_downloaded(factory, phone_client):
    worker = factory.create_worker()
    since = download_master(phone_client)["nextSince"]
    factory.update(worker, active=False)

    assert download_master(phone_client, since)["workers"][0]["active"] is False


def test_row_that_commits_after_a_download_is_in_the_next_one(factory, phone_client):
    with open_session() as writer:
        updated_at = begin_master_write(writer, factory.company.id)
        writer.add(Worker(company_id=factory.company.id, full_name="Late", updated_at=updated_at))
        writer.flush()
        since = download_master(phone_client)["nextSince"]
        writer.commit()

    assert get_worker_names(download_master(phone_client, since)) == ["Late"]


def test_download_reads_one_snapshot(factory, phone_client, monkeypatch):
    read_changed_rows = download.read_changed_rows

    def write_then_read(*arguments):
        factory.create_worker()
        return read_changed_rows(*arguments)

    monkeypatch.setattr(download, "read_changed_rows", write_then_read)

    assert download_master(phone_client)["workers"] == []


def test_master_timestamps_increase_when_the_clock_goes_back(factory, session):
    future = factory.company.master_updated_at.replace(year=2100)
    factory.update(factory.company, master_updated_at=future)

    assert begin_master_write(session, factory.company.id) > future


def test_timestamps_have_exactly_three_decimals(factory, phone_client):
    whole_second = factory.company.updated_at.replace(microsecond=0)
    factory.create_worker(updated_at=whole_second)

    updated_at = download_master(phone_client)["workers"][0]["updatedAt"]

    assert re.fullmatch(r"\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.000Z", updated_at)


def test_prices_are_plain_decimal_strings(factory, phone_client):
    factory.create_rate("1E+3")

    assert download_master(phone_client)["rates"][0]["pricePerUnit"] == "1000.0000"


def test_download_is_compressed(factory, phone_client):
    factory.create_worker()

    assert phone_client.get("/sync/master").headers["Content-Encoding"] == "gzip"
