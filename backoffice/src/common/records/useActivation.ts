import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { notifyError, notifySuccess } from '../notifications';
import { saveRecord, type MasterRecord, type RecordPath } from './record-api';

type ToggleActive = (record: MasterRecord, name: string) => void;

/** Returns a function that deactivates an active record and reactivates an inactive one. */
export function useActivation(path: RecordPath): ToggleActive {
  const { t } = useTranslation('records');
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: ({ record }: { record: MasterRecord; name: string }) =>
      saveRecord(path, record, { active: !record.active }),
    onSuccess: (saved, { name }) =>
      notifySuccess(t(saved.active ? 'reactivated' : 'deactivated', { name })),
    onError: (error) => {
      notifyError(error);
      // After a stale edit, the next attempt needs the current `updatedAt`.
      void queryClient.invalidateQueries();
    },
  });
  return (record, name) => mutate({ record, name });
}
