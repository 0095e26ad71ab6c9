"""Work that reaches WORK_DATE after its pay period has closed."""

from contextlib import contextmanager
from datetime import timedelta

from sqlmodel import select

from tests.factories import WORK_DATE
from yieldband.auth.supervisors import PhoneIdentity
from yieldband.database import open_session
from yieldband.sync.schemas import UploadRequest
from yieldband.sync.upload import store_upload

NEXT_DATE = WORK_DATE + timedelta(days=1)
THIRD_DATE = WORK_DATE + timedelta(days=2)


@contextmanager
def upload_across_closing(factory, **records):
    """Begin an upload's transaction before the block, and take the company lock after it."""
    factory.create_phone_client(device_id="phone-1")
    phone = PhoneIdentity(factory.company.id, "phone-1", factory.supervisor.id)
    with open_session() as session:
        session.exec(select(1))
        yield
        store_upload(session, phone, UploadRequest(**records))
        session.commit()
