import { Stack, Switch } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../api/client';
import { translateError } from '../api/errors';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { notifySuccess } from '../common/notifications';
import { useAccount } from '../common/useAccount';

export function DailySummaryCard(): ReactNode {
  const { t } = useTranslation(['mail', 'records']);
  const { email, receivesDailySummary } = useAccount().administrator;
  const { mutate, error, variables } = api.useMutation('put', '/admin/me/daily-summary', {
    onSuccess: () => notifySuccess(t('records:saved')),
  });
  const choice = error ? undefined : variables?.body.receivesDailySummary;
  return (
    <Card title={t('summary.title')}>
      <Stack pb={4} gap="sm">
        <Switch
          label={t('summary.label')}
          description={t('summary.hint', { email })}
          checked={choice ?? receivesDailySummary}
          onChange={({ target }) => mutate({ body: { receivesDailySummary: target.checked } })}
        />
        {error && <Banner tone="danger">{translateError(error)}</Banner>}
      </Stack>
    </Card>
  );
}
