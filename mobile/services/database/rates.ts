import { and, eq, gte, isNull, lte, or } from 'drizzle-orm';

import { selectRate } from '../../domain/pricing';
import type { Rate, Worker, WorkSession } from '../../domain/records';
import type { Queries } from './database';
import { rates } from './schema';

export async function findRate(
  db: Queries,
  { taskId, fieldId, date }: WorkSession,
  { contractorId }: Worker,
): Promise<Rate | null> {
  // The condition only keeps a season's expired rates from being loaded on every save.
  const candidates = await db
    .select()
    .from(rates)
    .where(
      and(
        eq(rates.taskId, taskId),
        lte(rates.validFrom, date),
        or(isNull(rates.validTo), gte(rates.validTo, date)),
      ),
    );
  return selectRate(candidates, { taskId, fieldId, date, contractorId });
}
