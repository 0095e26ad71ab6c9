import { skipToken } from '@reduxjs/toolkit/query';
import Big from 'big.js';

import { priceQuantity, type EntryPrice } from '../../domain/pricing';
import type { EntryDetails } from '../../domain/records';
import { useGetWorkerSummaryQuery } from '../../store/api/workers';

/**
 * Returns the price that `entry` has once the edit is saved. It is null while `quantity` is null,
 * which stands for an invalid one, and while the rate is loading.
 */
export function useEditedPrice(
  entry: EntryDetails,
  { quantity, workerId }: { quantity: string | null; workerId: string },
): EntryPrice | null {
  const { currentData: summary } = useGetWorkerSummaryQuery(
    entry.status === 'active' ? { sessionId: entry.sessionId, workerId } : skipToken,
  );
  if (quantity === null) return null;
  if (workerId === entry.workerId && new Big(quantity).eq(entry.quantity)) return entry;
  return summary ? priceQuantity(quantity, summary.rate) : null;
}
