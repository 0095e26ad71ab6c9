import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';

import { api, type Schemas } from '../api/client';
import { Card } from '../common/Card';
import { PageHeader } from '../common/PageHeader';
import { QueryState } from '../common/QueryState';
import { useFormat } from '../common/useFormat';
import { EntryDrawer } from '../reports/EntryDrawer';
import { EntryList } from '../reports/EntryList';
import { CorrectionButton } from './CorrectionButtons';

function UndoButton({ correction }: { correction: Schemas['CorrectionDetail'] }): ReactNode {
  const { t } = useTranslation('corrections');
  const { kind, countedEntryIds, excludedEntryIds } = correction;
  if (kind === 'restoration') return null;
  const isAddition = kind === 'addition';
  return (
    <CorrectionButton
      action={isAddition ? 'exclude' : 'restore'}
      entryIds={isAddition ? countedEntryIds : excludedEntryIds}
      variant="default"
    >
      {t('page.undo')}
    </CorrectionButton>
  );
}

/** One correction and its entries. */
export function CorrectionPage(): ReactNode {
  const { t } = useTranslation('corrections');
  const format = useFormat();
  const { correctionId = '' } = useParams();
  const query = api.useQuery('get', '/admin/corrections/{id}', {
    params: { path: { id: correctionId } },
  });
  return (
    <QueryState query={query}>
      {(correction) => (
        <>
          <PageHeader
            title={correction.reason}
            description={[
              t(`page.kinds.${correction.kind}`),
              correction.administratorName,
              format.dateTime(correction.createdAt),
            ].join(' · ')}
            backPath="/yield?view=entries&kind=corrected"
          >
            <UndoButton correction={correction} />
          </PageHeader>
          <Card px={8} py={12}>
            <EntryList
              key={correctionId}
              filters={{ correctionId }}
              kind="all"
              totalCount={correction.entryCount}
            />
          </Card>
          <EntryDrawer />
        </>
      )}
    </QueryState>
  );
}
