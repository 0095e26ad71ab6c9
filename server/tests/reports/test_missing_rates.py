from datetime import date


def test_unpriced_entries_are_listed_by_task(factory, record_entry, get_report):
    record_entry(date=date(2026, 3, 9))
    record_entry(date=date(2026, 3, 11))

    assert get_report("/missing-rates") == [
        {
            "taskId": str(factory.task.id),
            "taskName": factory.task.name,
            "entryCount": 2,
            "dateFrom": "2026-03-09",
            "dateTo": "2026-03-11",
            "fieldNames": [factory.field.name],
            "contractorNames": [None],
            "latestValidTo": None,
        }
    ]


def test_priced_and_voided_entries_need_no_rate(factory, record_entry, get_report):
    factory.create_rate()
    record_entry()
    record_entry(taskId=factory.create_task().id, status="voided", voidReason="Wrong task")

    assert get_report("/missing-rates") == []


def test_each_gap_between_rates_ends_before_the_next_rate(factory, record_entry, get_report):
    factory.create_rate(valid_from=date(2026, 3, 10), valid_to=date(2026, 3, 15))
    record_entry(date=date(2026, 3, 5))
    record_entry(date=date(2026, 3, 20))

    gaps = [(item["dateFrom"], item["latestValidTo"]) for item in get_report("/missing-rates")]

    assert gaps == [("2026-03-05", "2026-03-09"), ("2026-03-20", None)]
