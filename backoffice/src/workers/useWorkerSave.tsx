import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/client';
import { ApiError } from '../api/errors';
import { ConfirmDialog } from '../common/records/ConfirmDialog';
import { saveRecord } from '../common/records/record-api';
import { useQuestion } from '../common/records/useQuestion';

export type Worker = Schemas['WorkerDetail'];

type SaveWorker = (values: object, worker: Worker | undefined) => Promise<Worker | undefined>;

/** Returns the dialog to render, and a function that asks before it takes another worker's tag. */
export function useWorkerSave(): [ReactNode, SaveWorker] {
  const { t } = useTranslation('workers');
  const [question, ask] = useQuestion<string>();

  const save: SaveWorker = async (values, worker) => {
    try {
      return await saveRecord('/admin/workers', worker, values);
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== 'tag_in_use') throw error;
      const { holderId, holderName } = error.body as Schemas['TagInUseResponse'];
      if (holderName !== null && !(await ask(holderName))) return undefined;
      return save({ ...values, expectedHolderId: holderId }, worker);
    }
  };

  const dialog = question && (
    <ConfirmDialog
      title={t('move.title', { name: question.subject })}
      confirmLabel={t('move.confirm')}
      onConfirm={question.onConfirm}
      onCancel={question.onCancel}
    >
      <Text size="sm">{t('move.description', { name: question.subject })}</Text>
    </ConfirmDialog>
  );
  return [dialog, save];
}
