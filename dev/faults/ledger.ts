import type { WorkSession, YieldEntry } from '@yieldband/mobile/domain/records';
import { getSession } from '@yieldband/mobile/services/database/sessions';
import { yieldEntries } from '@yieldband/mobile/services/database/schema/field-records';
import { isDeepStrictEqual } from 'node:util';

import { ClockLedger, type ExpectedClockEvent } from './clock-ledger';
import type { Phone } from './phone';

export type SessionAttributes = Pick<
  WorkSession,
  'supervisorId' | 'fieldId' | 'costCenterId' | 'taskId' | 'date'
>;

/** `quantity` has 3 decimals. */
export type ExpectedEntry = Pick<YieldEntry, 'id' | 'workerId' | 'quantity' | 'status'> &
  SessionAttributes;

export function getSessionAttributes({
  supervisorId,
  fieldId,
  costCenterId,
  taskId,
  date,
}: SessionAttributes): SessionAttributes {
  return { supervisorId, fieldId, costCenterId, taskId, date };
}

export async function readPhoneEntries(phone: Phone): Promise<ExpectedEntry[]> {
  return phone.read(async (db) => {
    const rows = await db.select().from(yieldEntries);
    const attributesBySessionId = new Map<string, SessionAttributes>();
    const entries: ExpectedEntry[] = [];
    for (const { id, sessionId, workerId, quantity, status } of rows) {
      const attributes =
        attributesBySessionId.get(sessionId) ??
        getSessionAttributes(await getSession(db, sessionId));
      attributesBySessionId.set(sessionId, attributes);
      entries.push({ id, workerId, quantity, status, ...attributes });
    }
    return entries;
  });
}

/** What the supervisors were told was saved, kept apart from the code under test. */
export class Ledger {
  readonly clock = new ClockLedger();
  private readonly entriesByPhone = new Map<Phone, Map<string, ExpectedEntry>>();
  private readonly unconfirmedByPhone = new Map<Phone, ExpectedEntry[]>();
  private readonly mergeTargets = new Map<string, string>();

  /** Returns the entries of `phone`, or of every phone, in the order of creation. */
  listEntries(phone?: Phone): ExpectedEntry[] {
    return [...this.entriesByPhone]
      .filter(([owner]) => phone === undefined || owner === phone)
      .flatMap(([, entries]) => [...entries.values()].map((entry) => this.followMerge(entry)));
  }

  listClockEvents(): ExpectedClockEvent[] {
    return this.clock.listEvents().map((event) => this.followMerge(event));
  }

  recordMerge(workerId: string, targetId: string): void {
    this.mergeTargets.set(workerId, targetId);
  }

  /** Expects `entries` from now on if `write` resolves to true. It never does after a kill. */
  async recordWrite(
    phone: Phone,
    entries: ExpectedEntry[],
    write: () => Promise<boolean>,
  ): Promise<void> {
    this.unconfirmedByPhone.set(phone, entries);
    if (await write()) this.expectEntries(phone, entries);
    this.unconfirmedByPhone.delete(phone);
  }

  /** A write that a kill interrupted may have committed or not, but never in part. */
  async settleInterruptedWrite(phone: Phone): Promise<void> {
    await this.clock.settleWrite(phone);
    const entries = this.unconfirmedByPhone.get(phone);
    if (!entries) return;
    this.unconfirmedByPhone.delete(phone);
    const storedEntries = (await readPhoneEntries(phone)).map((entry) => this.followMerge(entry));
    const isStored = (entry: ExpectedEntry) =>
      storedEntries.some((stored) => isDeepStrictEqual(stored, this.followMerge(entry)));
    if (entries.every(isStored)) this.expectEntries(phone, entries);
  }

  private expectEntries(phone: Phone, entries: ExpectedEntry[]): void {
    const entriesById = this.entriesByPhone.get(phone) ?? new Map<string, ExpectedEntry>();
    for (const entry of entries) entriesById.set(entry.id, entry);
    this.entriesByPhone.set(phone, entriesById);
  }

  private followMerge<Row extends { workerId: string }>(row: Row): Row {
    return { ...row, workerId: this.mergeTargets.get(row.workerId) ?? row.workerId };
  }
}
