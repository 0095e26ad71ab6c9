import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkerDetails } from '../../domain/records';
import { useSearchWorkersQuery } from '../../store/api/workers';
import { QueryContent } from './QueryContent';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { StateView } from './StateView';
import { WorkerRow } from './WorkerRow';

const RESULT_LIMIT = 200;

interface WorkerSearchProps {
  /** The crew to list until a search is typed: a contractor's id, or null for own workers. */
  crew?: string | null;
  onSelect: (worker: WorkerDetails) => void;
  /** Shown below the list. */
  footer?: ReactNode;
}

interface WorkerSearchModalProps extends WorkerSearchProps {
  isVisible: boolean;
  title?: string;
  onClose: () => void;
}

export function WorkerSearchModal({
  isVisible,
  title,
  onClose,
  ...searchProps
}: WorkerSearchModalProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      isFullHeight
      title={title ?? t('workerSearch.title')}
      onClose={onClose}
    >
      <WorkerSearch {...searchProps} />
    </Sheet>
  );
}

function WorkerSearch({ crew, onSelect, footer }: WorkerSearchProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useSearchWorkersQuery({
    text,
    contractorId: text === '' ? crew : undefined,
    limit: RESULT_LIMIT,
  });

  return (
    <>
      <SearchField label={t('workerSearch.placeholder')} value={text} onChange={setText} />
      <QueryContent query={query}>
        {(workers) =>
          workers.length === 0 ? (
            <StateView
              icon="search"
              title={t('workerSearch.noMatch.title')}
              message={t('workerSearch.noMatch.message')}
            />
          ) : (
            <FlashList
              data={workers}
              keyExtractor={(worker) => worker.id}
              renderItem={({ item: worker }) => (
                <WorkerRow worker={worker} onPress={() => onSelect(worker)} />
              )}
              keyboardShouldPersistTaps="handled"
              maintainVisibleContentPosition={{ disabled: true }}
            />
          )
        }
      </QueryContent>
      {footer}
    </>
  );
}
