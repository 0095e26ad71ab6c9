import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoHelpCircleOutline } from 'react-icons/io5';
import { Link, useLocation, useMatch } from 'react-router';

import { PageHeader } from '../common/PageHeader';
import { AddButton } from '../common/records/AddButton';
import { FormDrawer } from '../common/records/FormDrawer';
import { ListFilters } from '../common/records/ListFilters';
import { RecordDrawer } from '../common/records/RecordDrawer';
import { useCloseForm } from '../common/records/useCloseForm';
import { useFilterOptions } from '../common/records/useFilterOptions';
import { useListState } from '../common/records/useListState';
import { SelectFilter } from '../common/SelectFilter';
import { PriceChangeForm } from './PriceChangeForm';
import { RateChecker } from './RateChecker';
import { RateForm } from './RateForm';
import { RateTable } from './RateTable';

const PERIODS = ['current', 'future', 'expired'] as const;
const CHECKER_PATH = '/rates/check';

export function RatesPage(): ReactNode {
  const { t } = useTranslation('rates');
  const { search } = useLocation();
  const list = useListState('taskName', ['taskId', 'period']);
  const taskOptions = useFilterOptions('/admin/tasks');
  const isCheckerOpen = useMatch(CHECKER_PATH) !== null;
  const closeChecker = useCloseForm('/rates');
  const priceChangeTitle = t('priceChange.title');

  return (
    <>
      <PageHeader title={t('title')} description={t('description')}>
        <Button
          component={Link}
          to={{ pathname: CHECKER_PATH, search }}
          variant="default"
          leftSection={<IoHelpCircleOutline size={20} aria-hidden />}
        >
          {t('checker.title')}
        </Button>
        <AddButton pagePath="/rates">{t('add')}</AddButton>
      </PageHeader>
      <ListFilters list={list} searchLabel={t('search')}>
        <SelectFilter
          label={t('task')}
          options={taskOptions}
          value={list.parameters.taskId}
          onChange={(taskId) => list.update({ taskId })}
        />
        <SelectFilter
          label={t('dates')}
          options={PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
          value={list.parameters.period}
          onChange={(period) => list.update({ period })}
        />
      </ListFilters>
      <RateTable list={list} />
      {isCheckerOpen ? (
        <FormDrawer title={t('checker.title')} onClose={closeChecker}>
          <RateChecker />
        </FormDrawer>
      ) : (
        <RecordDrawer
          path="/admin/rates"
          texts={{ add: t('add'), edit: t('edit') }}
          Form={RateForm}
        />
      )}
      <RecordDrawer
        path="/admin/rates"
        pathSuffix="/price"
        texts={{ add: priceChangeTitle, edit: priceChangeTitle }}
        Form={PriceChangeForm}
      />
    </>
  );
}
