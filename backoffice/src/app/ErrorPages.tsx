import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCompassOutline, IoConstructOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { PageHeader } from '../common/PageHeader';

export function NotFoundPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <PageHeader title={t('notFound.pageTitle')} />
      <Card>
        <EmptyState
          icon={IoCompassOutline}
          title={t('notFound.title')}
          description={t('notFound.description')}
        >
          <Button component={Link} to="/">
            {t('notFound.action')}
          </Button>
        </EmptyState>
      </Card>
    </>
  );
}

/** Shown when a page throws, or when its module cannot be downloaded, as after an upgrade. */
export function CrashPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card role="alert">
      <EmptyState
        icon={IoConstructOutline}
        tone="danger"
        title={t('crash.title')}
        description={t('crash.description')}
      >
        <Button onClick={() => location.reload()}>{t('crash.action')}</Button>
      </EmptyState>
    </Card>
  );
}
