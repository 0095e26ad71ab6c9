import { useTranslation } from 'react-i18next';

import type { WorkerDetails } from '../../domain/records';

/** Returns a function that gives the crew and an id, which tell apart two workers with one name. */
export function useWorkerDescription(): (worker: WorkerDetails) => string {
  const { t } = useTranslation();
  return ({ contractorName, nationalId, employeeCode }) =>
    [contractorName ?? t('ownWorker'), nationalId ?? employeeCode].filter(Boolean).join(' · ');
}
