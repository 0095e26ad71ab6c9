import { readData, type ApiClient } from './api-clients';

export const FIRST_WEEK = { dateFrom: '2026-03-09', dateTo: '2026-03-15' };
export const SECOND_WEEK = { dateFrom: '2026-03-16', dateTo: '2026-03-22' };

/** Returns the id of the new period. */
export async function createPayPeriod(api: ApiClient, dates: typeof FIRST_WEEK): Promise<string> {
  return (await readData(api.POST('/admin/pay-periods', { body: dates }))).id;
}

/** Returns the demo farm's open period, the closed one before it, and a worker with a late change. */
export async function findDemoPayRecords(api: ApiClient) {
  const [open, closed] = (await readData(api.GET('/admin/pay-periods'))).items;
  const { workers, settlements } = await readData(
    api.GET('/admin/pay-periods/{id}/summary', { params: { path: { id: open.id } } }),
  );
  const { workerId } = workers.find((row) => +row.retroactiveAdjustment && +row.extraPay)!;
  return { openId: open.id, closedId: closed.id, workerId, ...settlements[0] };
}
