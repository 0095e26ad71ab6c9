import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RefusedWorker } from '../../services/database/provisional-workers';
import { useRemoveRefusedWorkerMutation } from '../../store/api/sync';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { useSave } from '../common/useSave';
import { AttentionCard } from './AttentionCard';

export function RefusedWorkerCard({ worker }: { worker: RefusedWorker }): ReactNode {
  const { t } = useTranslation('sync');
  const save = useSave();
  const [removeWorker] = useRemoveRefusedWorkerMutation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { id, fullName: workerName } = worker;

  const confirmRemoval = () =>
    save(async () => {
      setIsDialogVisible(false);
      await removeWorker(id).unwrap();
    });

  return (
    <>
      <AttentionCard
        title={t('workerRefusal.title', { workerName })}
        message={t('workerRefusal.message')}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        tone="danger"
        icon="person-remove-outline"
        title={t('workerRefusal.question', { workerName })}
        message={t('workerRefusal.consequence')}
        confirmLabel={t('workerRefusal.remove')}
        cancelLabel={t('decideLater')}
        onConfirm={confirmRemoval}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
