import { Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../api/client';
import { ApiError } from '../api/errors';
import { notifySuccess } from '../common/notifications';
import { ConfirmDialog } from '../common/records/ConfirmDialog';
import { showFieldErrors } from '../common/records/field-errors';
import { saveRecord } from '../common/records/record-api';
import { useWorkerSave, type Worker } from './useWorkerSave';

const FIELD_BY_KIND = { nfc: 'nfcUid', qr: 'qrCode' } as const;
type TagKind = keyof typeof FIELD_BY_KIND;

interface TagDialogProps {
  worker: Worker;
  kind: TagKind;
  onClose: () => void;
}

/** A USB reader types the value and then Enter, which confirms. */
export function LinkTagDialog({ worker, kind, onClose }: TagDialogProps): ReactNode {
  const { t } = useTranslation('workers');
  const field = FIELD_BY_KIND[kind];
  const form = useForm({ initialValues: { [field]: '' } });
  const [moveDialog, saveWorker] = useWorkerSave();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => saveWorker(form.getValues(), worker),
    onError(failure) {
      showFieldErrors(form, failure);
      // The next reading then replaces the refused one instead of being appended to it.
      form.getInputNode<HTMLInputElement, string>(field)?.select();
    },
    onSuccess(saved) {
      if (!saved) return;
      notifySuccess(t(`tags.${kind}.linked`, { name: worker.fullName }));
      onClose();
    },
  });

  return (
    <ConfirmDialog
      title={t(`tags.${kind}.link`)}
      confirmLabel={t('tags.confirmLink')}
      isDisabled={!form.values[field]?.trim()}
      isCovered={Boolean(moveDialog)}
      isPending={isPending}
      error={error instanceof ApiError && error.fields ? undefined : error}
      onConfirm={mutate}
      onCancel={onClose}
    >
      {worker[field] !== null && <Text size="sm">{t(`tags.${kind}.replaceWarning`)}</Text>}
      <TextInput
        label={t(`tags.${kind}.value`)}
        description={t(`tags.${kind}.hint`)}
        autoComplete="off"
        spellCheck={false}
        data-autofocus
        {...form.getInputProps(field)}
      />
      {moveDialog}
    </ConfirmDialog>
  );
}

export function RemoveTagDialog({ worker, kind, onClose }: TagDialogProps): ReactNode {
  const { t } = useTranslation('workers');
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => saveRecord('/admin/workers', worker, { [FIELD_BY_KIND[kind]]: null }),
    onSuccess: onClose,
  });
  return (
    <ConfirmDialog
      title={t(`tags.${kind}.remove`)}
      confirmLabel={t('tags.confirmRemove')}
      isDestructive
      isPending={isPending}
      error={error}
      onConfirm={mutate}
      onCancel={onClose}
    >
      <Text size="sm">{t('tags.removeWarning', { name: worker.fullName })}</Text>
    </ConfirmDialog>
  );
}

export function ReplaceCardDialog({ worker, onClose }: Omit<TagDialogProps, 'kind'>): ReactNode {
  const { t } = useTranslation('workers');
  const { mutate, isPending, error } = api.useMutation('post', '/admin/workers/{id}/card', {
    onSuccess() {
      notifySuccess(t('tags.qr.created'));
      onClose();
    },
  });
  const { id, updatedAt } = worker;
  return (
    <ConfirmDialog
      title={t('tags.qr.replace')}
      confirmLabel={t('tags.qr.confirmReplace')}
      isPending={isPending}
      error={error}
      onConfirm={() => mutate({ params: { path: { id } }, body: { updatedAt } })}
      onCancel={onClose}
    >
      <Text size="sm">{t('tags.qr.replaceWarning')}</Text>
    </ConfirmDialog>
  );
}
