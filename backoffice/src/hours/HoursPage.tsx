import { Button, List, Stack, Title } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation, useParams } from 'react-router';

import { api, type Schemas } from '../api/client';
import { Banner } from '../common/Banner';
import { DateRangeFilter } from '../common/DateRangeFilter';
import { PageHeader } from '../common/PageHeader';
import { PAGE_SIZE } from '../common/paging';
import { AddButton, NEW_RECORD_ID } from '../common/records/AddButton';
import { FormDrawer } from '../common/records/FormDrawer';
import { ListFilters } from '../common/records/ListFilters';
import { useCloseForm } from '../common/records/useCloseForm';
import { useListState } from '../common/records/useListState';
import { SelectFilter } from '../common/SelectFilter';
import { SelectionBar } from '../common/SelectionBar';
import { StatCard, StatGrid } from '../common/StatCard';
import { useFormat } from '../common/useFormat';
import { useUrlDateRange } from '../common/useUrlDateRange';
import { useLiveUpdates } from '../live/useLiveUpdates';
import { DayDrawer } from './DayDrawer';
import { HoursForm } from './HoursForm';
import { HoursTable } from './HoursTable';
import { addDayId, PAGE_PATH, SELECTION_PATH, type WorkedDay } from './worked-day';

function HoursTotals({ totals }: { totals: Schemas['WorkedDayList'] }): ReactNode {
  const { t } = useTranslation('hours');
  const format = useFormat();
  return (
    <StatGrid>
      <StatCard
        label={t('paid')}
        value={format.hours(totals.paidSeconds)}
        caption={t('totals.paidHint')}
        isHighlighted
      />
      <StatCard
        label={t('totals.workers')}
        value={format.count(totals.workerCount)}
        caption={t('totals.days', { count: totals.totalCount })}
      />
      <StatCard
        label={t('totals.incomplete')}
        value={format.count(totals.incompleteCount)}
        caption={t('totals.incompleteHint')}
      />
    </StatGrid>
  );
}

/** The selection outlives the page and the filters, so the table may not show all of it. */
function SelectedDayList({ days }: { days: WorkedDay[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack gap={8}>
      <Title order={2}>{t('selection.count', { count: days.length })}</Title>
      <List size="sm" spacing={4}>
        {days.map(({ id, workerName, workDate }) => (
          <List.Item key={id}>{`${workerName} · ${format.day(workDate)}`}</List.Item>
        ))}
      </List>
    </Stack>
  );
}

export function HoursPage(): ReactNode {
  const { t } = useTranslation('hours');
  const { workerId, workDate } = useParams();
  const location = useLocation();
  const list = useListState('id', ['incomplete']);
  const [dateRange] = useUrlDateRange();
  const [selectedDays, setSelectedDays] = useState<WorkedDay[]>([]);
  const closeForm = useCloseForm(PAGE_PATH);
  const filter = {
    ...dateRange,
    search: list.parameters.search,
    incomplete: list.parameters.incomplete === 'true',
    limit: PAGE_SIZE,
    offset: (list.page - 1) * PAGE_SIZE,
  };
  const query = useQuery({
    ...api.queryOptions('get', '/admin/hours', { params: { query: filter } }),
    placeholderData: keepPreviousData,
    select: (data) => ({ ...data, items: data.items.map(addDayId) }),
  });
  useLiveUpdates();

  function finishSelection(): void {
    setSelectedDays([]);
    closeForm();
  }

  return (
    <>
      <PageHeader title={t('title')} description={t('description')}>
        <AddButton pagePath={PAGE_PATH}>{t('add')}</AddButton>
      </PageHeader>
      <ListFilters list={list} searchLabel={t('search')} hasStatusFilter={false}>
        <DateRangeFilter value={dateRange} onChange={list.update} />
        <SelectFilter
          label={t('status')}
          options={[{ value: 'true', label: t('totals.incomplete') }]}
          value={list.parameters.incomplete}
          onChange={(value) => list.update({ incomplete: value })}
        />
      </ListFilters>
      {query.data && query.data.totalCount > 0 && <HoursTotals totals={query.data} />}
      <HoursTable
        list={list}
        query={query}
        selectedDays={selectedDays}
        onSelectionChange={setSelectedDays}
      />
      <SelectionBar count={selectedDays.length} onClear={() => setSelectedDays([])}>
        <Button
          component={Link}
          to={{ pathname: SELECTION_PATH, search: location.search }}
          size="sm"
          preventScrollReset
        >
          {t('correctSelection', { count: selectedDays.length })}
        </Button>
      </SelectionBar>

      {workerId && workDate && (
        <DayDrawer key={location.pathname} day={{ workerId, workDate }} onClose={closeForm} />
      )}
      {workerId === NEW_RECORD_ID && (
        <FormDrawer title={t('add')} onClose={closeForm}>
          <HoursForm onSaved={closeForm} onCancel={closeForm} />
        </FormDrawer>
      )}
      {location.pathname === SELECTION_PATH && selectedDays.length > 0 && (
        <FormDrawer
          title={t('correctSelection', { count: selectedDays.length })}
          onClose={closeForm}
        >
          <HoursForm
            days={selectedDays}
            header={<Banner tone="info">{t('form.selectionHint')}</Banner>}
            footer={<SelectedDayList days={selectedDays} />}
            onSaved={finishSelection}
            onCancel={closeForm}
          />
        </FormDrawer>
      )}
    </>
  );
}
