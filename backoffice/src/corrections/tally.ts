import type { UseFormReturnType } from '@mantine/form';
import { randomId } from '@mantine/hooks';
import i18next from 'i18next';

import type { Schemas } from '../api/client';

export interface TallyRow {
  key: string;
  workerId: string | null;
  quantity: string | null;
}

/** `entries` always ends with one blank row, which is not sent. */
export type TallyValues = {
  date: string | null;
  taskId: string | null;
  fieldId: string | null;
  costCenterId: string | null;
  reason: string;
  entries: TallyRow[];
};

export type TallyForm = UseFormReturnType<TallyValues>;

export function createBlankRow(): TallyRow {
  return { key: randomId(), workerId: null, quantity: null };
}

export function listFilledRows({ entries }: TallyValues): TallyRow[] {
  return entries.slice(0, -1);
}

/** Names each empty input. The server checks the values. */
export function findMissingValues(values: TallyValues): Record<string, string> {
  const { date, taskId, fieldId, costCenterId, reason, entries } = values;
  const rows = entries.length > 1 ? listFilledRows(values) : entries;
  const inputs = [
    ...Object.entries({ date, taskId, fieldId, costCenterId, reason }),
    ...rows.flatMap(({ workerId, quantity }, index) => [
      [`entries.${index}.workerId`, workerId],
      [`entries.${index}.quantity`, quantity],
    ]),
  ];
  const message = i18next.t('fieldErrors.missing', { ns: 'records' });
  return Object.fromEntries(inputs.filter(([, value]) => !value).map(([path]) => [path, message]));
}

/** Call it only when `findMissingValues` finds none. */
export function buildOfficeEntries(values: TallyValues): Schemas['OfficeEntry'][] {
  const { date, taskId, fieldId, costCenterId } = values;
  return listFilledRows(values).map(
    ({ workerId, quantity }) =>
      ({ date, taskId, fieldId, costCenterId, workerId, quantity }) as Schemas['OfficeEntry'],
  );
}
