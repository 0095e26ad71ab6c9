"""The phone runs the same vectors."""

import json
from datetime import date
from decimal import Decimal
from pathlib import Path

import pytest
from pydantic.alias_generators import to_snake

from tests.queries import read_only_row
from yieldband.models import Rate, YieldEntry
from yieldband.pricing.selection import select_rate

VECTORS_PATH = Path(__file__).parents[3] / "packages/shared/rate-selection-vectors.json"
VECTORS = json.loads(VECTORS_PATH.read_text())


def parse_values(values):
    return {
        to_snake(key): date.fromisoformat(value)
        if value and key in ("date", "validFrom", "validTo")
        else value
        for key, value in values.items()
    }


@pytest.mark.parametrize("vector", VECTORS["selection"], ids=lambda vector: vector["name"])
def test_rate_selection(vector):
    rates = [Rate(**parse_values(rate)) for rate in vector["rates"]]
    work = parse_values(vector["work"])

    rate = select_rate(rates, work_date=work.pop("date"), **work)

    assert (rate.id if rate else None) == vector["expectedRateId"]


@pytest.mark.parametrize(
    "vector",
    VECTORS["amounts"],
    ids=lambda vector: "{quantity} x {pricePerUnit} = {expectedAmount}".format(**vector),
)
def test_amount_rounds_half_up(factory, work_session, vector):
    factory.create_rate(vector["pricePerUnit"])

    factory.upload([work_session], [factory.build_entry(work_session, quantity=vector["quantity"])])

    assert read_only_row(YieldEntry).payable_amount == Decimal(vector["expectedAmount"])
