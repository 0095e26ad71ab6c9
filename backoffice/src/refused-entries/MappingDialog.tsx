import { Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type Schemas } from '../api/client';
import { notifySuccess } from '../common/notifications';
import { ConfirmDialog } from '../common/records/ConfirmDialog';
import { NamedRecordSelect } from '../common/records/NamedRecordSelect';
import { WorkerSelect } from '../workers/WorkerSelect';
import type { RefusedEntry } from './useRefusalText';

interface MappingDialogProps {
  entry: RefusedEntry;
  kind: Schemas['UnknownReference']['kind'];
  onClose: () => void;
}

export function MappingDialog({ entry, kind, onClose }: MappingDialogProps): ReactNode {
  const { t } = useTranslation(['refusedEntries', 'records']);
  const [targetId, setTargetId] = useState<string | null>(null);
  const { mutate, isPending, error } = api.useMutation('post', '/admin/refused-entries/{id}/map', {
    onSuccess({ storedCount: count }) {
      notifySuccess(count > 0 ? t('mapping.stored', { count }) : t('mapping.stillRefused'));
      onClose();
    },
  });
  const { id, knownNames } = entry;
  const selectProps = { label: t(`records:kinds.${kind}`), value: targetId, onChange: setTargetId };

  return (
    <ConfirmDialog
      title={t('mapping.title', { name: knownNames[kind] || t(`records:kinds.${kind}`) })}
      confirmLabel={t('mapping.confirm')}
      isDisabled={targetId === null}
      isPending={isPending}
      error={error}
      onConfirm={() => targetId && mutate({ params: { path: { id } }, body: { targetId } })}
      onCancel={onClose}
    >
      <Text size="sm">{t('mapping.description')}</Text>
      {kind === 'worker' ? (
        <WorkerSelect {...selectProps} />
      ) : (
        <NamedRecordSelect kind={kind} filters={{}} {...selectProps} />
      )}
    </ConfirmDialog>
  );
}
