import { clockEvents } from '@yieldband/mobile/services/database/schema/field-records';

import type { Phone } from './phone';

export type ExpectedClockEvent = Pick<
  typeof clockEvents.$inferSelect,
  'id' | 'supervisorId' | 'workerId' | 'kind' | 'occurredAt' | 'workDate' | 'status'
>;

/** Each clock event as it was right after the supervisor's last write to it. */
export class ClockLedger {
  private readonly eventsById = new Map<string, ExpectedClockEvent>();
  private readonly editedIdsByPhone = new Map<Phone, string[]>();

  listEvents(): ExpectedClockEvent[] {
    return [...this.eventsById.values()];
  }

  /** `write` may create events, and change those in `editedIds`. It never ends after a kill. */
  async recordWrite(
    phone: Phone,
    editedIds: string[],
    write: () => Promise<unknown>,
  ): Promise<void> {
    this.editedIdsByPhone.set(phone, editedIds);
    await write();
    await this.settleWrite(phone);
  }

  /** Takes over the result of the phone's last write, which a kill may have rolled back. */
  async settleWrite(phone: Phone): Promise<void> {
    const editedIds = this.editedIdsByPhone.get(phone);
    if (!editedIds) return;
    const { id, supervisorId, workerId, kind, occurredAt, workDate, status } = clockEvents;
    const events = await phone.read((db) =>
      db
        .select({ id, supervisorId, workerId, kind, occurredAt, workDate, status })
        .from(clockEvents),
    );
    for (const event of events) {
      if (!this.eventsById.has(event.id) || editedIds.includes(event.id)) {
        this.eventsById.set(event.id, event);
      }
    }
    this.editedIdsByPhone.delete(phone);
  }
}
