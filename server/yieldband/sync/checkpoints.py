"""Detects that the database was restored from a backup.

Each upload and refresh stores a new random checkpoint in its own transaction and returns it. The
phone presents the last one it received. If the server lacks that one, it has lost a transaction
that it acknowledged. A lost response only leaves the phone with an older checkpoint, which the
server still has.
"""

from uuid import UUID, uuid4

from yieldband.models import Device

# After this many lost responses in a row, the phone sends everything again, which is harmless.
MAXIMUM_CHECKPOINT_COUNT = 100


def advance_checkpoint(device: Device, presented: UUID | None) -> tuple[UUID, bool]:
    """Return the new checkpoint, and whether the phone must send its records again.

    The caller holds the lock on the device's row.
    """
    retained = device.checkpoints
    resend_required = presented is not None and presented not in retained
    if presented is not None and not resend_required:
        retained = retained[retained.index(presented) :]
    checkpoint = uuid4()
    device.checkpoints = [*retained, checkpoint][-MAXIMUM_CHECKPOINT_COUNT:]
    return checkpoint, resend_required
