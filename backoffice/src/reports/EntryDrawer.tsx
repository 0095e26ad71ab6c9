import { Anchor, Drawer, Group, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { api, type Schemas } from '../api/client';
import { Banner } from '../common/Banner';
import { DetailList } from '../common/DetailList';
import { Person } from '../common/Person';
import { QueryState } from '../common/QueryState';
import { createEscapeHandler } from '../common/records/escape-key';
import { StatCard, StatGrid } from '../common/StatCard';
import { useFormat } from '../common/useFormat';
import { useUrlParameters } from '../common/useUrlParameters';
import { AlternativeEntries } from '../corrections/AlternativeEntries';
import { CorrectionButtons } from '../corrections/CorrectionButtons';
import { EntryCorrectionBanner } from '../corrections/EntryCorrectionBanner';
import { isCorrectable, isCounted, selectEntries } from '../corrections/selection';
import { formatEntryAmount, formatEntryQuantity, getEntrySource } from './entry-format';
import { EntryBadges } from './EntryBadges';
import { EntryHistory } from './EntryHistory';

type ReportEntry = Schemas['ReportEntry'];

function EntryFigures({ entry }: { entry: ReportEntry }): ReactNode {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const { pricePerUnit, currency, unitName: unit } = entry;
  const rateCaption =
    pricePerUnit && currency
      ? t('entry.price', { price: format.money(pricePerUnit, currency), unit })
      : t('entry.noRate');
  return (
    <StatGrid>
      <StatCard
        label={t('columns.quantity')}
        value={formatEntryQuantity(format, entry)}
        caption={t(`sources.${getEntrySource(entry)}`)}
      />
      <StatCard
        label={t('amount')}
        value={
          isCounted(entry) ? (
            formatEntryAmount(format, entry)
          ) : (
            <s>{formatEntryAmount(format, entry)}</s>
          )
        }
        caption={rateCaption}
        isHighlighted={isCounted(entry)}
      />
    </StatGrid>
  );
}

function EntryFacts({ entry }: { entry: ReportEntry }): ReactNode {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const { amount, currency, grossWeight, tare, identificationMethod } = entry;
  const phoneAmount =
    amount && currency && amount !== entry.payableAmount && format.money(amount, currency);
  return (
    <DetailList
      items={[
        [t('entry.gross'), grossWeight && formatEntryQuantity(format, entry, grossWeight)],
        [t('entry.tare'), tare && formatEntryQuantity(format, entry, tare)],
        [t('entry.phoneAmount'), phoneAmount],
        [t('columns.day'), format.date(entry.date)],
        [t('columns.task'), entry.taskName],
        [t('columns.field'), entry.fieldName],
        [t('columns.costCenter'), entry.costCenterName],
        [t('entry.supervisor'), entry.supervisorName],
        [t('entry.identifiedBy'), identificationMethod && t(`methods.${identificationMethod}`)],
        [t('entry.id'), entry.id],
      ]}
    />
  );
}

function GroupShares({ entries }: { entries: ReportEntry[] }): ReactNode {
  const format = useFormat();
  return entries.map((entry) => (
    <Group key={entry.id} justify="space-between" wrap="nowrap">
      <Person name={entry.workerName} />
      <Text size="sm" td={isCounted(entry) ? undefined : 'line-through'} flex="none">
        {formatEntryQuantity(format, entry)}
        {entry.payableAmount && <strong> · {formatEntryAmount(format, entry)}</strong>}
      </Text>
    </Group>
  ));
}

function EntryContent({ detail }: { detail: Schemas['EntryDetail'] }): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const { entry, groupEntries } = detail;
  return (
    <Stack>
      <Group justify="space-between">
        <Anchor component={Link} to={`/workers/${entry.workerId}`} c="inherit" fw="inherit">
          <Person
            name={entry.workerName}
            caption={entry.contractorName ?? t('common:ownWorkers')}
          />
        </Anchor>
        <EntryBadges entry={entry} />
      </Group>
      {entry.status === 'voided' && (
        <Banner tone="danger">
          <strong>{t('entry.notCounted')}</strong> {entry.voidReason}
        </Banner>
      )}
      <EntryCorrectionBanner entry={entry} />
      <EntryFigures entry={entry} />
      <AlternativeEntries detail={detail} />
      {isCorrectable(entry) && (
        <Group gap="xs" grow>
          <CorrectionButtons selection={selectEntries([entry])} />
        </Group>
      )}
      <EntryFacts entry={entry} />
      {groupEntries.length > 0 && (
        <Stack gap="xs">
          <Title order={3}>{t('entry.sharedBin')}</Title>
          <GroupShares entries={groupEntries} />
        </Stack>
      )}
      <Title order={3}>{t('history.title')}</Title>
      <EntryHistory detail={detail} />
    </Stack>
  );
}

function EntryLoader({ id }: { id: string }): ReactNode {
  const query = api.useQuery('get', '/admin/reports/yield/entries/{id}', {
    params: { path: { id } },
  });
  return <QueryState query={query}>{(detail) => <EntryContent detail={detail} />}</QueryState>;
}

/** Shows the entry that the URL's `entryId` parameter names. */
export function EntryDrawer(): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const [{ entryId }, updateParameters] = useUrlParameters();
  const close = () => updateParameters({ entryId: null });
  return (
    <Drawer
      opened={entryId !== undefined}
      onClose={close}
      closeOnEscape={false}
      onKeyDown={createEscapeHandler(close)}
      title={t('entry.title')}
      size={480}
      closeButtonProps={{ 'aria-label': t('common:actions.close') }}
    >
      {entryId && <EntryLoader id={entryId} />}
    </Drawer>
  );
}
