import { Button, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../api/client';
import { ApiError } from '../api/errors';
import { Banner } from '../common/Banner';
import { notifyError, notifySuccess } from '../common/notifications';
import { ConfirmDialog } from '../common/records/ConfirmDialog';
import type { Worker } from './useWorkerSave';
import { WorkerSelect } from './WorkerSelect';

interface MergeDialogProps {
  worker: Worker;
  hasDuplicateNationalId: boolean;
  onClose: () => void;
}

function MergeDialog({ worker, hasDuplicateNationalId, onClose }: MergeDialogProps): ReactNode {
  const { t } = useTranslation('workers');
  const { id, fullName: name, nationalId } = worker;
  const [targetId, setTargetId] = useState<string | null>(null);
  const { mutate, isPending, error } = api.useMutation('post', '/admin/workers/{id}/merge', {
    onSuccess(target) {
      notifySuccess(t('review.merged', { name, target: target.fullName }));
      onClose();
    },
  });

  return (
    <ConfirmDialog
      title={t('review.mergeTitle', { name })}
      confirmLabel={t('review.merge')}
      isDisabled={targetId === null}
      isPending={isPending}
      error={error}
      onConfirm={() => targetId && mutate({ params: { path: { id } }, body: { targetId } })}
      onCancel={onClose}
    >
      {hasDuplicateNationalId && (
        <Banner tone="warning">{t('review.duplicateNationalId', { nationalId })}</Banner>
      )}
      <Text size="sm">{t('review.mergeDescription')}</Text>
      <WorkerSelect label={t('review.target')} value={targetId} onChange={setTargetId} />
    </ConfirmDialog>
  );
}

function isDuplicateValue(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'duplicate_value';
}

export function ReviewActions({ worker }: { worker: Worker }): ReactNode {
  const { t } = useTranslation('workers');
  const [isMerging, { open, close }] = useDisclosure();
  const approval = api.useMutation('post', '/admin/workers/{id}/approve', {
    onSuccess: () => notifySuccess(t('review.approved', { name: worker.fullName })),
    onError: (error) => (isDuplicateValue(error) ? open() : notifyError(error)),
  });

  return (
    <Group gap="xs" wrap="nowrap" w="max-content">
      <Button size="xs" variant="default" onClick={open}>
        {t('review.merge')}
      </Button>
      <Button
        size="xs"
        loading={approval.isPending}
        onClick={() => approval.mutate({ params: { path: { id: worker.id } } })}
      >
        {t('review.approve')}
      </Button>
      {isMerging && (
        <MergeDialog
          worker={worker}
          hasDuplicateNationalId={isDuplicateValue(approval.error)}
          onClose={close}
        />
      )}
    </Group>
  );
}
