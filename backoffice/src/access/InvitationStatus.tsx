import { Badge, Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type Schemas } from '../api/client';
import { notifyError, notifySuccess } from '../common/notifications';

const POLL_INTERVAL_MS = 2000;
const TONE_BY_STATUS = { queued: 'info', sent: 'info', failed: 'danger', expired: 'warning' };

export function InvitationStatus(administrator: Schemas['AdministratorDetail']): ReactNode {
  const { t } = useTranslation('mail');
  const params = { path: { id: administrator.id } };
  const { data } = api.useQuery(
    'get',
    '/admin/administrators/{id}',
    { params },
    {
      refetchInterval: ({ state }) => state.data?.invitationStatus === 'queued' && POLL_INTERVAL_MS,
    },
  );
  const resend = api.useMutation('post', '/admin/administrators/{id}/invitation', {
    onSuccess: () => notifySuccess(t('invitation.resent', { email: administrator.email })),
    onError: notifyError,
  });
  const status = (data ?? administrator).invitationStatus;
  if (!status) return null;
  return (
    <Group gap="xs" wrap="nowrap">
      <Badge color={TONE_BY_STATUS[status]}>{t(`invitation.statuses.${status}`)}</Badge>
      <Button
        size="compact-xs"
        variant="subtle"
        loading={resend.isPending}
        onClick={() => resend.mutate({ params })}
      >
        {t('invitation.resend')}
      </Button>
    </Group>
  );
}
