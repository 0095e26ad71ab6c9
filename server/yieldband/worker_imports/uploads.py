"""The stored files. No route serves them, and their names come from no request."""

from datetime import datetime, timedelta
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os
from fastapi import UploadFile
from sqlmodel import col, delete

from yieldband.database import open_session
from yieldband.errors import ApiError, ErrorCode
from yieldband.models import WorkerImport
from yieldband.settings import get_settings

MAXIMUM_FILE_BYTES = 10 * 1024 * 1024
RETENTION = timedelta(days=30)
FILE_SUFFIX = ".upload"


def get_upload_path(import_id: UUID) -> Path:
    return get_settings().upload_directory / f"{import_id}{FILE_SUFFIX}"


async def store_upload(import_id: UUID, file: UploadFile) -> None:
    content = await file.read(MAXIMUM_FILE_BYTES + 1)
    if len(content) > MAXIMUM_FILE_BYTES:
        raise ApiError(ErrorCode.FILE_TOO_LARGE, f"file exceeds {MAXIMUM_FILE_BYTES} bytes")
    path = get_upload_path(import_id)
    await aiofiles.os.makedirs(path.parent, mode=0o700, exist_ok=True)
    async with aiofiles.open(path, "wb") as stored_file:
        await stored_file.write(content)


def delete_expired_imports(now: datetime) -> None:
    """Files go by their own age, so one whose import was never saved goes too."""
    cutoff = now - RETENTION
    with open_session() as session:
        session.exec(delete(WorkerImport).where(col(WorkerImport.created_at) < cutoff))
        session.commit()
    for path in get_settings().upload_directory.glob(f"*{FILE_SUFFIX}"):
        if path.stat().st_mtime < cutoff.timestamp():
            path.unlink(missing_ok=True)
