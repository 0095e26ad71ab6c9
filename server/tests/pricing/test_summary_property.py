"""After any sequence of uploads and office changes, the summary table equals the entries."""

from datetime import UTC, datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal

from hypothesis import settings, strategies
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.correcting import build_tally_row, post_correction, post_tally
from tests.factories import WORK_DATE, Factory
from tests.queries import assert_summary_equals_entries, run_query
from yieldband.master_data.writing import MasterWrite
from yieldband.pricing.contractor_history import change_worker_contractor
from yieldband.pricing.repricing import reprice_entries
from yieldband.provisional_workers.service import merge_worker

ENTRY_COUNT = 6
WORK_DATES = [WORK_DATE, WORK_DATE + timedelta(days=1)]

entry_versions = strategies.fixed_dictionaries(
    {
        "session_index": strategies.integers(0, len(WORK_DATES) - 1),
        "worker_index": strategies.integers(0, 2),
        "quantity": strategies.decimals("0.001", "10000", places=3),
        "status": strategies.sampled_from(["active", "voided"]),
        "version": strategies.integers(0, 30),
    }
)
batches = strategies.dictionaries(strategies.integers(0, ENTRY_COUNT - 1), entry_versions)


def draw_subset(data, indexes):
    return data.draw(strategies.sets(strategies.sampled_from(sorted(indexes)), min_size=1))


class Harvest(RuleBasedStateMachine):
    """Worker 0 can change contractor, and worker 2 can be merged into worker 0."""

    def __init__(self, factory):
        super().__init__()
        self.factory = factory
        self.contractor = factory.create_contractor()
        self.workers = [
            factory.worker,
            factory.create_worker(contractor_id=self.contractor.id),
            factory.create_worker(provisional=True),
        ]
        self.rates = [
            factory.create_rate("0.3333"),
            factory.create_rate("1.005", contractor_id=self.contractor.id, currency="EUR"),
        ]
        self.sessions = [factory.build_session(date=work_date) for work_date in WORK_DATES]
        self.entries = [factory.build_entry(self.sessions[0]) for _ in range(ENTRY_COUNT)]
        self.newest_versions = {}
        self.has_contractor_by_date = dict.fromkeys(WORK_DATES, False)
        self.admin_client = factory.create_admin_client()
        self.excluded_indexes = set()
        self.replacement_by_index = {}
        self.tally_versions = []

    def build_entry(self, index, version):
        updated_at = datetime(2026, 3, 10, tzinfo=UTC) + timedelta(milliseconds=version["version"])
        return {
            **self.entries[index],
            "sessionId": self.sessions[version["session_index"]]["id"],
            "workerId": str(self.workers[version["worker_index"]].id),
            "quantity": str(version["quantity"]),
            "status": version["status"],
            "updatedAt": updated_at.isoformat(),
        }

    @rule(batch=batches)
    def upload(self, batch):
        self.factory.upload(self.sessions, [self.build_entry(*item) for item in batch.items()])
        for index, version in batch.items():
            stored = self.newest_versions.setdefault(index, version)
            if version["version"] > stored["version"]:
                self.newest_versions[index] = version

    @rule(
        index=strategies.integers(0, 1),
        price=strategies.decimals("0", "99", places=4),
        active=strategies.booleans(),
    )
    def change_rate(self, index, price, active):
        self.factory.update(self.rates[index], price_per_unit=price, active=active)
        reprice_entries(self.factory.session, self.factory.company.id)
        self.factory.session.commit()

    @rule(has_contractor=strategies.booleans(), valid_from=strategies.sampled_from(WORK_DATES))
    def change_contractor(self, has_contractor, valid_from):
        contractor_id = self.contractor.id if has_contractor else None
        change_worker_contractor(self.factory.session, self.workers[0], contractor_id, valid_from)
        self.factory.session.commit()
        for work_date in WORK_DATES[WORK_DATES.index(valid_from) :]:
            self.has_contractor_by_date[work_date] = has_contractor

    @rule()
    def merge(self):
        if self.workers[2].provisional:
            write = MasterWrite(self.factory.session, self.factory.administrator)
            merge_worker(write, self.workers[2].id, self.workers[0].id)
            self.factory.session.commit()

    def list_counted_indexes(self):
        return [
            index
            for index, version in self.newest_versions.items()
            if version["status"] == "active" and index not in self.excluded_indexes
        ]

    def build_office_values(self, version):
        return {
            "date": WORK_DATES[version["session_index"]],
            "workerId": self.workers[version["worker_index"]].id,
            "quantity": version["quantity"],
        }

    def correct(self, path, indexes, **values):
        entries = [self.entries[index] for index in indexes]
        post_correction(self.admin_client, path, entries, **values).raise_for_status()

    @rule(version=entry_versions)
    def add_tally(self, version):
        row = build_tally_row(self.factory, **self.build_office_values(version))
        post_tally(self.admin_client, [row]).raise_for_status()
        self.tally_versions.append(version)

    @precondition(list_counted_indexes)
    @rule(data=strategies.data())
    def exclude(self, data):
        indexes = draw_subset(data, self.list_counted_indexes())
        self.correct("exclusions", indexes)
        self.excluded_indexes |= indexes

    @precondition(list_counted_indexes)
    @rule(data=strategies.data(), version=entry_versions)
    def replace(self, data, version):
        indexes = draw_subset(data, self.list_counted_indexes())
        self.correct("replacements", indexes, changes=self.build_office_values(version))
        self.excluded_indexes |= indexes
        self.replacement_by_index |= dict.fromkeys(indexes, version)

    @precondition(lambda self: self.excluded_indexes)
    @rule(data=strategies.data())
    def restore(self, data):
        indexes = draw_subset(data, self.excluded_indexes)
        self.correct("restorations", indexes)
        self.excluded_indexes -= indexes
        for index in indexes:
            self.replacement_by_index.pop(index, None)

    def find_expected_rate(self, version):
        changes_contractor = self.has_contractor_by_date[WORK_DATES[version["session_index"]]]
        is_merged = not self.workers[2].provisional
        has_contractor = [changes_contractor, True, is_merged and changes_contractor]
        candidates = self.rates[::-1] if has_contractor[version["worker_index"]] else self.rates[:1]
        return next((rate for rate in candidates if rate.active), None)

    @invariant()
    def check_summary_equals_entries(self):
        assert_summary_equals_entries()

    @invariant()
    def check_amounts_equal_an_independent_calculation(self):
        expected = {}
        phone_versions = [self.newest_versions[index] for index in self.list_counted_indexes()]
        for version in [*phone_versions, *self.replacement_by_index.values(), *self.tally_versions]:
            if rate := self.find_expected_rate(version):
                amount = version["quantity"] * rate.price_per_unit
                rounded = amount.quantize(Decimal("0.01"), ROUND_HALF_UP)
                expected[rate.currency] = expected.get(rate.currency, 0) + rounded
        stored = run_query(f"""
            SELECT currency, sum(amount) FROM yield_summary
            WHERE company_id = '{self.factory.company.id}' AND entry_count > unpriced_entry_count
            GROUP BY currency
        """)
        assert dict(stored) == expected


def test_summary_equals_the_entries_after_any_changes(app, session):
    run_state_machine_as_test(
        lambda: Harvest(Factory(app, session)),
        settings=settings(max_examples=20, stateful_step_count=15, deadline=None, derandomize=True),
    )
