/** Tables that the download fills. They have no foreign keys, since it commits them in chunks. */
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CaptureMode, MassUnit } from '../../../domain/records';
import { namedRecordColumns, price, quantity } from './columns';

export const companies = sqliteTable('companies', {
  id: text().primaryKey(),
  name: text().notNull(),
  currency: text().notNull(),
  usesCrewClock: integer({ mode: 'boolean' }).notNull().default(false),
});

export const fields = sqliteTable('fields', { ...namedRecordColumns, code: text() });

export const costCenters = sqliteTable('cost_centers', { ...namedRecordColumns, code: text() });

export const contractors = sqliteTable('contractors', namedRecordColumns);

export const supervisors = sqliteTable('supervisors', {
  ...namedRecordColumns,
  canLinkTags: integer({ mode: 'boolean' }).notNull(),
});

export const units = sqliteTable('units', {
  ...namedRecordColumns,
  isWeight: integer({ mode: 'boolean' }).notNull(),
  decimals: integer().notNull(),
  massUnit: text().$type<MassUnit>(),
});

export const tasks = sqliteTable('tasks', {
  ...namedRecordColumns,
  unitId: text().notNull(),
  captureMode: text().$type<CaptureMode>().notNull(),
  fixedQuantity: quantity(),
  containerTare: quantity(),
  minimumQuantity: quantity(),
  maximumQuantity: quantity(),
  duplicateWindowSeconds: integer().notNull(),
});

export const rates = sqliteTable(
  'rates',
  {
    id: text().primaryKey(),
    taskId: text().notNull(),
    contractorId: text(),
    fieldId: text(),
    pricePerUnit: price().notNull(),
    currency: text().notNull(),
    validFrom: text().notNull(),
    validTo: text(),
    active: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('rates_task').on(table.taskId)],
);

export const workers = sqliteTable(
  'workers',
  {
    id: text().primaryKey(),
    fullName: text().notNull(),
    nationalId: text(),
    employeeCode: text(),
    cardCode: text(),
    contractorId: text(),
    /** `nfcUid` and `qrCode` are the server's tags with this phone's unsynced links applied. */
    nfcUid: text(),
    qrCode: text(),
    serverNfcUid: text(),
    serverQrCode: text(),
    provisional: integer({ mode: 'boolean' }).notNull(),
    mergedIntoId: text(),
    active: integer({ mode: 'boolean' }).notNull(),
    searchText: text().notNull(),
  },
  (table) => [
    index('workers_nfc_uid').on(table.nfcUid),
    index('workers_qr_code').on(table.qrCode),
    index('workers_search').on(table.active, table.searchText),
    index('workers_relinked')
      .on(table.id)
      .where(sql`nfc_uid IS NOT server_nfc_uid OR qr_code IS NOT server_qr_code`),
  ],
);
