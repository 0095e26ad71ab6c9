import { Button, Menu, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IoCalendarOutline,
  IoDocumentTextOutline,
  IoGridOutline,
  IoLockClosedOutline,
  IoPrintOutline,
  IoTrashOutline,
} from 'react-icons/io5';
import { Link, useNavigate } from 'react-router';

import { api, fetchClient } from '../api/client';
import { Banner } from '../common/Banner';
import { DetailList } from '../common/DetailList';
import { ExportMenu } from '../common/ExportMenu';
import { notifySuccess } from '../common/notifications';
import { ConfirmDialog } from '../common/records/ConfirmDialog';
import { MenuLink } from '../common/records/MenuLink';
import { RowMenu } from '../common/records/RowMenu';
import { useFormat } from '../common/useFormat';
import { OpenExceptionBanner } from '../payroll-exceptions/OpenExceptionNotices';
import { useOpenExceptions } from '../payroll-exceptions/useExceptionCounts';
import { RefusedEntriesBanner } from '../refused-entries/RefusedEntriesBanner';
import type { PayPeriod, PeriodPanelProps } from './pay-api';
import { PayWarnings } from './PeriodOverview';

type DialogProps = PeriodPanelProps & { onDone: () => void };

function CloseDialog({ period, summary, onDone }: DialogProps): ReactNode {
  const { t } = useTranslation('pay');
  const format = useFormat();
  const { mutate, isPending, error } = api.useMutation('post', '/admin/pay-periods/{id}/close', {
    onSuccess() {
      notifySuccess(t('close.done'));
      onDone();
    },
  });
  const { isBlocking } = useOpenExceptions(period);
  const totals = summary.totals.map(({ pay, currency }) => format.money(pay, currency));
  const workerCount = new Set(summary.workers.map(({ workerId }) => workerId)).size;
  return (
    <ConfirmDialog
      title={t('close.title', { dates: format.dateRange(period.dateFrom, period.dateTo) })}
      confirmLabel={t('close.action')}
      isDisabled={isBlocking}
      isPending={isPending}
      error={error}
      onConfirm={() => mutate({ params: { path: { id: period.id } } })}
      onCancel={onDone}
    >
      <DetailList
        items={[
          [t('tabs.workers'), format.count(workerCount)],
          [t('figures.pay'), totals.join(' · ')],
        ]}
      />
      <Text size="sm">{t('close.description')}</Text>
      {period.dateTo >= format.getToday() && <Banner tone="warning">{t('close.notEnded')}</Banner>}
      <OpenExceptionBanner dates={period} path={`/pay/${period.id}?tab=review`} onFollow={onDone} />
      <RefusedEntriesBanner />
      <PayWarnings period={period} summary={summary} />
    </ConfirmDialog>
  );
}

function DeleteDialog({ period, onDone }: DialogProps): ReactNode {
  const { t } = useTranslation('pay');
  const navigate = useNavigate();
  const { mutate, isPending, error } = api.useMutation('delete', '/admin/pay-periods/{id}', {
    onSuccess: () => navigate('/pay', { replace: true }),
  });
  return (
    <ConfirmDialog
      title={t('period.deleteTitle')}
      confirmLabel={t('period.delete')}
      isDestructive
      isPending={isPending}
      error={error}
      onConfirm={() => mutate({ params: { path: { id: period.id } } })}
      onCancel={onDone}
    >
      <Text size="sm">{t('period.deleteDescription')}</Text>
    </ConfirmDialog>
  );
}

function PayrollExportMenu({ period }: { period: PayPeriod }): ReactNode {
  const { t } = useTranslation('pay');
  const path = { id: period.id };
  return (
    <ExportMenu
      label={t('export.title')}
      variant={period.closedAt ? undefined : 'default'}
      items={[
        {
          label: t('export.xlsx'),
          icon: IoGridOutline,
          request: ({ language }) =>
            fetchClient.GET('/admin/pay-periods/{id}/export.xlsx', {
              params: { path, query: { language } },
              parseAs: 'stream',
            }),
        },
        {
          label: t('export.csv'),
          icon: IoDocumentTextOutline,
          request: (query) =>
            fetchClient.GET('/admin/pay-periods/{id}/export.csv', {
              params: { path, query },
              parseAs: 'stream',
            }),
        },
      ]}
    />
  );
}

export function PeriodActions({ period, summary }: PeriodPanelProps): ReactNode {
  const { t } = useTranslation('pay');
  const dates = useFormat().dateRange(period.dateFrom, period.dateTo);
  const [dialog, setDialog] = useState<'close' | 'delete'>();
  const dialogProps = { period, summary, onDone: () => setDialog(undefined) };
  return (
    <>
      <Button
        component={Link}
        to={`/statements/${period.id}`}
        variant="default"
        leftSection={<IoPrintOutline size={18} aria-hidden />}
      >
        {t('statement.titleOfAll')}
      </Button>
      <PayrollExportMenu period={period} />
      {!period.closedAt && (
        <>
          <Button
            variant="gradient"
            leftSection={<IoLockClosedOutline size={18} aria-hidden />}
            onClick={() => setDialog('close')}
          >
            {t('close.action')}
          </Button>
          <RowMenu name={dates}>
            <MenuLink to={`/pay/${period.id}/dates`} icon={IoCalendarOutline}>
              {t('period.changeDates')}
            </MenuLink>
            <Menu.Item
              leftSection={<IoTrashOutline size={16} aria-hidden />}
              onClick={() => setDialog('delete')}
            >
              {t('period.delete')}
            </Menu.Item>
          </RowMenu>
        </>
      )}
      {dialog === 'close' && <CloseDialog {...dialogProps} />}
      {dialog === 'delete' && <DeleteDialog {...dialogProps} />}
    </>
  );
}
