import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/client';
import { useFormat } from '../common/useFormat';

export type RefusedEntry = Schemas['RefusedEntryPublic'];

interface RefusalText {
  getWorkerName: (entry: RefusedEntry) => string;
  getQuantity: (entry: RefusedEntry) => string | null;
  getReason: (entry: RefusedEntry) => string;
}

export function useRefusalText(): RefusalText {
  const { t } = useTranslation('refusedEntries');
  const format = useFormat();
  return {
    getWorkerName: ({ knownNames }) => knownNames.worker || t('unnamedWorker'),
    getQuantity: ({ recordKind, quantity, knownNames }) =>
      recordKind === 'clockEvent'
        ? t('clockEvent')
        : quantity && `${format.quantity(quantity, 0)} ${knownNames.unit ?? ''}`.trim(),
    getReason: ({ code }) =>
      t([`reasons.${code}`, 'reasons.invalid_record'], { defaultValue: code }),
  };
}
