import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeFilter } from '../common/DateRangeFilter';
import { PageHeader } from '../common/PageHeader';
import { useUrlDateRange } from '../common/useUrlDateRange';
import { getReportPath } from '../reports/filters';
import { PayrollExceptionsPanel } from './PayrollExceptionsPanel';

/** The review list outside a pay period, for a company that pays from the report. */
export function ReviewPage(): ReactNode {
  const { t } = useTranslation('payrollExceptions');
  const [dates, setDates] = useUrlDateRange();
  return (
    <>
      <PageHeader
        title={t('title')}
        description={t('description')}
        backPath={getReportPath({ ...dates })}
      >
        <DateRangeFilter value={dates} onChange={setDates} />
      </PageHeader>
      <PayrollExceptionsPanel period={dates} />
    </>
  );
}
