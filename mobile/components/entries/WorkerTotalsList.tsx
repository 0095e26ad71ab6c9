import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionDetails } from '../../domain/records';
import type { WorkerTotals } from '../../services/database/totals';
import { useListWorkerTotalsQuery } from '../../store/api/sessions';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { QueryContent } from '../common/QueryContent';
import { NoEntries } from './NoEntries';
import { Quantity } from './Quantity';

interface WorkerTotalsListProps {
  session: SessionDetails;
  onSelect: (totals: WorkerTotals) => void;
}

export function WorkerTotalsList({ session, onSelect }: WorkerTotalsListProps): ReactNode {
  const { t } = useTranslation();
  const query = useListWorkerTotalsQuery(session.id);

  const renderTotals = ({ item: totals }: { item: WorkerTotals }) => (
    <ListRow
      leading={<Avatar name={totals.workerName} />}
      title={totals.workerName}
      subtitle={t('entryCount', { count: totals.entryCount })}
      trailing={<Quantity quantity={totals.quantity} unit={session.unit} />}
      hasChevron
      onPress={() => onSelect(totals)}
    />
  );

  return (
    <QueryContent query={query}>
      {(rows) =>
        rows.length === 0 ? (
          <NoEntries isFiltered={false} />
        ) : (
          <FlashList data={rows} keyExtractor={(row) => row.workerId} renderItem={renderTotals} />
        )
      }
    </QueryContent>
  );
}
