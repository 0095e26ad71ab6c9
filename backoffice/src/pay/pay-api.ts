import type { UseQueryResult } from '@tanstack/react-query';

import { api, type Schemas } from '../api/client';

export type PayPeriod = Schemas['PayPeriodPublic'];
export type PaySummary = Schemas['PaySummary'];
export type PayFigures = Schemas['PayFigures'];
export type PayLine = Schemas['PayLinePublic'];
export type WorkerPay = Schemas['WorkerPay'];

export interface PeriodPanelProps {
  period: PayPeriod;
  summary: PaySummary;
}

/** The amounts that add up to `pay`. */
const PAY_PARTS = [
  'piecePay',
  'minimumWageAdjustment',
  'restPay',
  'extraPay',
  'retroactiveAdjustment',
] as const;

/** Leaves out the parts that are zero in every row, so that unused features stay out of sight. */
export function listUsedParts(rows: PayFigures[]): (typeof PAY_PARTS)[number][] {
  return PAY_PARTS.filter(
    (part) => part === 'piecePay' || rows.some((row) => Number(row[part]) !== 0),
  );
}

export function usePayPeriod(id: string): UseQueryResult<PayPeriod, unknown> {
  return api.useQuery('get', '/admin/pay-periods/{id}', { params: { path: { id } } });
}

export function usePaySummary(id: string): UseQueryResult<PaySummary, unknown> {
  return api.useQuery('get', '/admin/pay-periods/{id}/summary', { params: { path: { id } } });
}
