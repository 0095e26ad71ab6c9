import { randomUUID } from 'node:crypto';

import { readData, type ApiClient, type Schemas } from './api-clients';
import type { Farm } from './farm';
import type { Phone } from './phone';

/** Returns the UTC date `dayOffset` days from today. */
export function getDate(dayOffset: number): string {
  return new Date(Date.now() + dayOffset * 86_400_000).toISOString().slice(0, 10);
}

export async function enableCrewClock(api: ApiClient): Promise<void> {
  const { updatedAt } = (await readData(api.GET('/admin/me'))).company;
  await readData(api.PATCH('/admin/company', { body: { updatedAt, usesCrewClock: true } }));
}

export async function openCrewClock(phone: Phone): Promise<void> {
  await phone.page.getByRole('button', { name: phone.translate('crew-clock:title') }).click();
  await phone.findButton('crew-clock:fromList').waitFor();
}

/** Uploads a worker's events, given as `HH:mm` in UTC by kind, as a phone would. */
export async function uploadClockEvents(
  farm: Farm,
  worker: { id: string },
  workDate: string,
  times: Partial<Record<Schemas['ClockEventUpload']['kind'], string>>,
): Promise<void> {
  const clockEvents = Object.entries(times).map(([kind, time]) => ({
    id: randomUUID(),
    supervisorId: farm.supervisor.id,
    workerId: worker.id,
    kind,
    occurredAt: `${workDate}T${time}:00Z`,
    workDate,
    status: 'active',
    updatedAt: new Date().toISOString(),
  }));
  await readData(farm.phoneApi.POST('/sync/entries', { body: { clockEvents } }));
}
