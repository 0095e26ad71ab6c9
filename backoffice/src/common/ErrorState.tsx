import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCloudOfflineOutline } from 'react-icons/io5';

import { translateError } from '../api/errors';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <div role="alert">
      <EmptyState
        icon={IoCloudOfflineOutline}
        tone="danger"
        title={t('states.loadFailed')}
        description={translateError(error)}
      >
        <Button onClick={() => onRetry()}>{t('actions.retry')}</Button>
      </EmptyState>
    </div>
  );
}
