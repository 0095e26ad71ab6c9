import { Button, Text, TextInput } from '@mantine/core';
import { useInputState } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type Schemas } from '../api/client';
import { notifySuccess } from '../common/notifications';
import { ConfirmDialog } from '../common/records/ConfirmDialog';

type AcceptanceRequest = Schemas['AcceptanceRequest'];

interface AcceptDialogProps {
  request: AcceptanceRequest;
  onClose: () => void;
}

function AcceptDialog({ request, onClose }: AcceptDialogProps): ReactNode {
  const { t } = useTranslation('payrollExceptions');
  const [note, setNote] = useInputState('');
  const count = request.expectedCount;
  const { mutate, isPending, error } = api.useMutation('post', '/admin/payroll-exceptions/accept', {
    onSuccess() {
      notifySuccess(t('accept.done', { count }));
      onClose();
    },
  });
  return (
    <ConfirmDialog
      title={t('accept.title', { count })}
      confirmLabel={t('accept.action')}
      isPending={isPending}
      error={error}
      onConfirm={() => mutate({ body: { ...request, note } })}
      onCancel={onClose}
    >
      <Text size="sm">{t(`kinds.${request.kind}.consequence`)}</Text>
      <TextInput
        label={t('accept.note')}
        maxLength={500}
        data-autofocus
        value={note}
        onChange={setNote}
      />
    </ConfirmDialog>
  );
}

export function AcceptButton({ request }: { request: AcceptanceRequest }): ReactNode {
  const { t } = useTranslation('payrollExceptions');
  // A refetch must not add exceptions to an open dialog.
  const [dialogRequest, setDialogRequest] = useState<AcceptanceRequest>();
  return (
    <>
      <Button size="xs" variant="subtle" flex="none" onClick={() => setDialogRequest(request)}>
        {t(request.keys ? 'accept.action' : 'accept.all')}
      </Button>
      {dialogRequest && (
        <AcceptDialog request={dialogRequest} onClose={() => setDialogRequest(undefined)} />
      )}
    </>
  );
}
