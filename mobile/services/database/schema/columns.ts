import { customType, integer, text } from 'drizzle-orm/sqlite-core';

import {
  AMOUNT_DECIMALS,
  fromScaledInteger,
  PRICE_DECIMALS,
  QUANTITY_DECIMALS,
  toScaledInteger,
} from '../../../domain/decimals';
import type { SyncState } from '../../../domain/records';

/** A decimal string in TypeScript and a scaled integer in SQLite, so that sums are exact. */
function defineDecimalColumn(decimals: number) {
  return customType<{ data: string; driverData: number }>({
    dataType: () => 'integer',
    toDriver: (value) => toScaledInteger(value, decimals),
    fromDriver: (value) => fromScaledInteger(value, decimals),
  });
}

export const quantity = defineDecimalColumn(QUANTITY_DECIMALS);
export const price = defineDecimalColumn(PRICE_DECIMALS);
export const amount = defineDecimalColumn(AMOUNT_DECIMALS);

export const namedRecordColumns = {
  id: text().primaryKey(),
  name: text().notNull(),
  active: integer({ mode: 'boolean' }).notNull(),
};

/** The columns of every table that the upload routine serves. */
export const uploadColumns = {
  updatedAt: text().notNull(),
  syncState: text().$type<SyncState>().notNull(),
  syncError: text(),
  /** When the server accepted this version, by the phone's clock. */
  syncedAt: text(),
  /** When a synced row may be deleted, by the server's clock. */
  retainUntil: text(),
};
