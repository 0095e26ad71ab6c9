import { useTranslation } from 'react-i18next';

import { useGetMasterDataQuery } from '../../store/api/master-data';
import type { PickerOption } from './PickerField';

/** A crew picker's value is a contractor's id or one of these. */
export const OWN_WORKERS = 'own';
export const ALL_CREWS = 'all';

export function toContractorId(crew: string): string | null {
  return crew === OWN_WORKERS || crew === ALL_CREWS ? null : crew;
}

/** Returns the company's own workers, then each active contractor. */
export function useCrewOptions(): PickerOption[] {
  const { t } = useTranslation();
  const contractors = useGetMasterDataQuery().data?.contractors ?? [];
  return [
    { value: OWN_WORKERS, label: t('ownWorkers') },
    ...contractors.map(({ id, name }) => ({ value: id, label: name })),
  ];
}
