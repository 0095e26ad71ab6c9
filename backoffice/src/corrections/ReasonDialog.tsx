import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchClient } from '../api/client';
import { ConfirmDialog } from '../common/records/ConfirmDialog';
import { ReasonInput } from './ReasonInput';
import { useCorrectionForm } from './useCorrectionForm';

const PATH_BY_ACTION = {
  exclude: '/admin/corrections/exclusions',
  restore: '/admin/corrections/restorations',
} as const;

export interface CorrectionDialogProps {
  entryIds: string[];
  onSaved: () => void;
  onCancel: () => void;
}

interface ReasonDialogProps extends CorrectionDialogProps {
  action: keyof typeof PATH_BY_ACTION;
}

/** Excludes entries or counts them again, which needs only a reason. */
export function ReasonDialog(props: ReasonDialogProps): ReactNode {
  const { action, entryIds, onSaved, onCancel } = props;
  const { t } = useTranslation('corrections');
  const count = entryIds.length;
  const { form, submit, ...status } = useCorrectionForm({
    initialValues: { reason: '' },
    send: (values) => fetchClient.POST(PATH_BY_ACTION[action], { body: { ...values, entryIds } }),
    successMessage: t(`${action}.done`, { count }),
    onSaved,
  });
  return (
    <ConfirmDialog
      title={t(`${action}.title`, { count })}
      confirmLabel={t(`${action}.action`)}
      isDestructive={action === 'exclude'}
      onConfirm={submit}
      onCancel={onCancel}
      {...status}
    >
      <Text size="sm">{t(`${action}.description`)}</Text>
      <ReasonInput
        data-autofocus
        {...(action === 'restore' && { description: null })}
        {...form.getInputProps('reason')}
      />
    </ConfirmDialog>
  );
}
